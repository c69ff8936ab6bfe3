import { oneAtATime } from '@prestart/domain';

const MOST_REMEMBERED = 200;

/**
 * What this device remembers of one member's alerts between launches: the stream's `position`, the ids lately shown,
 * and the receipts that the server has not yet taken. A device that remembers nothing starts at `firstPosition`.
 */
export async function openAlertMemory(keyValueStore, account, firstPosition) {
  const key = `alerts.${account}`;
  // A store that fails costs at worst an alert shown twice, so it must never keep one from showing.
  const stored = await keyValueStore.getItem(key).catch(() => null);
  let state = stored ? JSON.parse(stored) : { position: firstPosition, shown: [], owed: [] };
  let erased = false;

  const write = () => (erased ? keyValueStore.removeItem(key) : keyValueStore.setItem(key, JSON.stringify(state)));
  const save = oneAtATime(() => write().catch(() => {}));
  function change(changes) {
    state = { ...state, ...changes };
    return save();
  }
  const adding = (ids, id) => [...ids.filter((other) => other !== id), id].slice(-MOST_REMEMBERED);

  if (!stored) save();
  return {
    position: () => state.position,
    moveTo: (position) => position === state.position || change({ position }),
    wasShown: (id) => state.shown.includes(id),
    noteShown: (id) => change({ shown: adding(state.shown, id) }),
    owed: () => state.owed,
    owe: (id) => change({ owed: adding(state.owed, id) }),
    settle: (id) => change({ owed: state.owed.filter((other) => other !== id) }),
    erase() {
      erased = true;
      return save();
    },
  };
}
