import { WORDS } from '@prestart/domain';
import { ScrollView, useWindowDimensions } from 'react-native';
import { shallowEqual } from 'react-redux';

import { SPACE } from '../../constants/tokens';
import useDraft from '../../hooks/useDraft';
import { counted } from '../../utils/counted';
import { faultLine } from '../../utils/vehicleFaults';
import { AppText, Row, Stack, StatusPill } from '../common';

const MOST_OF_SCREEN = 0.25;

/** What the driver is about to sign: their faults and the declaration. It scrolls, so the items stay in view. */
export default function SubmitReview({ items }) {
  const { height } = useWindowDimensions();
  const faults = useDraft(({ draft }) => items.map((item) => draft?.answers[item.id]?.fault), shallowEqual);
  const faulted = items.flatMap(({ id, label }, at) => (faults[at] ? { ...faults[at], id, item_label: label } : []));
  return (
    <ScrollView tabIndex={0} style={{ maxHeight: height * MOST_OF_SCREEN }}>
      <Stack gap="sm" style={{ paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs }}>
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
        <AppText variant="small" color="soft">
          {WORDS.declaration}
        </AppText>
      </Stack>
    </ScrollView>
  );
}
