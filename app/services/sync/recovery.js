import { LIMITS, oneAtATime } from '@prestart/domain';

import { faultsDetached, workRequeued } from '../../redux/events';
import { selectAccount, selectMe } from '../../redux/sessionSlice';
import { ApiFailure } from '../api/failure';
import { listVehicles } from '../api/vehicles.service';
import { findMissingWrites } from '../api/writes.service';
import { hasUnstorable, heldFaultItems } from '../outbox/heldFaults';
import { entriesOfShift, workToResend } from '../outbox/sentEntries';

/** A restore loses the latest work, so a routine check asks about this much, and about the rest if any is gone. */
const LATEST = 25;

const writeKey = (recordId, clientId) => `${recordId} ${clientId}`;

/**
 * Keeps "Office has it" true. It learns which of the things that this phone sent the server no longer has, as after a
 * restore, and queues them again. It asks as whoever is signed in, about the work of all their company's members.
 */
export function createRecovery({ store, save, clients, outbox, sentLog, photoFiles, report }) {
  const state = () => store.getState();
  let asksAboutAll = false;

  async function logShifts() {
    const logged = (await sentLog.list()).map(({ recordId, id }) => writeKey(recordId, id));
    const keyOf = ({ subject, body }) => writeKey(subject, body.client_id);
    const known = new Set([...logged, ...state().outbox.map(keyOf)]);
    const entries = Object.values(state().localRecords.shifts).flatMap(entriesOfShift);
    await Promise.all(entries.filter(({ item }) => !known.has(keyOf(item))).map(sentLog.add));
  }

  async function missingOf(api, listed) {
    const missing = new Set();
    for (let from = 0; from < listed.length; from += LIMITS.writesPerCheck) {
      const batch = listed.slice(from, from + LIMITS.writesPerCheck);
      const answer = await findMissingWrites(
        api,
        batch.map(({ id, recordId }) => ({ client_id: id, record_id: recordId })),
      );
      for (const { client_id, record_id } of answer.missing) missing.add(writeKey(record_id, client_id));
    }
    return listed.filter(({ id, recordId }) => missing.has(writeKey(recordId, id)));
  }

  async function requeueMissing(api, companyId, all) {
    const listed = (await sentLog.list()).filter((entry) => entry.companyId === companyId);
    if (!all && (await missingOf(api, listed.slice(-LATEST))).length === 0) return;
    const missing = await missingOf(api, listed);
    if (missing.length === 0) return;
    store.dispatch(workRequeued(workToResend(await sentLog.read(missing), await photoFiles.names())));
    if (await save()) await sentLog.remove(missing);
    await outbox.retryFailed();
  }

  async function detachHeldFaults(api) {
    if (!hasUnstorable(state().outbox)) return;
    const { items: vehicles } = await listVehicles(api);
    const items = heldFaultItems(state(), vehicles);
    if (items.length === 0) return;
    store.dispatch(faultsDetached({ items }));
    await outbox.drain();
  }

  const run = oneAtATime(async () => {
    const companyId = selectMe(state())?.company?.id;
    if (!companyId) return;
    const [api, all] = [clients.forAccount(selectAccount(state())), asksAboutAll];
    asksAboutAll = false;
    try {
      await logShifts();
      await requeueMissing(api, companyId, all);
      await detachHeldFaults(api);
    } catch (error) {
      asksAboutAll ||= all;
      if (!(error instanceof ApiFailure)) report(error);
    }
  });

  return {
    /** Neither rejects. */
    checkLatest: run,
    checkAll() {
      asksAboutAll = true;
      return run();
    },
  };
}
