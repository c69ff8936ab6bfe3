import useTracking from '../../hooks/location/useTracking';
import RouteMap from '../Map/RouteMap';

/** The driver's recent track, live. */
export default function OwnTrack({ shift }) {
  const { points } = useTracking(shift);
  return <RouteMap live points={points} emptyText="Your track shows here once the phone knows where it is." />;
}
