import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import FieldError from './FieldError';
import Row from './Row';
import { CORNER, SPACE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';

/** The label, box and error or hint that every kind of field shares. `onPage` is for one outside a card. */
export default function FieldFrame({ label, optional, hint, error, focused, onPage, style, children }) {
  const { colors, tones } = useTheme();
  const restingEdge = focused ? colors.accent : tones.neutral.border;
  const box = {
    backgroundColor: focused || onPage ? colors.card : colors.page,
    borderColor: error ? tones.error.text : restingEdge,
  };
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Row spread>
          <AppText variant="label" color="soft" style={styles.label}>
            {label}
          </AppText>
          {optional && (
            <AppText variant="small" color="muted">
              Optional
            </AppText>
          )}
        </Row>
      )}
      <View style={[styles.box, box]}>{children}</View>
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <AppText variant="small" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, minWidth: 0 },
  label: { flexShrink: 1 },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.lg,
    borderWidth: 1.5,
  },
});
