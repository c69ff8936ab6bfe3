import { SECOND } from '@prestart/domain';

import { localRecordsPruned } from '../../redux/localRecordsSlice';

/** Late enough to keep out of the way of the app's start. */
const PRUNE_AFTER = 30 * SECOND;

function idsInUse({ outbox, drafts }) {
  const forms = Object.values(drafts).flatMap((entry) => Object.values(entry.forms));
  return [...outbox.flatMap((item) => [item.subject, item.body.prestart_id]), ...forms.map((form) => form.shift_id)];
}

/**
 * Deletes the records, sent work, photos and reads that the phone no longer needs.
 * @returns {() => void} does so shortly, once a day. Call it only just after a refresh that succeeded.
 */
export function createDailyPrune({ store, clock, timers, photos, sentLog, reads, report }) {
  let prunedOn = null;

  async function prune() {
    store.dispatch(localRecordsPruned({ now: clock.now(), busyIds: idsInUse(store.getState()) }));
    await Promise.all([sentLog.prune().then(photos.sweep), reads().prune()]).catch(report);
  }

  return function pruneDaily() {
    const today = clock.nowIso().slice(0, 10);
    if (prunedOn !== today) timers.after('prune', PRUNE_AFTER, prune);
    prunedOn = today;
  };
}
