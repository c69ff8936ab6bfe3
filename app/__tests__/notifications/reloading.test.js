import { SECOND } from '@prestart/domain';
import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';

import { createAlertReloads } from '../../services/notifications/alertReloads';
import { createReadCache } from '../../services/reads/readCache';

const NO_STORE = { getItem: async () => null, setItem: async () => {} };
const STATE = {
  session: { current: 'sam' },
  localRecords: { prestarts: {}, defects: {}, shifts: { mine: { id: 'mine', account: 'sam', end_at: null } } },
  outbox: [],
  live: { starting: {} },
};
let inFront, loads, reloads, reads;

/** Counts the requests that follow from some alerts, by resource. */
async function loadsAfter(arrive) {
  loads = {};
  await arrive();
  await jest.advanceTimersByTimeAsync(20 * SECOND);
  return loads;
}

beforeEach(async () => {
  jest.useFakeTimers();
  [inFront, loads, reads] = [true, {}, createReadCache(NO_STORE, 'sam')];
  const counting = (name) => async () => (loads[name] = (loads[name] ?? 0) + 1);
  for (const name of ['alerts', 'dashboard', 'vehicles', 'templates', 'timezones', 'points']) {
    new QueryObserver(reads.client, { queryKey: [name], queryFn: counting(name) }).subscribe(() => {});
  }
  const pages = { queryKey: ['shifts'], queryFn: counting('pages'), initialPageParam: 0, getNextPageParam: () => 1 };
  const list = new InfiniteQueryObserver(reads.client, pages);
  list.subscribe(() => {});
  await list.refetch();
  await list.fetchNextPage();
  const runtime = { reload: reads.reload, session: { refresh: counting('me') }, store: { getState: () => STATE } };
  reloads = createAlertReloads(runtime, () => inFront);
});

afterEach(() => {
  reloads.stop();
  reads.close();
  jest.useRealTimers();
});

test('a fault reloads what it can have changed, and nothing else', async () => {
  expect(await loadsAfter(() => reloads.alert({ kind: 'fault' }))).toEqual({
    alerts: 1,
    dashboard: 1,
    vehicles: 1,
    pages: 2,
  });
});

test('through a change of shifts the counts keep up, while the fleet and long lists load seldom', async () => {
  const counts = await loadsAfter(async () => {
    for (let driver = 0; driver < 9; driver += 1) {
      reloads.alert({ kind: 'shift_start', shift_id: 'theirs' });
      await jest.advanceTimersByTimeAsync(SECOND + 1);
    }
  });
  expect(counts).toEqual({ alerts: 9, dashboard: 9, vehicles: 2, pages: 4, points: 2 });
});

test('a route that arrives with no alert reaches an open record', async () => {
  expect((await loadsAfter(reloads.changed)).points).toBe(1);
});

test("behind other apps only the bell, a vehicle's fitness and one's own shift are kept up", async () => {
  inFront = false;
  expect(await loadsAfter(() => reloads.alert({ kind: 'shift_end', shift_id: 'theirs' }))).toEqual({ alerts: 1 });
  expect(await loadsAfter(() => reloads.alert({ kind: 'shift_closed', shift_id: 'mine' }))).toEqual({
    alerts: 1,
    me: 1,
  });
  expect(await loadsAfter(() => reloads.alert({ kind: 'vehicle_unfit' }))).toEqual({ alerts: 1, vehicles: 1 });
  expect(await loadsAfter(reloads.changed)).toEqual({});
});

test('a read that is off screen is not loaded, but is stale when next opened', async () => {
  const queryKey = ['defects', 'one', 'mirror'];
  await reads.client.fetchQuery({ queryKey, queryFn: async () => (loads.defect = 1) });
  expect((await loadsAfter(() => reloads.alert({ kind: 'fault' }))).defect).toBeUndefined();
  expect(reads.client.getQueryState(queryKey).isInvalidated).toBe(true);
});
