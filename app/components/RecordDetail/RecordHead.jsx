import { useWhen } from '../../hooks/common/useCompanyTime';
import { AppText, IconChip, Panel, Row, Stack } from '../common';
import Marks from '../RecordLists/Marks';

/** The card that opens a record: its vehicle, a `caption`, its pills and when it was (`at`), with children underneath. */
export default function RecordHead({ record, icon, caption, marks, at, children }) {
  const when = useWhen();
  return (
    <Panel>
      <Row gap="md">
        <IconChip icon={icon} tone={marks[0].tone} size={48} />
        <Stack grow style={{ gap: 0 }}>
          <AppText role="heading" variant="title">
            {record.registration}
          </AppText>
          <AppText variant="small" color="muted">
            {[record.vehicle_name, caption].filter(Boolean).join(' · ')}
          </AppText>
        </Stack>
      </Row>
      <Row wrap gap="xs">
        <Marks marks={marks} />
        {Boolean(at) && (
          <AppText variant="small" color="muted" style={{ marginStart: 'auto' }}>
            {when(at)}
          </AppText>
        )}
      </Row>
      {children}
    </Panel>
  );
}
