import { View } from 'react-native';

import { CORNER } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';

export default function ProgressBar({ percent, label, tone = 'accent', height = 8 }) {
  const { colors, tones } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height, borderRadius: CORNER.pill, backgroundColor: colors.border, overflow: 'hidden' }}
    >
      <View style={{ height, width: `${percent}%`, borderRadius: CORNER.pill, backgroundColor: tones[tone].text }} />
    </View>
  );
}
