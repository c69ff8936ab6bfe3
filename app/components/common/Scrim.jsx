import { Pressable, StyleSheet } from 'react-native';

import useTheme from '../../hooks/common/useTheme';

/** The dimmed app behind an overlay. Screen readers and keyboards use the overlay's own buttons. */
export default function Scrim({ onPress }) {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim, cursor: 'auto' }]}
    />
  );
}
