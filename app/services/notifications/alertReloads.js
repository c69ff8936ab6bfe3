import { alertChannel, oneAtATime, SECOND } from '@prestart/domain';
import debounce from 'lodash.debounce';

import { RECORDS, RESOURCE } from '../../constants/resources';
import { selectActiveShift } from '../../redux/selectors';
import { ofResources } from '../reads/readCache';

const PROMPTLY = SECOND;
const SELDOM = 10 * SECOND;

/** Reloading a list costs one request for each page that has been scrolled through. */
const isLong = (query) => query.state.data?.pages?.length > 1;
const short = (test) => (query) => test(query) && !isLong(query);

/**
 * Reloads the reads that news from the server can have changed. The first news after a lull is acted on at once; in
 * a rush, the costly reads wait longer than the cheap ones. Coming to the front reloads everything, so behind other
 * apps most are left alone.
 */
export function createAlertReloads({ reload, session, store }, isInFront) {
  const throttled = (ms, test) =>
    debounce(
      oneAtATime(() => reload(test)),
      ms,
      { leading: true, maxWait: ms },
    );
  const isList = ofResources(RESOURCE.alerts, ...RECORDS);
  const jobs = {
    bell: throttled(PROMPTLY, short(ofResources(RESOURCE.alerts))),
    records: throttled(PROMPTLY, short(ofResources(...RECORDS))),
    fitness: throttled(PROMPTLY, ofResources(RESOURCE.vehicles)),
    setup: throttled(
      PROMPTLY,
      ofResources(RESOURCE.templates, RESOURCE.members, RESOURCE.invites, RESOURCE.alertSettings),
    ),
    fleet: throttled(3 * SECOND, ofResources(RESOURCE.vehicles, RESOURCE.templates)),
    longLists: throttled(SELDOM, (query) => isList(query) && isLong(query)),
    usage: throttled(SELDOM, ofResources(RESOURCE.vehicles)),
    routes: throttled(SELDOM, ofResources(RESOURCE.points)),
  };
  const run = (...names) => names.forEach((name) => jobs[name]());

  return {
    alert(alert) {
      const aboutShift = alertChannel(alert) === 'shifts';
      run('bell');
      if (!aboutShift) run('fitness');
      if (isInFront()) run('records', 'longLists', ...(aboutShift ? ['usage', 'routes'] : []));
      // The office may have ended it, and tracking must then stop.
      if (aboutShift && alert.shift_id === selectActiveShift(store.getState())?.id) session.refresh().catch(() => {});
    },

    /** Something changed that raised no alert for this admin. */
    changed() {
      if (isInFront()) run('records', 'fitness', 'setup', 'longLists', 'routes');
    },

    /** The same for a driver, who may be picking a vehicle. One on shift is alerted to what concerns them. */
    fleetChanged() {
      if (isInFront() && !selectActiveShift(store.getState())) run('fleet');
    },

    stop: () => Object.values(jobs).forEach((job) => job.cancel()),
  };
}
