import { isUnderWay, MINUTE, oneAtATime, SECOND, SHIFT_REFUSALS } from '@prestart/domain';

import { sendPoints } from './pointUpload';
import { FEW_POINTS, nextBulk, nextEvent, withDependants } from './queueOrder';
import { afterFailure, mayPassNow, NO_FAILURES, ONE_MORE_TRY } from './retryRules';
import { SENDERS } from './senders';
import { sentEntry } from './sentEntries';
import { itemsDiscarded, itemSent } from '../../redux/events';
import { trackRetryStateChanged, tracksCounted } from '../../redux/liveSlice';
import { refusalReceived } from '../../redux/localRecordsSlice';
import { attemptBegun, itemWithdrawn, retryStateChanged } from '../../redux/outboxSlice';
import { ApiFailure } from '../api/failure';

// At highway speed a point comes every few seconds. Sending a few at a time spares the battery.
const POINTS_PAUSE = 15 * SECOND;

const RETRY_SIGNED_OUT_EVERY = MINUTE;

const PHONE_ERROR = { code: 'phone_error', message: "This phone couldn't read what it had saved." };

/** The one queue that sends everything a driver does, each item as the member who made it. */
export function createOutbox({
  store,
  save,
  clock,
  clients,
  connection,
  timers,
  photoFiles,
  pointStore,
  sentLog,
  refreshProfile,
  report,
  onIdle,
  onRefused,
  isStopped,
}) {
  const state = () => store.getState();
  const entries = () => [...state().outbox, ...state().live.tracks];
  const serverOf = (entry) => state().session.accounts[entry.account]?.server;
  const isSignedOut = (entry) => entry.account !== state().session.current;
  const waitTimerOf = (entry) => `wait:${entry.id}`;
  /** Shifts whose newest point has gone since their last new one. */
  const upToDate = new Set();

  function isRunning(shiftId) {
    const shift = state().localRecords.shifts[shiftId];
    return Boolean(shift) && isUnderWay(shift);
  }

  const tests = {
    isLive(entry) {
      const account = state().session.accounts[entry.account];
      return (
        !entry.problem && Boolean(account) && account.state !== 'expired' && connection.isReachable(account.server)
      );
    },
    isDue: (entry) => !timers.isPending(waitTimerOf(entry)),
    wantsNewest: ({ subject }) => isRunning(subject) && !upToDate.has(subject),
  };

  function setRetryState({ id, kind }, { failures, problem }) {
    store.dispatch((kind === 'points' ? trackRetryStateChanged : retryStateChanged)({ id, failures, problem }));
  }

  const countTracks = async () => store.dispatch(tracksCounted(await pointStore.pending()));

  async function sendTrack(track) {
    const { account, subject, newestOnly } = track;
    upToDate.add(subject);
    const isOver = await sendPoints(clients.forAccount(account), pointStore, { shiftId: subject, newestOnly }).catch(
      (error) => {
        upToDate.delete(subject);
        throw error;
      },
    );
    // In a pocket, this may be the only word of an admin's end. If the reload fails, the next batch says it again.
    if (isOver && isRunning(subject)) refreshProfile().catch(() => {});
    if (track.failures) setRetryState(track, NO_FAILURES);
    if (track.count <= FEW_POINTS) timers.after(waitTimerOf(track), POINTS_PAUSE, drainBulk);
    await countTracks();
  }

  async function sendItem(item) {
    if (!item.attempted) store.dispatch(attemptBegun({ id: item.id }));
    // If the phone can't save, send all the same: the server is then the only safe place.
    await save();
    const records = await SENDERS[item.kind](clients.forAccount(item.account), item, photoFiles);
    await sentLog.add(sentEntry(item, state().localRecords, records));
    store.dispatch(itemSent({ item, at: clock.nowIso(), ...records }));
  }

  async function noteFailure(entry, failure) {
    if (
      ['shift_start', 'trailer_attach'].includes(entry.kind) &&
      !entry.body.started_offline &&
      failure.code in SHIFT_REFUSALS
    ) {
      store.dispatch(refusalReceived({ prestartId: entry.body.prestart_id, reason: failure.code }));
      store.dispatch(itemWithdrawn({ id: entry.id }));
      return;
    }
    if (failure.status === 401 && !failure.mayUpload) return;
    // Time with no network costs no retries.
    if (failure.offline && !(await connection.probe(serverOf(entry)))) return;
    const { waitMs, ...retryState } = afterFailure(entry, failure);
    if (waitMs) timers.after(waitTimerOf(entry), waitMs, drain);
    setRetryState(entry, retryState);
    // A refusal may be the first sign of a restore. Asking only once keeps that from going round in circles.
    if (failure.refused && entry.failures !== ONE_MORE_TRY.failures) onRefused();
    if (!retryState.problem?.retryable) return;
    // Nobody is there to tap Retry for a member who has signed out.
    if (isSignedOut(entry)) timers.after('signedOut', RETRY_SIGNED_OUT_EVERY, () => retryFailed(isSignedOut));
    // If the whole server is down, this notices its return, which earns the entry another try.
    await connection.probe(serverOf(entry));
  }

  async function attempt(entry) {
    try {
      await (entry.kind === 'points' ? sendTrack(entry) : sendItem(entry));
    } catch (error) {
      if (!(error instanceof ApiFailure)) report(error);
      if (serverOf(entry)) await noteFailure(entry, error instanceof ApiFailure ? error : new ApiFailure(PHONE_ERROR));
    }
  }

  const sendLoop = (next, afterEach) =>
    oneAtATime(async () => {
      const seq = state().localRecords.seq;
      for (let entry = next(); entry && !isStopped(); entry = next()) {
        await attempt(entry);
        afterEach?.();
      }
      if (!isStopped()) onIdle({ sentAny: state().localRecords.seq !== seq });
    });

  const drainBulk = sendLoop(() => nextBulk(state().outbox, state().live.tracks, tests));
  const drainEvents = sendLoop(() => nextEvent(state().outbox, tests), drainBulk);

  /** Sends all that can go now. Resolves when both lanes have nothing more that they can send. */
  async function drain() {
    await drainEvents();
    await drainBulk();
  }

  function reset(test, retryState) {
    for (const entry of entries().filter(test)) {
      timers.cancel(waitTimerOf(entry));
      setRetryState(entry, retryState);
    }
    return drain();
  }

  const retryFailed = (test = () => true) => reset((entry) => mayPassNow(entry) && test(entry), ONE_MORE_TRY);

  return {
    drain,

    /** Call at launch, and whenever points are added. */
    async noticePoints() {
      upToDate.clear();
      await countTracks().then(drainBulk, report);
    },

    /** At launch and when a server is back: entries whose failure may have passed get one more try. */
    retryFailed,

    /** The driver's "Retry", for one entry or for all. */
    async retry(id) {
      const { current, accounts } = state().session;
      await connection.probe(accounts[current].server);
      await reset((entry) => !id || entry.id === id, NO_FAILURES);
    },

    /** Gives up on a refused item and whatever needs it. Only ever on the driver's word. */
    async discard(id) {
      const items = withDependants(state().outbox, id);
      const lostShifts = items.filter((item) => item.kind === 'shift_start').map((item) => item.subject);
      const tracks = state().live.tracks.filter((track) => track.id === id || lostShifts.includes(track.subject));
      store.dispatch(itemsDiscarded({ items }));
      for (const { subject, count } of tracks) {
        await pointStore.markSent((await pointStore.oldest(subject, count)).map((point) => point.client_id));
      }
      await Promise.all([save(), countTracks()]);
    },

    /** Resolves once an item is answered, has failed, can't be sent for now, or has had `ms` to do so. */
    firstOutcome(id, ms) {
      return new Promise((resolve) => {
        const finish = () => {
          timers.cancel(`outcome:${id}`);
          unsubscribe();
          resolve();
        };
        const look = () => {
          const item = state().outbox.find((queued) => queued.id === id);
          const isHeldUp = (entry) => entry.failures || !tests.isLive(entry);
          const needs = state().outbox.filter((queued) => item?.needs.includes(queued.id));
          if (!item || [item, ...needs].some(isHeldUp)) finish();
        };
        const unsubscribe = store.subscribe(look);
        timers.after(`outcome:${id}`, ms, finish);
        look();
        drain();
      });
    },
  };
}
