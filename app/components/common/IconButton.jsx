import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touch from './Touch';
import { CORNER, SIZE, SPACE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';
import { badgeText } from '../../utils/counted';

/** A round chip with an icon, named by `label`. `count` adds a red badge, and `plain` drops the chip. */
export default function IconButton({ icon, label, count = 0, color, plain, disabled, style, ...props }) {
  const { colors, tones } = useTheme();
  const chip = { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 };
  return (
    <Touch
      {...props}
      aria-label={label}
      disabled={disabled}
      style={[styles.button, !plain && chip, disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={22} color={color} />
      {count > 0 && (
        <View style={[styles.badge, { backgroundColor: tones.error.text }]}>
          <AppText variant="caption" color="card" maxFontSizeMultiplier={1.2}>
            {badgeText(count)}
          </AppText>
        </View>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.tap,
    height: SIZE.tap,
    borderRadius: CORNER.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
  badge: {
    position: 'absolute',
    top: -SPACE.xs,
    end: -SPACE.xs,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: CORNER.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
