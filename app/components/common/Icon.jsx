import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { Path, Svg } from './svgShapes';
import useTheme from '../../hooks/common/useTheme';

const TRUCK =
  'M4.4 17H2.5a1 1 0 0 1-1-1V6a1 1 0 0 1 1-1h11a1 1 0 0 1 1 1v11H8.6M14.5 8.5h4.2l3.8 4.3V16a1 1 0 0 1-1 1h-1.4M14.5 17h1.4' +
  'M4.4 17.2a2.1 2.1 0 1 0 4.2 0a2.1 2.1 0 1 0-4.2 0M15.9 17.2a2.1 2.1 0 1 0 4.2 0a2.1 2.1 0 1 0-4.2 0M17.5 12.8h5';

const TRAILER =
  'M4.4 17H2.5a1 1 0 0 1-1-1V6a1 1 0 0 1 1-1h16a1 1 0 0 1 1 1v11H13.6M19.5 17h3M17 17v2.5' +
  'M4.4 17.2a2.1 2.1 0 1 0 4.2 0a2.1 2.1 0 1 0-4.2 0M9.4 17.2a2.1 2.1 0 1 0 4.2 0a2.1 2.1 0 1 0-4.2 0';

/**
 * An Ionicon, or `truck`, `truck-outline` or `truck-trailer`, which that set lacks. It is silent to screen readers.
 * `color` is a colour token or a tone, as for AppText.
 */
export default function Icon({ name, size = 20, color = 'text', style }) {
  const { colors, tones } = useTheme();
  const ink = colors[color] ?? tones[color].text;
  if (!name.startsWith('truck')) return <Ionicons aria-hidden name={name} size={size} color={ink} style={style} />;
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={name === 'truck-trailer' ? TRAILER : TRUCK}
          fill="none"
          stroke={ink}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
