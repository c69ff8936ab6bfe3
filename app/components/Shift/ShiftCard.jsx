import { SECOND, shiftCombination } from '@prestart/domain';

import useCompanyTime from '../../hooks/common/useCompanyTime';
import useNow from '../../hooks/common/useNow';
import { elapsed } from '../../utils/durations';
import { AppText, Panel, Pill, Row, Stack } from '../common';
import TrackingBadge from '../Map/TrackingBadge';

function Elapsed({ since }) {
  const now = useNow(SECOND);
  return (
    <AppText variant="display" style={{ fontVariant: ['tabular-nums'] }}>
      {elapsed(since, now)}
    </AppText>
  );
}

/** The running shift: its vehicle, how long it has run, and whether it is tracked. */
export default function ShiftCard({ shift, action, children }) {
  const { time } = useCompanyTime();
  return (
    <Panel icon="truck" tone="accent" title={shiftCombination(shift)} subtitle={shift.vehicle_name}>
      <Row wrap spread>
        <Stack gap="xs">
          <AppText variant="small" color="muted">
            On shift since {time(shift.start_at)}
          </AppText>
          <Elapsed since={shift.start_at} />
        </Stack>
        {action}
      </Row>
      <Row wrap gap="xs">
        <TrackingBadge shift={shift} />
        {shift.started_offline && shift.sync !== 'sent' && (
          <Pill tone="info" icon="phone-portrait-outline" label="Started on this phone" />
        )}
      </Row>
      {children}
    </Panel>
  );
}
