import { foldRoutineAlerts } from '@prestart/domain';
import { useNavigation } from '@react-navigation/native';

import { useLatestAlerts } from '../../hooks/alerts/useAlertReads';
import useCompanyTime from '../../hooks/common/useCompanyTime';
import AlertRow from '../Alerts/AlertRow';
import RunRow from '../Alerts/RunRow';
import { Panel } from '../common';

const MOST_SHOWN = 3;

/** What has just happened, for a dashboard that is left open after the toasts have gone. */
export default function LatestAlerts() {
  const navigation = useNavigation();
  const { date } = useCompanyTime();
  const rows = foldRoutineAlerts(useLatestAlerts().data?.items ?? [], date).slice(0, MOST_SHOWN);
  if (rows.length === 0) return null;
  return (
    <Panel rows icon="notifications-outline" tone="accent" title="Latest alerts">
      {rows.map((row) =>
        row.run ? (
          <RunRow key={row.id} run={row.run} onPress={() => navigation.navigate('Alerts')} />
        ) : (
          <AlertRow key={row.id} alert={row} />
        ),
      )}
    </Panel>
  );
}
