import { selectAccount } from '../redux/sessionSlice';
import { openStore } from '../redux/store';
import { createChecklist } from './checklist/checklist';
import { createFaultForms } from './checklist/faultForms';
import { createOutbox } from './outbox/outbox';
import { createSentLog } from './outbox/sentLog';
import { createPhotos } from './photos/photos';
import { createMemberReads } from './reads/memberReads';
import { createClients } from './session/clients';
import { createClock } from './session/clock';
import { createProfileRefresh } from './session/profile';
import { createSession } from './session/session';
import { createSignOutCleanup } from './session/signOutCleanup';
import { createTokenVault } from './session/tokenVault';
import { createShifts } from './shifts/shifts';
import { createConnection } from './sync/connection';
import { createDailyPrune } from './sync/pruning';
import { createRecovery } from './sync/recovery';
import { createScheduler } from './sync/scheduler';
import { createTimers } from './sync/timers';

/**
 * Opens the phone's store and starts everything that works without a screen. Rejects, with nothing changed, if the
 * store can't be read.
 * @param {ReturnType<import('./device/thisPhone').thisPhone>} device
 */
export async function startRuntime(device) {
  const { keyValueStore, secrets, photoFiles, pendingPhotos, pointStore, newId, defaultServer, deviceNow, report } =
    device;
  const { store, screenStore, save, close } = await openStore(keyValueStore, report);
  const timers = createTimers(device);
  const { isStopped } = timers;

  // Each service is built from those above it. The arrows reach services further down, and are only called later.
  // A saved Critical fault is filed before its driver loses the screen, so that it can't sit in a hidden draft.
  const beforeLeaving = () => checklist.reportNow();
  const enterCompany = (memberId) => session.enterCompany(memberId);
  const onMemberChange = () => scheduler.onMemberChange();
  const onReachable = () => scheduler.onReachable();
  const onIdle = (outcome) => scheduler.onQueueIdle(outcome);
  const onRefused = () => recovery.checkAll();

  const tokens = createTokenVault(secrets);
  const clock = createClock({ store, deviceNow, steadyNow: device.steadyNow });
  const sentLog = createSentLog({ keyValueStore, clock });
  const { reads, closeReads } = createMemberReads({ store, keyValueStore, report, onMemberChange });
  const connection = createConnection({ store, clock, timers, defaultServer, onReachable });
  const clients = createClients({ store, clock, connection, tokens, beforeLeaving });
  const refreshProfile = createProfileRefresh({ store, clock, clients, enterCompany });
  const finishSignOuts = createSignOutCleanup({ store, clients, tokens, connection, pointStore, sentLog });
  const session = createSession({
    store,
    save,
    clients,
    tokens,
    pointStore,
    sentLog,
    defaultServer,
    refreshProfile,
    beforeLeaving,
  });
  const photos = createPhotos({ store, save, clients, tokens, photoFiles, sentLog });
  const outbox = createOutbox({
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
  });
  const recovery = createRecovery({ store, save, clients, outbox, sentLog, photoFiles, report });
  const shifts = createShifts({ store, save, clock, outbox, reads, newId });
  const faults = createFaultForms({ store, save, clock, outbox, photos, newId, pendingPhotos, report });
  const checklist = createChecklist({ store, save, clock, outbox, shifts, faults, newId });
  const pruneDaily = createDailyPrune({ store, clock, timers, photos, sentLog, reads, report });
  const scheduler = createScheduler({
    store,
    save,
    clock,
    timers,
    clients,
    connection,
    reads,
    outbox,
    recovery,
    shifts,
    checklist,
    faults,
    refreshProfile,
    finishSignOuts,
    pruneDaily,
    pointStore,
    onNetworkChange: device.onNetworkChange,
    onForegroundChange: device.onForegroundChange,
    isStopped,
  });
  scheduler.start();

  return {
    store,
    /** What screens draw from. It shows a record only once that is saved. */
    screenStore,
    save,
    clock,
    connection,
    session,
    checklist,
    faults,
    shifts,
    outbox,
    photos,
    /** Reloads the profile, the fleet and every read on screen. It never rejects. */
    refresh: scheduler.refresh,
    /** Reloads only the reads that pass a test, such as readCache's `ofResources`. */
    reload: (test) => reads().reload(test),
    /** Resolves once all that can be sent now has been. */
    sendNow: scheduler.sendNow,
    /** The signed-in member's token, for the alert stream, which can't go through axios. */
    token: () => tokens.read(selectAccount(store.getState())),
    /** Bound to the member who is signed in at this moment. */
    get api() {
      const account = selectAccount(store.getState());
      return account ? clients.forAccount(account) : clients.forToken(session.server());
    },
    /** That member's own reads. */
    get queryClient() {
      return reads().client;
    },
    stop() {
      close();
      timers.stop();
      scheduler.stop();
      closeReads();
    },
  };
}
