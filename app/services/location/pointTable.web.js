import { openDB } from 'idb';

const UNSENT = 0;
const SENT = 1;

/** Requests are queued on the page's thread, so a long list goes in slices with the page free between them. */
const SLICE = 200;

let opening;

function database() {
  opening ??= openDB('prestart-tracking', 1, {
    upgrade(db) {
      const points = db.createObjectStore('points', { keyPath: 'client_id' });
      points.createIndex('queue', ['sent', 'shift_id', 'recorded_at']);
      points.createIndex('track', ['shift_id', 'recorded_at']);
      points.createIndex('account', 'account');
    },
  });
  return opening;
}

const index = async (name, mode) => (await database()).transaction('points', mode).store.index(name);

/** An array sorts after every other key. */
const startingWith = (...prefix) => IDBKeyRange.bound(prefix, [...prefix, []]);

const asApiPoint = ({ client_id, lat, lng, accuracy_m, recorded_at }) => ({
  client_id,
  lat,
  lng,
  accuracy_m,
  recorded_at,
});

async function writeEach(items, change) {
  for (let from = 0; from < items.length; from += SLICE) {
    const { store, done } = (await database()).transaction('points', 'readwrite');
    await Promise.all([...items.slice(from, from + SLICE).map((item) => change(store, item)), done]);
  }
}

async function lastOf(name, range, limit) {
  const points = [];
  let cursor = await (await index(name)).openCursor(range, 'prev');
  while (cursor && points.push(asApiPoint(cursor.value)) < limit) cursor = await cursor.continue();
  return points.reverse();
}

/** The first point of each shift that has any in this state. */
async function firstOfEachShift(state) {
  const firsts = [];
  let cursor = await (await index('queue')).openCursor(startingWith(state));
  while (cursor) {
    firsts.push(cursor.value);
    cursor = await cursor.continue([state, cursor.value.shift_id, []]);
  }
  return firsts;
}

async function remove(name, range) {
  const keys = await (await index(name)).getAllKeys(range);
  await writeEach(keys, (store, key) => store.delete(key));
}

/** Points in IndexedDB; pointStore describes each call. */
export const pointTable = {
  add: (points) =>
    writeEach(points, async (store, point) => {
      if (!(await store.getKey(point.client_id))) await store.put({ ...point, sent: UNSENT });
    }),

  async pending() {
    const countFrom = async ({ account, shift_id }) => ({
      account,
      shift_id,
      count: await (await index('queue')).count(startingWith(UNSENT, shift_id)),
    });
    return Promise.all((await firstOfEachShift(UNSENT)).map(countFrom));
  },

  newest: async (shiftId) => (await lastOf('queue', startingWith(UNSENT, shiftId), 1))[0] ?? null,

  oldest: async (shiftId, limit) =>
    (await (await index('queue')).getAll(startingWith(UNSENT, shiftId), limit)).map(asApiPoint),

  recent: (shiftId, limit) => lastOf('track', startingWith(shiftId), limit),

  markSent: (clientIds) =>
    writeEach(clientIds, async (store, clientId) => {
      const point = await store.get(clientId);
      if (point) await store.put({ ...point, sent: SENT });
    }),

  async prune(activeShiftId) {
    for (const { shift_id } of await firstOfEachShift(SENT)) {
      if (shift_id !== activeShiftId) await remove('queue', startingWith(SENT, shift_id));
    }
  },

  forgetAccount: (account) => remove('account', account),
};
