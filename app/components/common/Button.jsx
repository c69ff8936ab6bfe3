import { ActivityIndicator, StyleSheet } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touch from './Touch';
import { CORNER, SIZE, SPACE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';

function lookOf({ colors, tones }, kind, tone, disabled) {
  if (kind === 'plain') return { fill: 'transparent', edge: 'transparent', ink: disabled ? 'muted' : tone };
  if (disabled) return { fill: colors.well, edge: colors.border, ink: 'muted' };
  if (kind === 'tinted') return { fill: tones[tone].tint, edge: tones[tone].border, ink: tone };
  if (kind === 'outline') return { fill: colors.card, edge: colors.border, ink: 'text' };
  return { fill: colors.action, edge: colors.action, ink: 'onAction' };
}

/** `kind` is `filled` (one a screen), `outline`, `tinted` or `plain`; the last two take a `tone`. */
export default function Button({
  label,
  icon,
  kind = 'filled',
  tone = 'accent',
  small,
  busy,
  disabled,
  style,
  ...props
}) {
  const theme = useTheme();
  const { fill, edge, ink } = lookOf(theme, kind, tone, disabled);
  return (
    <Touch
      aria-label={label}
      aria-busy={Boolean(busy)}
      {...props}
      disabled={Boolean(disabled || busy)}
      style={[styles.button, small && styles.small, { backgroundColor: fill, borderColor: edge }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={theme.colors[ink] ?? theme.tones[ink].text} />
      ) : (
        icon && <Icon name={icon} size={small ? 18 : 20} color={ink} />
      )}
      <AppText center variant={small ? 'strong' : 'heading'} color={ink} style={styles.label}>
        {label}
      </AppText>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.glove,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.lg,
    borderWidth: 1,
  },
  small: { minHeight: SIZE.tap, paddingHorizontal: SPACE.md, borderRadius: CORNER.md },
  label: { flexShrink: 1 },
});
