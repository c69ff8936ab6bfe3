import AlertBell from '../components/Alerts/AlertBell';
import { Button, HelloPanel, Page } from '../components/common';
import ClosedShiftCard from '../components/DriverHome/ClosedShiftCard';
import DraftCard from '../components/DriverHome/DraftCard';
import ReadyCard from '../components/DriverHome/ReadyCard';
import RecentRecords from '../components/DriverHome/RecentRecords';
import ReportedFaults from '../components/FaultReport/ReportedFaults';
import ReportFault from '../components/FaultReport/ReportFault';
import LocationBanner from '../components/Map/LocationBanner';
import SyncBadge from '../components/Outbox/SyncBadge';
import ShiftCard from '../components/Shift/ShiftCard';
import ShiftTrailers from '../components/Shift/ShiftTrailers';
import ShiftWarnings from '../components/Shift/ShiftWarnings';
import LastUpdated from '../components/VehiclePicker/LastUpdated';
import { UpdateNotice } from '../components/WebApp';
import useSession from '../hooks/common/useSession';
import useDriverHome from '../hooks/home/useDriverHome';

export default function DriverHome({ navigation }) {
  const { member, company } = useSession();
  const { shift, closed, openDraft, ready, startReady, faults, recent, action, refresh, scrollRef } = useDriverHome();
  const openShift = () => navigation.navigate('ActiveShift', { id: shift.id });

  return (
    <Page floating scrollRef={scrollRef} onRefresh={refresh} footer={<Button {...action} haptic="firm" />}>
      <HelloPanel name={member.display_name} caption={company.name} action={<AlertBell />}>
        <SyncBadge />
      </HelloPanel>
      {shift ? (
        <>
          <ShiftWarnings shift={shift} />
          <ShiftCard
            shift={shift}
            action={<Button small kind="tinted" icon="map" label="Open" aria-label="Open shift" onPress={openShift} />}
          >
            <ReportFault shift={shift} />
          </ShiftCard>
          <ShiftTrailers shift={shift} />
        </>
      ) : (
        <ReportFault />
      )}
      {openDraft.draft && <DraftCard {...openDraft} offersResume={Boolean(shift)} />}
      {ready && <ReadyCard prestart={ready} onStart={startReady} onRefresh={refresh} />}
      {closed && <ClosedShiftCard key={closed.id} shift={closed} />}
      <ReportedFaults named title="Faults you reported" defects={faults} />
      {shift && <LocationBanner />}
      <UpdateNotice />
      <RecentRecords {...recent} />
      <LastUpdated />
    </Page>
  );
}
