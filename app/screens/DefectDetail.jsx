import { AppText, Button, Divider, Loaded, Page, Row, Stack } from '../components/common';
import DefectLinks from '../components/DefectDetail/DefectLinks';
import Reports from '../components/DefectDetail/Reports';
import ResolveSheet from '../components/DefectDetail/ResolveSheet';
import Standing from '../components/DefectDetail/Standing';
import Timeline from '../components/DefectDetail/Timeline';
import OfficeStatus from '../components/FaultReport/OfficeStatus';
import FaultPhotos from '../components/RecordDetail/FaultPhotos';
import FlagNotices from '../components/RecordDetail/FlagNotices';
import RecordHead from '../components/RecordDetail/RecordHead';
import { useWhen } from '../hooks/common/useCompanyTime';
import useSession from '../hooks/common/useSession';
import useDefectDetail from '../hooks/faults/useDefectDetail';
import { needsAcknowledging } from '../utils/readiness';
import { defectMarks } from '../utils/recordMarks';

const SHARE = { flexGrow: 1 };

function Fault({ defect }) {
  const { isAdmin } = useSession();
  const when = useWhen();
  const repeats = defect.repeats ?? [];
  return (
    <>
      <RecordHead
        record={defect}
        icon="construct-outline"
        caption={defect.item_label ?? 'Reported on shift'}
        marks={defectMarks(defect, isAdmin)}
      >
        <Divider />
        <Stack gap="xs">
          <AppText selectable variant="heading">
            {defect.worst_description ?? defect.description}
          </AppText>
          <AppText variant="small" color="muted">
            {`${repeats.length > 0 ? 'First reported' : 'Reported'} by ${defect.driver_name} · ${when(defect.created_at)}`}
          </AppText>
        </Stack>
        {repeats.length === 0 && <FaultPhotos report={defect} of="the fault" size={104} />}
      </RecordHead>
      {defect.status === 'open' && (!isAdmin || !defect.received_at) && <OfficeStatus defect={defect} />}
      <Standing defect={defect} forAdmin={isAdmin && 'returns_to_service' in defect} />
      <FlagNotices flags={defect.flags} />
      {repeats.length > 0 && <Reports reports={[defect, ...repeats]} />}
      {defect.timeline && <Timeline steps={defect.timeline} />}
      <DefectLinks defect={defect} />
    </>
  );
}

/** One fault. Admins move it from Open to Acknowledged to Resolved; the driver who reported it follows along. */
export default function DefectDetail({ route: { params } }) {
  const { query, defect, canAct, acknowledge, isStepping, resolving, refresh } = useDefectDetail(params.id);
  const isOpen = Boolean(defect) && needsAcknowledging(defect);
  const actions = (
    <Row wrap>
      <Button kind={isOpen ? 'outline' : 'filled'} label="Resolve" onPress={resolving.open} style={SHARE} />
      {isOpen && <Button label="Acknowledge" busy={isStepping} onPress={acknowledge} style={SHARE} />}
    </Row>
  );
  return (
    <Page onRefresh={refresh} footer={canAct && actions}>
      <Loaded query={query}>{() => <Fault defect={defect} />}</Loaded>
      {defect && <ResolveSheet defect={defect} sheet={resolving} />}
    </Page>
  );
}
