import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touch from './Touch';
import { CORNER, SIZE, SPACE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';

/** One filter or choice. `menu` adds a caret, for a chip that opens a sheet. */
export default function FilterButton({ label, icon, selected, menu, ...props }) {
  const { colors } = useTheme();
  const ink = selected ? 'onAccent' : 'soft';
  const look = selected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touch aria-label={label} {...props} style={[styles.chip, menu && styles.menu, look]}>
      {icon && <Icon name={icon} size={16} color={ink} />}
      <AppText variant="label" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {menu && <Icon name="chevron-down" size={14} color={ink} />}
    </Touch>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZE.tap,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.lg,
    borderRadius: CORNER.pill,
    borderWidth: 1,
  },
  menu: { paddingHorizontal: SPACE.md, gap: SPACE.xs },
  label: { flexShrink: 1 },
});
