import { useAlertRoutes } from '../../hooks/alerts/useAlertReads';
import { useWhen } from '../../hooks/common/useCompanyTime';
import { alertWarnings } from '../../utils/alertWarnings';
import { Notice } from '../common';

/** For admins. Each warning stands until its cause is gone. */
export default function AlertWarnings() {
  const { data } = useAlertRoutes();
  const when = useWhen();
  return data ? alertWarnings(data, when).map((warning) => <Notice key={warning.title} {...warning} />) : null;
}
