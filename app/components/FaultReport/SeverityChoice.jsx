import { severitiesFor, SEVERITY_LABELS } from '@prestart/domain';
import { StyleSheet } from 'react-native';

import { statusLook } from '../../constants/statuses';
import { CORNER, SIZE, SPACE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';
import { driveOrTow } from '../../utils/combination';
import { AppText, FieldError, Icon, Stack, Touch } from '../common';

const MEANINGS = {
  drive: {
    minor: 'Safe to drive. It can wait.',
    major: 'Drivable, but fix it soon.',
    critical: 'Not safe. Nobody may drive it.',
  },
  tow: {
    minor: 'Safe to tow. It can wait.',
    major: 'Towable, but fix it soon.',
    critical: 'Not safe. Nobody may tow it.',
  },
};

/** The severities from the `lowest` up, each explained in a line. None is chosen for the driver. */
export default function SeverityChoice({ vehicle, value, lowest, error, onChange }) {
  const { colors, tones } = useTheme();
  const meanings = MEANINGS[driveOrTow(vehicle)];
  return (
    <Stack gap="sm" role="radiogroup" aria-label="Severity">
      <AppText variant="label" color="soft">
        How serious is it?{lowest && lowest !== 'minor' && ` This one is at least ${SEVERITY_LABELS[lowest]}.`}
      </AppText>
      {severitiesFor({ min_severity: lowest }).map((severity) => {
        const { label, tone, icon } = statusLook('severity', severity);
        const chosen = severity === value;
        const look = chosen
          ? { backgroundColor: tones[tone].tint, borderColor: tones[tone].text }
          : { backgroundColor: colors.page, borderColor: tones.neutral.border };
        return (
          <Touch
            key={severity}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            accessibilityHint={meanings[severity]}
            haptic={severity === 'critical' ? 'warning' : 'firm'}
            onPress={() => onChange(severity)}
            style={[styles.choice, look]}
          >
            <Icon name={icon} size={24} color={tone} />
            <Stack grow style={styles.words}>
              <AppText variant="heading" color={chosen ? tone : 'text'}>
                {label}
              </AppText>
              <AppText variant="small" color="soft">
                {meanings[severity]}
              </AppText>
            </Stack>
            <Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} size={22} color={chosen ? tone : 'outline'} />
          </Touch>
        );
      })}
      <FieldError message={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: SIZE.glove,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.lg,
    borderWidth: 1.5,
  },
  words: { gap: 0 },
});
