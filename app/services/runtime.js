import { openStore } from '../redux/store';
import { selectAccount } from '../redux/sessionSlice';
import { createChecklist } from './offline/checklist';
import { createConnection } from './offline/connection';
import { createFaultForms } from './offline/faultForms';
import { createOutbox } from './offline/outbox';
import { createPhotos } from './offline/photos';
import { createShifts } from './offline/shifts';
import { createTimers } from './offline/timers';
import { createUpkeep } from './offline/upkeep';
import { createClients } from './session/clients';
import { createClock } from './session/clock';
import { createDepartures } from './session/departures';
import { createProfileRefresh } from './session/profile';
import { createSession } from './session/session';
import { createTokenVault } from './session/tokenVault';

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
  parts.connection = createConnection({ ...parts, onReachable: () => upkeep.onReachable() });
  parts.clients = createClients(parts);
  parts.refreshProfile = createProfileRefresh({ ...parts, enterCompany: (id) => parts.session.enterCompany(id) });
  parts.seeOffLeavers = createDepartures(parts);
  parts.session = createSession(parts);
  parts.photos = createPhotos(parts);
  parts.outbox = createOutbox({ ...parts, onIdle: (news) => upkeep.onQueueIdle(news) });
  parts.shifts = createShifts({ ...parts, reads: () => upkeep.reads() });
  parts.faults = createFaultForms(parts);
  parts.checklist = createChecklist(parts);
  const upkeep = createUpkeep(parts);
  upkeep.start();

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
    refresh: upkeep.refresh,
    /** Reloads only the reads that pass a test, such as readCache's `among`. */
    reload: (test) => upkeep.reads().reload(test),
    /** Resolves once all that can be sent now has been. */
    sendNow: upkeep.sendNow,
    /** The signed-in member's token, for the alert stream, which can't go through axios. */
    token: () => tokens.read(selectAccount(store.getState())),
    /** Bound to the member who is signed in at this moment. */
    get api() {
      const account = selectAccount(store.getState());
      return account ? clients.forAccount(account) : clients.forToken(session.server());
    },
    /** That member's own reads. */
    get queryClient() {
      return upkeep.reads().client;
    },
    stop() {
      stopped = true;
      close();
      parts.timers.stop();
      upkeep.stop();
    },
  };
}
