import { SPACE } from '../../constants/tokens';
import { useWhen } from '../../hooks/common/useCompanyTime';
import { AppText, Panel, Row, Stack, StatusPill } from '../common';
import FaultPhotos from '../RecordDetail/FaultPhotos';

/** Each time that a fault was reported, oldest first, in its driver's own words and photos. */
export default function Reports({ reports }) {
  const when = useWhen();
  return (
    <Panel rows icon="repeat" tone="accent" title="Every report">
      {reports.map((report, index) => (
        <Stack key={report.id} gap="sm" style={{ padding: SPACE.lg }}>
          <Row wrap spread>
            <AppText variant="label" color="soft">{`${report.driver_name} · ${when(report.created_at)}`}</AppText>
            <StatusPill kind="severity" value={report.reported_severity} />
          </Row>
          <AppText selectable>{report.description}</AppText>
          <FaultPhotos report={report} of={`report ${index + 1}`} />
        </Stack>
      ))}
    </Panel>
  );
}
