import { SEVERITY_LABELS } from '@prestart/domain';

import DefectLinks from './DefectLinks';
import FaultState from './FaultState';
import LinkedFaults from './LinkedFaults';
import Reports from './Reports';
import Timeline from './Timeline';
import { useWhen } from '../../hooks/common/useCompanyTime';
import useSession from '../../hooks/common/useSession';
import { defectMarks } from '../../utils/recordMarks';
import { placeOf } from '../../utils/vehicleFaults';
import { AppText, Divider, Notice, Stack } from '../common';
import OfficeStatus from '../FaultReport/OfficeStatus';
import FaultPhotos from '../RecordDetail/FaultPhotos';
import FlagNotices from '../RecordDetail/FlagNotices';
import RecordHead from '../RecordDetail/RecordHead';

const LONG_HISTORY = 'This fault has a very long history. Some of its older reports and steps are not shown.';

/** All that is known of a fault. Children, an admin's actions, go under its state. */
export default function DefectRecord({ defect, children }) {
  const { isAdmin } = useSession();
  const when = useWhen();
  const repeats = defect.repeats ?? [];
  const reports = [defect, ...repeats];
  const severity = defect.current_severity ?? defect.severity;
  const hasChanged = Boolean(defect.reported_severity) && defect.reported_severity !== severity;
  const how = `${repeats.length > 0 ? 'First reported' : 'Reported'}${hasChanged ? ` as ${SEVERITY_LABELS[defect.reported_severity]}` : ''}`;
  return (
    <>
      <RecordHead
        record={defect}
        icon="construct-outline"
        caption={placeOf(defect)}
        marks={defectMarks({ ...defect, severity }, isAdmin)}
      >
        <Divider />
        <Stack gap="xs">
          <AppText selectable variant="heading">
            {defect.worst_description ?? defect.description}
          </AppText>
          <AppText variant="small" color="muted">
            {`${how} by ${defect.driver_name} · ${when(defect.created_at)}`}
          </AppText>
        </Stack>
        {repeats.length === 0 && <FaultPhotos report={defect} of="the fault" size={104} />}
      </RecordHead>
      {defect.status === 'open' && (!isAdmin || !defect.received_at) && <OfficeStatus defect={defect} />}
      <FaultState defect={defect} forAdmin={isAdmin && 'returns_to_service' in defect} />
      <FlagNotices flags={reports.flatMap((report) => report.flags)} />
      {children}
      {defect.linked && <LinkedFaults linked={defect.linked} />}
      {defect.unlisted_steps > 0 && <Notice message={LONG_HISTORY} />}
      {repeats.length > 0 && <Reports reports={reports} />}
      {defect.timeline && <Timeline steps={defect.timeline} />}
      <DefectLinks defect={defect} />
    </>
  );
}
