import { groupDigits } from '@prestart/domain';
import { StyleSheet } from 'react-native';

import { CORNER, SPACE } from '../../constants/tokens';
import { useToday } from '../../hooks/common/useCompanyTime';
import useTheme from '../../hooks/common/useTheme';
import { AppText, IconChip, Row, Touch } from '../common';

function Count({ label, count, icon, tone, onPress }) {
  const { colors, shadow } = useTheme();
  return (
    <Touch
      aria-label={`${label}: ${groupDigits(count)}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.card, borderColor: colors.border, boxShadow: shadow }]}
    >
      <AppText variant="small" color="muted" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      <AppText variant="display" maxFontSizeMultiplier={1.3} style={styles.count}>
        {groupDigits(count)}
      </AppText>
      <IconChip icon={icon} tone={count > 0 ? tone : 'neutral'} size={32} />
    </Touch>
  );
}

/** Three counts, each opening the list that it counts. */
export default function Counts({ counts, onOpen }) {
  const today = useToday();
  return (
    <Row align="stretch">
      <Count
        label="Active shifts"
        // As in its list, a clashing shift counts: `active_shifts` leaves it out.
        count={counts.drivers.length}
        icon="speedometer-outline"
        tone="accent"
        onPress={() => onOpen({ list: 'shifts', status: 'active' })}
      />
      <Count
        label="Open defects"
        count={counts.open_defects}
        icon="construct-outline"
        tone="warning"
        onPress={() => onOpen({ list: 'defects', status: 'open' })}
      />
      <Count
        label="Pre-starts today"
        count={counts.prestarts_today}
        icon="clipboard-outline"
        tone="success"
        onPress={() => onOpen({ list: 'prestarts', from: today, to: today })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that its words are in the order of its spoken name.
  tile: {
    flex: 1,
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    padding: SPACE.md,
    borderRadius: CORNER.xl,
    borderWidth: 1,
  },
  count: { marginTop: SPACE.sm },
});
