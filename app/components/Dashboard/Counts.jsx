import { groupDigits } from '@prestart/domain';
import { StyleSheet, View } from 'react-native';

import { CORNER, SPACE } from '../../constants/tokens';
import { useToday } from '../../hooks/common/useCompanyTime';
import useTheme from '../../hooks/common/useTheme';
import { AppText, IconChip, Row, Stack, Touch } from '../common';

function Count({ label, count, icon, tone, onPress }) {
  const { colors, shadow } = useTheme();
  return (
    <Touch
      aria-label={`${label}: ${groupDigits(count)}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.card, borderColor: colors.border, boxShadow: shadow }]}
    >
      <IconChip icon={icon} tone={count > 0 ? tone : 'neutral'} size={32} />
      <View style={styles.words}>
        <AppText variant="small" color="muted" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
        <AppText variant="display" maxFontSizeMultiplier={1.3}>
          {groupDigits(count)}
        </AppText>
      </View>
    </Touch>
  );
}

/** Four counts, each opening the list that it counts. They are two by two unless `inLine`. */
export default function Counts({ counts, onOpen, inLine }) {
  const today = useToday();
  return (
    <Stack gap="sm" style={inLine && styles.line}>
      <Row align="stretch" style={inLine && styles.pair}>
        <Count
          label="Active shifts"
          // As in its list, a clashing shift counts: `active_shifts` leaves it out.
          count={counts.drivers.length}
          icon="speedometer-outline"
          tone="accent"
          onPress={() => onOpen({ list: 'shifts', status: 'active' })}
        />
        <Count
          label="Pre-starts today"
          count={counts.prestarts_today}
          icon="clipboard-outline"
          tone="success"
          onPress={() => onOpen({ list: 'prestarts', from: today, to: today })}
        />
      </Row>
      <Row align="stretch" style={inLine && styles.pair}>
        <Count
          label="Open defects"
          count={counts.open_defects}
          icon="alert-circle-outline"
          tone="warning"
          onPress={() => onOpen({ list: 'defects', status: 'open' })}
        />
        <Count
          label="Unresolved faults"
          count={counts.unresolved_defects}
          icon="construct-outline"
          tone="warning"
          onPress={() => onOpen({ list: 'defects', status: 'unresolved' })}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, flexDirection: 'row' },
  pair: { flex: 1 },
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: CORNER.xl,
    borderWidth: 1,
  },
  // Reversed, so that its words are in the order of its spoken name.
  words: { flex: 1, minWidth: 0, flexDirection: 'column-reverse' },
});
