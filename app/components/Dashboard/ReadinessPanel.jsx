import { groupDigits } from '@prestart/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { CORNER, SPACE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';
import { counted } from '../../utils/counted';
import { conditionCounts, isCheckMissing } from '../../utils/readiness';
import { AppText, Button, Icon, Loaded, NothingHere, Panel, Row, Stack } from '../common';
import MoreRow from './MoreRow';
import ReadinessRow from './ReadinessRow';

const MOST_SHOWN = 5;

/** The fleet's conditions as one bar, with its numbers in words underneath. */
function Tally({ vehicles }) {
  const { tones } = useTheme();
  const shares = conditionCounts(vehicles);
  return (
    <Stack gap="sm" style={styles.tally}>
      <View style={styles.bar}>
        {shares.map(({ label, tone, count }) => (
          <View key={label} style={[styles.share, { flexGrow: count, backgroundColor: tones[tone].text }]} />
        ))}
      </View>
      <Row wrap gap="md">
        {shares.map(({ label, tone, icon, count }) => (
          <Row key={label} gap="xs">
            <Icon name={icon} size={15} color={tone} />
            <AppText variant="label" color="soft">{`${groupDigits(count)} ${label.toLowerCase()}`}</AppText>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

/** The few vehicles that most need attention, from a fleet given worst first. */
export default function ReadinessPanel({ query, vehicles }) {
  const navigation = useNavigation();
  const due = vehicles.filter((vehicle) => vehicle.due_today).length;
  const missing = vehicles.filter(isCheckMissing).length;
  const progress =
    due > 0 ? `${groupDigits(due - missing)} of ${groupDigits(due)} checked today` : 'No checks are due today';
  const any = vehicles.length > 0;
  return (
    <Panel
      rows
      icon="shield-checkmark-outline"
      tone="accent"
      title="Fleet readiness"
      subtitle={any && progress}
      action={
        missing > 0 && (
          <Button
            small
            kind="tinted"
            label={`${groupDigits(missing)} not checked`}
            onPress={() => navigation.navigate('FleetReadiness', { show: 'not-checked' })}
          />
        )
      }
    >
      {any ? (
        <Tally vehicles={vehicles} />
      ) : (
        <Loaded bare query={query}>
          {() => (
            <NothingHere
              icon="truck"
              tone="neutral"
              title="No vehicles yet"
              message="Each vehicle that you add shows here as fit, faulted or unfit."
            />
          )}
        </Loaded>
      )}
      {vehicles.slice(0, MOST_SHOWN).map((vehicle) => (
        <ReadinessRow key={vehicle.id} vehicle={vehicle} />
      ))}
      {vehicles.length > MOST_SHOWN && (
        <MoreRow
          label={`See all ${counted(vehicles.length, 'vehicle')}`}
          onPress={() => navigation.navigate('FleetReadiness')}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tally: { padding: SPACE.lg },
  bar: { flexDirection: 'row', gap: 3 },
  share: { minWidth: SPACE.sm, height: SPACE.sm, borderRadius: CORNER.pill },
});
