import { OUTCOME_LABELS, WORDS } from '@prestart/domain';
import { ScrollView, useWindowDimensions } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { useDeclaration } from '../../hooks/checklist/useChecklistDock';
import { counted } from '../../utils/counted';
import { faultLine } from '../../utils/vehicleFaults';
import { AppText, Row, Stack, StatusPill } from '../common';

/** Shares of the screen's height. Each part scrolls past its share, so that neither can push the other out of view. */
const HEIGHT = { lists: 0.22, declaration: 0.14 };

const Heading = (props) => <AppText role="heading" variant="strong" {...props} />;

function FaultLines({ faults, lineOf }) {
  return faults.map((fault) => (
    <Row key={fault.client_id ?? fault.id}>
      <StatusPill kind="severity" value={fault.severity} />
      <AppText variant="small" numberOfLines={1} style={{ flex: 1 }}>
        {lineOf(fault)}
      </AppText>
    </Row>
  ));
}

/** What the driver is about to sign, once for the whole run. */
export default function SubmitReview({ vehicles }) {
  const { height } = useWindowDimensions();
  const { faults, stillOpen, repairs, combination } = useDeclaration(vehicles);
  const lineOf = (fault) => (combination ? `${fault.vehicle.registration} · ${faultLine(fault)}` : faultLine(fault));
  const summary = [
    faults.length > 0 && `${counted(faults.length, 'fault')} to report`,
    stillOpen.length > 0 && `${counted(stillOpen.length, 'known fault')} still open`,
  ];
  return (
    <Stack gap="sm" style={{ padding: SPACE.xs, paddingTop: 0 }}>
      <ScrollView tabIndex={0} style={{ maxHeight: height * HEIGHT.lists }}>
        <Stack gap="sm">
          {repairs.length > 0 && <Heading>{counted(repairs.length, 'resolved fault')} to review</Heading>}
          {repairs.map((repair) => (
            <AppText key={repair.id} variant="small">
              {lineOf(repair)} · {OUTCOME_LABELS[repair.outcome ?? 'repaired']}: {repair.resolution_note}
            </AppText>
          ))}
          <Heading>{summary.filter(Boolean).join(', ') || 'No faults found'}</Heading>
          <FaultLines faults={[...faults, ...stillOpen]} lineOf={lineOf} />
        </Stack>
      </ScrollView>
      <ScrollView tabIndex={0} style={{ maxHeight: height * HEIGHT.declaration }}>
        {combination && <AppText variant="label">For each of {combination}:</AppText>}
        <AppText variant="small" color="soft">
          {WORDS.declaration}
          {repairs.length > 0 && ` ${WORDS.repairsDeclaration}`}
        </AppText>
      </ScrollView>
    </Stack>
  );
}
