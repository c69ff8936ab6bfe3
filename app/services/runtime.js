import { selectAccount } from '../redux/sessionSlice';
import { openStore } from '../redux/store';
import { createChecklist } from './checklist/checklist';
import { createFaultForms } from './checklist/faultForms';
import { createOutbox } from './outbox/outbox';
import { createPhotos } from './photos/photos';
import { createClients } from './session/clients';
import { createClock } from './session/clock';
import { createProfileRefresh } from './session/profile';
import { createSession } from './session/session';
import { createSignOutCleanup } from './session/signOutCleanup';
import { createTokenVault } from './session/tokenVault';
import { createShifts } from './shifts/shifts';
import { createConnection } from './sync/connection';
import { createScheduler } from './sync/scheduler';
import { createTimers } from './sync/timers';

/**
 * Opens the phone's store and starts everything that works without a screen. Rejects, with nothing changed, if the
 * store can't be read.
 * @param {ReturnType<import('./device/thisPhone').thisPhone>} device
 */
export async function startRuntime(device) {
  const { store, screenStore, save, close } = await openStore(device.keyValueStore, device.report);
  let stopped = false;

  // Each part is built from those above it. The arrows reach parts further down, and are only called later.
  const parts = { ...device, store, save, isStopped: () => stopped };
  // A saved Critical fault is filed before its driver loses the screen, so that it can't sit in a hidden draft.
  parts.beforeLeaving = () => parts.checklist.reportNow();
  parts.timers = createTimers(device);
  parts.tokens = createTokenVault(device.secrets);
  parts.clock = createClock(parts);
  parts.connection = createConnection({ ...parts, onReachable: () => scheduler.onReachable() });
  parts.clients = createClients(parts);
  parts.refreshProfile = createProfileRefresh({ ...parts, enterCompany: (id) => parts.session.enterCompany(id) });
  parts.finishSignOuts = createSignOutCleanup(parts);
  parts.session = createSession(parts);
  parts.photos = createPhotos(parts);
  parts.outbox = createOutbox({ ...parts, onIdle: (news) => scheduler.onQueueIdle(news) });
  parts.shifts = createShifts({ ...parts, reads: () => scheduler.reads() });
  parts.faults = createFaultForms(parts);
  parts.checklist = createChecklist(parts);
  const scheduler = createScheduler(parts);
  scheduler.start();

  const { session, checklist, faults, shifts, outbox, photos, clock, connection, tokens, clients } = parts;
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
    reload: (test) => scheduler.reads().reload(test),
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
      return scheduler.reads().client;
    },
    stop() {
      stopped = true;
      close();
      parts.timers.stop();
      scheduler.stop();
    },
  };
}
