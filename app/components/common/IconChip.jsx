import { View } from 'react-native';

import Icon from './Icon';
import useTheme from '../../hooks/common/useTheme';

/** An icon on a tinted rounded square, which leads a card or a row. */
export default function IconChip({ icon, tone, size = 36 }) {
  const { colors, tones } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: tone ? tones[tone].tint : colors.well,
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </View>
  );
}
