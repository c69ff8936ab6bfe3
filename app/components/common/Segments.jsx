import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Touch from './Touch';
import { CORNER, SIZE, SPACE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';

/** Two or three choices that share the width. Takes what FilterRow takes. */
export default function Segments({ label, options, value, onChange }) {
  const { colors, tones, dark } = useTheme();
  const raised = { backgroundColor: dark ? tones.accent.tint : colors.card, borderColor: tones.accent.border };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.well, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && raised]}
          >
            <AppText center variant="strong" color={chosen ? 'accent' : 'soft'} style={styles.label}>
              {option.label}
            </AppText>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: CORNER.lg, borderWidth: 1 },
  segment: {
    flexGrow: 1,
    minHeight: SIZE.tap,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  // Equal widths at usual sizes, while large text takes a new line rather than break a word.
  label: { minWidth: 70 },
});
