import AlertBell from '../components/Alerts/AlertBell';
import AlertWarnings from '../components/Alerts/AlertWarnings';
import NotificationNotice from '../components/Alerts/NotificationNotice';
import { HelloPanel, Loaded, Page, Stack } from '../components/common';
import Columns from '../components/common/Columns';
import Counts from '../components/Dashboard/Counts';
import LatestAlerts from '../components/Dashboard/LatestAlerts';
import LiveDrivers from '../components/Dashboard/LiveDrivers';
import ReadinessPanel from '../components/Dashboard/ReadinessPanel';
import StorageNotice from '../components/Dashboard/StorageNotice';
import UnansweredFaults from '../components/Dashboard/UnansweredFaults';
import FirstRunCard from '../components/Setup/FirstRunCard';
import { UpdateNotice } from '../components/WebApp';
import useIsDesktop from '../hooks/common/useIsDesktop';
import useSession from '../hooks/common/useSession';
import useDashboard from '../hooks/home/useDashboard';

const LEAST_COLUMN = 320;

export default function Dashboard() {
  const { member, company } = useSession();
  const { today, readiness, refresh, openRecords } = useDashboard();
  const isDesktop = useIsDesktop();

  const hello = <HelloPanel name={member.display_name} caption={company.name} action={<AlertBell />} />;
  const counts = (
    <Loaded query={today}>{(data) => <Counts counts={data} onOpen={openRecords} inLine={isDesktop} />}</Loaded>
  );
  const urgent = (
    <>
      <UnansweredFaults faults={readiness.unanswered} />
      <AlertWarnings />
      <StorageNotice warning={today.data?.storage_warning} />
    </>
  );
  const notices = (
    <>
      <FirstRunCard />
      <UpdateNotice />
      <NotificationNotice onlyIfAskable />
    </>
  );
  const drivers = today.data && <LiveDrivers drivers={today.data.drivers} first={isDesktop ? 3 : 5} />;
  const fleet = <ReadinessPanel query={readiness.query} vehicles={readiness.ranked} />;

  if (isDesktop) {
    return (
      <Page wide onRefresh={refresh}>
        <Columns least={LEAST_COLUMN} spans={[1, 2]}>
          {hello}
          {counts}
        </Columns>
        <Columns least={LEAST_COLUMN}>
          <Stack>
            {urgent}
            {notices}
            <LatestAlerts />
          </Stack>
          {fleet}
          {drivers}
        </Columns>
      </Page>
    );
  }
  return (
    <Page onRefresh={refresh}>
      {hello}
      {urgent}
      {counts}
      {notices}
      {drivers}
      {fleet}
      <LatestAlerts />
    </Page>
  );
}
