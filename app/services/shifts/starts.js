import { SPANS, withShiftFacts } from '@prestart/domain';

import { startRefusalHere } from './refusals';
import { vehicleOf } from './shiftWork';
import { workRecorded } from '../../redux/events';
import { startingChanged } from '../../redux/liveSlice';
import { startRefused } from '../../redux/localRecordsSlice';
import { bodyRevised, itemWithdrawn } from '../../redux/outboxSlice';
import { selectMyItems } from '../../redux/selectors';
import { selectAccount, selectMe } from '../../redux/sessionSlice';
import { endInTheWay } from '../outbox/queueOrder';
import { itemId, makeItem, stamp } from '../outbox/workItems';
import { VEHICLES_KEY } from '../reads/fleetQueries';
import { hasUnsentCritical } from '../reads/fleetView';

const BUSY = ['driver_on_shift', 'vehicle_in_use'];

/** Starting shifts, with or without the server. */
export function createStarts({ store, save, clock, outbox, reads, trailers, newId }) {
  const state = () => store.getState();
  const queued = (id) => state().outbox.find((item) => item.id === id);
  const refuse = (prestartId, reason) => store.dispatch(startRefused({ prestartId, reason }));

  const knownFrom = (snapshot) => ({ snapshot, localRecords: state().localRecords, account: selectAccount(state()) });

  /** The run's trailers that go in a start, so that its alert names them. Each is also attached by itself. */
  function withTrailers(body, mayJoin) {
    const joining = trailers.ofRun(body.prestart_id).filter(mayJoin);
    if (joining.length === 0) return body;
    return { ...body, trailers: joining.map(({ id }) => ({ client_id: id, prestart_id: id })) };
  }

  /** Stops a request from starting a shift hours from now. If one did arrive, the next profile brings its shift. */
  function takeBackRequests(prestartId) {
    const carrier = queued(itemId('prestart', prestartId));
    if (carrier) store.dispatch(bodyRevised({ id: carrier.id, body: { ...carrier.body, shift: undefined } }));
    store.dispatch(itemWithdrawn({ id: itemId('shift_request', prestartId) }));
  }

  function startHere(context, prestart, start, snapshot) {
    const refused = startRefusalHere(knownFrom(snapshot), prestart, context.at);
    takeBackRequests(prestart.id);
    if (refused) return refuse(prestart.id, refused);
    const begun = { ...start, prestart_id: prestart.id, start_at: context.at, started_offline: true };
    const body = withTrailers(begun, (trailer) => !startRefusalHere(knownFrom(snapshot), trailer, context.at));
    return store.dispatch(
      workRecorded({
        account: context.me.member.id,
        items: [makeItem(context, 'shift_start', start.client_id, body, [itemId('prestart', prestart.id)])],
        shift: withShiftFacts({
          ...stamp(context),
          ...begun,
          id: start.client_id,
          start_odometer: prestart.odometer,
          meter: prestart.meter ?? null,
          facts: [],
          clashes_with: [],
          unfit_vehicle_ids: [],
        }),
      }),
    );
  }

  /** Whether the server has had its say. Being told "busy" doesn't count while our own end is still on its way. */
  function serverDecided(request, prestartId, shiftId) {
    const { localRecords, outbox: items, session } = state();
    if (localRecords.shifts[shiftId] || session.accounts[request.account]?.state !== 'active') return true;
    const waiting = queued(request.id);
    if (waiting) return waiting.problem?.retryable === false;
    return !(BUSY.includes(localRecords.prestarts[prestartId].shift_refused) && endInTheWay(items, request));
  }

  /** Gives the server 3 s to answer a queued request for a shift, and failing that decides here. */
  async function settleStart(context, request, prestartId, start) {
    store.dispatch(startingChanged({ prestartId, starting: true }));
    await outbox.firstOutcome(request.id, SPANS.shiftAnswerWait);
    const snapshot = await reads().peek(VEHICLES_KEY);
    if (!serverDecided(request, prestartId, start.client_id)) {
      startHere(context, state().localRecords.prestarts[prestartId], start, snapshot);
    }
    await Promise.all([trailers.attachTrailers(prestartId), save()]);
    store.dispatch(startingChanged({ prestartId, starting: false }));
    outbox.drain();
  }

  return {
    settleStart,

    /** Whether the phone would refuse this start if it had to decide now. */
    mayBeRefused: (context, prestart) =>
      Boolean(startRefusalHere(knownFrom(reads().client.getQueryData(VEHICLES_KEY)), prestart, context.at)),

    /** Settles the starts that the app's end or a sign-out cut short, which would otherwise begin unseen. */
    resumeStarts() {
      trailers.attachTrailers();
      for (const item of selectMyItems(state())) {
        const asked = item.kind === 'prestart' ? item.body.shift : item.kind === 'shift_start' && item.body;
        const prestart = asked && state().localRecords.prestarts[item.body.prestart_id ?? item.subject];
        if (!prestart || prestart.shift_refused || state().localRecords.shifts[asked.client_id]) continue;
        if (state().live.starting[prestart.id]) continue;
        const at = asked.start_at ?? prestart.submitted_at;
        const start = { client_id: asked.client_id, location_available: asked.location_available };
        settleStart({ me: selectMe(state()), vehicle: vehicleOf(prestart), at }, item, prestart.id, start);
      }
    },

    /**
     * Starts a shift from one of the driver's own earlier pre-starts. When it resolves, that pre-start's local record
     * has either a `shift` or a `shift_refused`.
     */
    async start(prestart, { locationAvailable, evenIfInUse = false }) {
      if (state().live.starting[prestart.id]) return;
      const context = { me: selectMe(state()), vehicle: vehicleOf(prestart), at: clock.nowIso() };
      const known = state().localRecords.prestarts[prestart.id];
      // One id for every try, so that a try whose answer was lost can't become a second shift.
      const start = { client_id: known?.next_shift_id ?? newId(), location_available: locationAvailable };
      const body = withTrailers(
        { ...start, prestart_id: prestart.id, start_at: context.at },
        (trailer) => !hasUnsentCritical(state().localRecords, trailer.vehicle_id),
      );
      const request = {
        ...makeItem(context, 'shift_start', start.client_id, body, [itemId('prestart', prestart.id)]),
        id: itemId('shift_request', prestart.id),
      };
      const heldBack = hasUnsentCritical(state().localRecords, prestart.vehicle_id);
      store.dispatch(itemWithdrawn({ id: request.id }));
      store.dispatch(
        workRecorded({
          account: request.account,
          items: heldBack ? [] : [request],
          prestart: {
            ...(known ?? { ...prestart, sent_at: context.at, sent_seq: 0 }),
            next_shift_id: start.client_id,
            even_if_in_use: evenIfInUse,
            shift_refused: heldBack ? 'vehicle_unfit' : null,
          },
        }),
      );
      await (heldBack ? Promise.all([save(), outbox.drain()]) : settleStart(context, request, prestart.id, start));
    },
  };
}
