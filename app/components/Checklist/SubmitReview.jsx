import { severityRank, WORDS } from '@prestart/domain';
import { ScrollView, useWindowDimensions } from 'react-native';
import { shallowEqual } from 'react-redux';

import { SPACE } from '../../constants/tokens';
import useDraft from '../../hooks/checklist/useDraft';
import { counted } from '../../utils/counted';
import { faultLine } from '../../utils/vehicleFaults';
import { AppText, Row, Stack, StatusPill } from '../common';

/** Shares of the screen's height. Each part scrolls past its share, so that neither can push the other out of view. */
const ROOM = { faults: 0.17, declaration: 0.12 };

/** What the driver is about to sign: their faults, worst first, and the declaration. */
export default function SubmitReview({ items }) {
  const { height } = useWindowDimensions();
  const faults = useDraft(({ draft }) => items.map((item) => draft?.answers[item.id]?.fault), shallowEqual);
  const faulted = items
    .flatMap(({ id, label }, at) => (faults[at] ? { ...faults[at], id, item_label: label } : []))
    .sort((a, b) => severityRank(b.severity) - severityRank(a.severity));
  return (
    <Stack gap="sm" style={{ padding: SPACE.xs, paddingTop: 0 }}>
      <ScrollView tabIndex={0} style={{ maxHeight: height * ROOM.faults }}>
        <Stack gap="sm">
          <AppText role="heading" variant="strong">
            {faulted.length > 0 ? `${counted(faulted.length, 'fault')} to report` : 'No faults found'}
          </AppText>
          {faulted.map((fault) => (
            <Row key={fault.id}>
              <StatusPill kind="severity" value={fault.severity} />
              <AppText variant="small" numberOfLines={1} style={{ flex: 1 }}>
                {faultLine(fault)}
              </AppText>
            </Row>
          ))}
        </Stack>
      </ScrollView>
      <ScrollView tabIndex={0} style={{ maxHeight: height * ROOM.declaration }}>
        <AppText variant="small" color="soft">
          {WORDS.declaration}
        </AppText>
      </ScrollView>
    </Stack>
  );
}
