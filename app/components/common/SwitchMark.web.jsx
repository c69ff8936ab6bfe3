import { View } from 'react-native';

import { CORNER } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';

/** A browser has no switch of its own, and react-native-web's would nest a second control inside the row. */
export default function SwitchMark({ value }) {
  const { colors } = useTheme();
  const track = {
    backgroundColor: value ? colors.accent : colors.outline,
    alignItems: value ? 'flex-end' : 'flex-start',
  };
  return (
    <View style={[track, { width: 48, padding: 3, borderRadius: CORNER.pill }]}>
      <View style={{ width: 22, height: 22, borderRadius: CORNER.pill, backgroundColor: colors.card }} />
    </View>
  );
}
