import useTracking from '../../hooks/location/useTracking';
import { Pill } from '../common';

const LOOKS = {
  tracking: { label: 'Tracking on', tone: 'success', icon: 'navigate' },
  searching: { label: 'Tracking on, waiting for GPS', tone: 'info', icon: 'navigate-outline' },
  unavailable: { label: 'Location unavailable', tone: 'warning', icon: 'location-outline' },
  stopped: { label: 'Tracking stopped', tone: 'neutral', icon: 'stop-circle-outline' },
};

/** Tells a driver on shift whether their location is being recorded. */
export default function TrackingBadge({ shift }) {
  const { status } = useTracking(shift, 1);
  return <Pill {...LOOKS[status]} style={{ alignSelf: 'flex-start' }} />;
}
