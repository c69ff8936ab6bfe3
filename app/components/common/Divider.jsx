import { View } from 'react-native';

import useTheme from '../../hooks/common/useTheme';

export default function Divider({ inset = 0 }) {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginStart: inset, backgroundColor: colors.border }} />;
}
