import { Switch, View } from 'react-native';

import { INK } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';

/** The platform's switch, for show only: the row around it takes the touch. */
export default function SwitchMark({ value }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch value={value} trackColor={{ false: colors.outline, true: colors.accent }} thumbColor={INK.white} />
    </View>
  );
}
