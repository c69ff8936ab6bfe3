import { isUnderWay, MOST_TRAILERS, SPANS, trailersOn } from '@prestart/domain';

import { attachRefusalHere } from './refusals';
import { factWork, vehicleOf } from './shiftWork';
import { workRecorded } from '../../redux/events';
import { startingChanged } from '../../redux/liveSlice';
import { startRefused } from '../../redux/localRecordsSlice';
import { itemWithdrawn } from '../../redux/outboxSlice';
import { selectAccount, selectMe } from '../../redux/sessionSlice';
import { itemId, makeItem } from '../outbox/workItems';
import { VEHICLES_KEY } from '../reads/fleetQueries';
import { hasUnsentCritical } from '../reads/fleetView';

const hasJoined = (shift, prestart) => shift.trailers.some((trailer) => trailer.prestart_id === prestart.id);

/**
 * Attaching and dropping trailers, with or without the server. A trailer's local pre-start has the `run_id` of its
 * check and, if that was during a shift, `joins: {shift_id, replaces}`. An attach takes its pre-start's id, so that
 * however it is sent it happens once.
 */
export function createTrailers({ store, save, clock, outbox, reads, newId }) {
  const state = () => store.getState();
  const records = () => state().localRecords;
  const queued = (id) => state().outbox.find((item) => item.id === id);
  const contextAt = (at) => ({ me: selectMe(state()), at });

  const ofRun = (runId) =>
    Object.values(records().prestarts).filter(
      ({ towed, run_id, status, account }) =>
        towed && run_id && (!runId || run_id === runId) && status !== 'unfit' && account === selectAccount(state()),
    );

  const shiftFor = ({ joins, run_id }) =>
    Object.values(records().shifts).find((shift) => shift.id === joins?.shift_id || shift.prestart_id === run_id);

  function recordDrop(shift, vehicleId, at) {
    const trailer = trailersOn(shift).find(({ vehicle_id }) => vehicle_id === vehicleId);
    if (!trailer) return;
    const body = { client_id: newId(), vehicle_id: vehicleId, detached_at: at };
    const needs = [itemId('trailer_attach', trailer.prestart_id)];
    const item = { kind: 'trailer_detach', body, needs, vehicle: vehicleOf(trailer) };
    store.dispatch(workRecorded(factWork(contextAt(at), shift, item, { kind: 'detach', at, vehicle_id: vehicleId })));
  }

  function attachItem(prestart, at) {
    const body = { client_id: prestart.id, prestart_id: prestart.id, attached_at: at };
    return { kind: 'trailer_attach', body, needs: [itemId('prestart', prestart.id)], vehicle: vehicleOf(prestart) };
  }

  /** Gives the server 3 s to answer. @returns {Promise<boolean>} whether it did */
  async function askServer(prestart, shift, at) {
    const { kind, body, needs, vehicle } = attachItem(prestart, at);
    const id = itemId('trailer_request', prestart.id);
    const request = { ...makeItem({ ...contextAt(at), vehicle }, kind, shift.id, body, needs), id };
    if (!queued(id)) store.dispatch(workRecorded({ account: request.account, items: [request] }));
    await outbox.firstOutcome(id, SPANS.shiftAnswerWait);
    const waiting = queued(id);
    if (!waiting || waiting.problem?.retryable === false) return true;
    if (selectAccount(state()) !== request.account) return true;
    store.dispatch(itemWithdrawn({ id }));
    return false;
  }

  function attachHere(prestart, shift, at, snapshot) {
    const reason = attachRefusalHere(
      { snapshot, localRecords: records(), account: prestart.account },
      shift,
      prestart,
      at,
    );
    if (reason) return store.dispatch(startRefused({ prestartId: prestart.id, reason }));
    const item = attachItem(prestart, at);
    const { vehicle_id, registration, vehicle_name, id: prestart_id } = prestart;
    const fact = { kind: 'attach', at, vehicle_id, registration, vehicle_name, prestart_id, started_offline: true };
    const happened = { ...item, body: { ...item.body, started_offline: true } };
    return store.dispatch(workRecorded(factWork(contextAt(at), shift, happened, fact)));
  }

  /** The trailer that a swap replaces stays on until the new one is, unless there is no room for both. */
  async function settleAttach(prestart, at) {
    const shift = () => shiftFor(prestart);
    const dropReplaced = () => recordDrop(shift(), prestart.joins?.replaces, at);
    if (trailersOn(shift()).length >= MOST_TRAILERS) dropReplaced();
    // The server can't judge a trailer for a shift that it has not heard of, nor past a Critical that it lacks.
    const mayAsk = !queued(itemId('shift_start', shift().id)) && !hasUnsentCritical(records(), prestart.vehicle_id);
    const wasAnswered = mayAsk && (await askServer(prestart, shift(), at));
    const snapshot = await reads().peek(VEHICLES_KEY);
    if (!shift() || selectAccount(state()) !== prestart.account) return;
    if (!wasAnswered && !hasJoined(shift(), prestart)) attachHere(prestart, shift(), at, snapshot);
    if (hasJoined(shift(), prestart)) dropReplaced();
  }

  async function attachEach(prestarts, timeOf) {
    const setStarting = ({ id }, starting) => store.dispatch(startingChanged({ prestartId: id, starting }));
    for (const prestart of prestarts) setStarting(prestart, true);
    for (const prestart of prestarts) {
      if (shiftFor(prestart)) await settleAttach(prestart, timeOf(prestart));
    }
    await save();
    for (const prestart of prestarts) setStarting(prestart, false);
    outbox.drain();
  }

  function isWaiting(prestart) {
    const shift = shiftFor(prestart);
    if (!shift || prestart.shift_refused || state().live.starting[prestart.id]) return false;
    return !hasJoined(shift, prestart) && (isUnderWay(shift) || Boolean(prestart.joins));
  }

  return {
    ofRun,

    /**
     * Attaches the checked trailers of a run, or of every run, whose shift has started. When it resolves, each is on
     * that shift, or its local pre-start has a `shift_refused`.
     */
    async attachTrailers(runId) {
      const waiting = ofRun(runId).filter(isWaiting);
      if (waiting.length === 0) return;
      await attachEach(waiting, (prestart) => (prestart.joins ? prestart.submitted_at : shiftFor(prestart).start_at));
    },

    /** Tries again, now, with a trailer that was checked and refused. */
    async attachAgain({ id }, { evenIfInUse = false } = {}) {
      if (state().live.starting[id]) return;
      const prestart = { ...records().prestarts[id], shift_refused: null, even_if_in_use: evenIfInUse };
      store.dispatch(workRecorded({ account: prestart.account, items: [], prestart }));
      await attachEach([prestart], clock.nowIso);
    },

    /** @returns {Promise<{saved: boolean}>} */
    async dropTrailer(shiftId, vehicleId) {
      recordDrop(records().shifts[shiftId], vehicleId, clock.nowIso());
      const saved = await save();
      outbox.drain();
      return { saved };
    },
  };
}
