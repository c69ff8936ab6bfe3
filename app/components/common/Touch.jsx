import * as Haptics from 'expo-haptics';
import { Pressable, StyleSheet } from 'react-native';

import useReducedMotion from '../../hooks/common/useReducedMotion';
import { noteTap } from '../../hooks/common/useTapShield';

const HAPTICS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  firm: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/**
 * Whatever can be pressed: it dims, shrinks unless motion is reduced, and gives a haptic (`firm` is for gloves).
 * TapShield makes a double tap on it count once.
 */
export default function Touch({ role = 'button', haptic = 'light', onPress, style, ...props }) {
  const still = useReducedMotion();
  const press = (event) => {
    noteTap(event?.nativeEvent);
    HAPTICS[haptic]();
    onPress();
  };
  return (
    <Pressable
      {...props}
      role={role}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.dimmed, pressed && !still && styles.shrunk]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.75 },
  shrunk: { transform: [{ scale: 0.98 }] },
});
