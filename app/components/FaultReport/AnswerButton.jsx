import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { CORNER, SIZE, SPACE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';
import { AppText, Icon, Row, Touch } from '../common';

/** One answer, sized for a glove. The chosen one turns solid, so it reads at arm's length and without colour. */
function AnswerButton({ about, value, label, icon, tone, chosen, onPress }) {
  const { colors, tones } = useTheme();
  const look = chosen
    ? { backgroundColor: tones[tone].text, borderColor: tones[tone].text }
    : { backgroundColor: colors.well, borderColor: tones.neutral.border };
  return (
    <Touch
      role="radio"
      aria-label={`${about}: ${label}`}
      aria-checked={chosen}
      haptic={tone === 'error' ? 'warning' : 'firm'}
      onPress={() => onPress(value)}
      style={[styles.button, look]}
    >
      <Row gap="xs" style={styles.face}>
        <Icon name={icon} size={22} color={chosen ? 'card' : tone} />
        <AppText variant="heading" color={chosen ? 'card' : 'text'} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Touch>
  );
}

export default memo(AnswerButton);

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZE.glove,
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: CORNER.lg,
    borderWidth: 1,
  },
  // Equal widths at usual sizes, while large text can still push a button onto a line of its own.
  face: { minWidth: 70, justifyContent: 'center' },
  label: { flexShrink: 1 },
});
