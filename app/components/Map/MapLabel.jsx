import { StyleSheet, View } from 'react-native';

import { groupNearby } from './geometry';
import { CORNER, SIZE, SPACE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';
import { AppText } from '../common';

/** A driver's label holds a name and is tapped. A route's holds a time, and should hide little of the line. */
export const labelSize = (mark) => (mark.onPress ? { width: 96, height: SIZE.tap } : { width: 60, height: 40 });

/** The marks to draw at one scale. If there is a `merge`, it makes one mark of those whose labels would overlap. */
export function marksAt(toPixel, marks, merge) {
  if (!merge) return marks;
  return groupNearby(marks, toPixel, labelSize(marks[0])).map((group) => (group.length > 1 ? merge(group) : group[0]));
}

/** A mark's two lines. Its size is fixed so that labels can be laid out; the screen says the same in full beside it. */
export default function MapLabel({ mark, pointer }) {
  const { colors, tones } = useTheme();
  const edge = tones[mark.tone].text;
  const line = { center: true, numberOfLines: 1, maxFontSizeMultiplier: 1.2 };
  return (
    <View collapsable={false}>
      <View style={[styles.label, labelSize(mark), { backgroundColor: colors.card, borderColor: edge }]}>
        <AppText {...line} variant="caption">
          {mark.title}
        </AppText>
        <AppText {...line} variant="caption" color={mark.tone} style={styles.detail}>
          {mark.detail}
        </AppText>
      </View>
      {pointer && <View style={[styles.pointer, { backgroundColor: edge }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: CORNER.md,
    borderWidth: 1,
  },
  detail: { fontWeight: '400' },
  pointer: { alignSelf: 'center', width: 3, height: SPACE.md },
});
