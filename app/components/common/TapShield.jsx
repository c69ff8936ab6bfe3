import { StyleSheet, View } from 'react-native';

import useTapShield from '../../hooks/common/useTapShield';

/** How far a gloved finger drifts between the two halves of a double tap. */
const DRIFT = 32;

/**
 * Takes the taps that would hit something unseen: the second half of a double tap, whatever has moved under the finger
 * since the first, and any tap while a save holds the screen.
 */
export default function TapShield() {
  const { isHeld, lastTap } = useTapShield();
  if (isHeld) return <View collapsable={false} style={StyleSheet.absoluteFill} />;
  return lastTap && <View collapsable={false} style={[styles.spot, { left: lastTap.x, top: lastTap.y }]} />;
}

const styles = StyleSheet.create({
  spot: { position: 'absolute', width: 2 * DRIFT, height: 2 * DRIFT, margin: -DRIFT },
});
