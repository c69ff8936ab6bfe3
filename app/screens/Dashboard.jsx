import AlertBell from '../components/Alerts/AlertBell';
import AlertWarnings from '../components/Alerts/AlertWarnings';
import NotificationNotice from '../components/Alerts/NotificationNotice';
import { HelloPanel, Loaded, Page } from '../components/common';
import Counts from '../components/Dashboard/Counts';
import LatestAlerts from '../components/Dashboard/LatestAlerts';
import LiveDrivers from '../components/Dashboard/LiveDrivers';
import ReadinessPanel from '../components/Dashboard/ReadinessPanel';
import UnansweredFaults from '../components/Dashboard/UnansweredFaults';
import FirstRunCard from '../components/Setup/FirstRunCard';
import { UpdateNotice } from '../components/WebApp';
import useSession from '../hooks/common/useSession';
import useDashboard from '../hooks/home/useDashboard';

export default function Dashboard() {
  const { member, company } = useSession();
  const { today, readiness, refresh, openRecords } = useDashboard();
  return (
    <Page onRefresh={refresh}>
      <HelloPanel name={member.display_name} caption={company.name} action={<AlertBell />} />
      <UnansweredFaults faults={readiness.unanswered} />
      <AlertWarnings />
      <Loaded query={today}>{(counts) => <Counts counts={counts} onOpen={openRecords} />}</Loaded>
      <FirstRunCard />
      <UpdateNotice />
      <NotificationNotice onlyIfAskable />
      {today.data && <LiveDrivers drivers={today.data.drivers} />}
      <ReadinessPanel query={readiness.query} vehicles={readiness.ranked} />
      <LatestAlerts />
    </Page>
  );
}
