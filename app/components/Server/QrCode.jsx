import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { toQR } from 'toqr';

import { CORNER, INK } from '../../constants/tokens';

const MARGIN_MODULES = 4;
const SIDE = 232;

function drawing(text) {
  const cells = toQR(text);
  const across = Math.sqrt(cells.length);
  const square = (dark, at) =>
    dark ? `M${(at % across) + MARGIN_MODULES} ${Math.floor(at / across) + MARGIN_MODULES}h1v1h-1z` : '';
  return { size: across + 2 * MARGIN_MODULES, path: Array.from(cells, square).join('') };
}

export default function QrCode({ text, label }) {
  const { size, path } = useMemo(() => drawing(text), [text]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ alignSelf: 'center', borderRadius: CORNER.lg, overflow: 'hidden' }}
    >
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={INK.white} />
        <Path d={path} fill={INK.black} />
      </Svg>
    </View>
  );
}
