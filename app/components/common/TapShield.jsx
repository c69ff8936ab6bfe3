import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsHeld } from '../../redux/screenHold';

/** Takes the taps while a save holds the screen, whose controls may act on a draft that has just been filed. */
export default function TapShield() {
  return useSelector(selectIsHeld) && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
