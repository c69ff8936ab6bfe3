import { sqliteDisk } from 'expo-sqlite';

import { pointStore } from '../../services/location/pointStore';

const apiPoint = (shift, second) => ({
  client_id: `${shift}-${second}`,
  lat: -27.47,
  lng: 153.02,
  accuracy_m: second % 2 ? null : 7.5,
  recorded_at: new Date(Date.UTC(2026, 2, 4, 6, 0, second)).toISOString(),
});

const add = (account, shift, seconds) =>
  pointStore.add(seconds.map((second) => ({ ...apiPoint(shift, second), account, shift_id: shift })));

test('gives unsent points in time order, in the shape that the API takes, each once', async () => {
  await add('sam', 'a', [3, 1, 2]);
  await add('sam', 'a', [2]);
  await add('kim', 'b', [9]);

  expect(await pointStore.pending()).toEqual([
    { account: 'sam', shift_id: 'a', count: 3 },
    { account: 'kim', shift_id: 'b', count: 1 },
  ]);
  expect(await pointStore.oldest('a', 2)).toEqual([apiPoint('a', 1), apiPoint('a', 2)]);
  expect(await pointStore.newest('a')).toEqual(apiPoint('a', 3));
});

test('a sent point leaves the queue but stays on the track', async () => {
  await add('sam', 'a', [1, 2, 3]);
  await pointStore.markSent(['a-1', 'a-2', 'a-3']);

  expect(await pointStore.pending()).toEqual([]);
  expect(await pointStore.newest('a')).toBeNull();
  expect(await pointStore.recent('a', 2)).toEqual([apiPoint('a', 2), apiPoint('a', 3)]);
});

test('pruning spares unsent points and the active shift', async () => {
  await add('sam', 'old', [1, 2]);
  await add('sam', 'now', [3]);
  await pointStore.markSent(['old-1', 'now-3']);

  await pointStore.prune('now');
  expect(await pointStore.recent('old', 9)).toEqual([apiPoint('old', 2)]);
  expect(await pointStore.recent('now', 9)).toHaveLength(1);

  await pointStore.prune(null);
  expect(await pointStore.recent('now', 9)).toEqual([]);
});

test('forgetting an account leaves the others', async () => {
  await add('sam', 'a', [1]);
  await add('kim', 'b', [1]);
  await pointStore.forgetAccount('sam');
  expect(await pointStore.pending()).toEqual([{ account: 'kim', shift_id: 'b', count: 1 }]);
});

test('listeners hear of saved points only, until they unsubscribe', async () => {
  const listener = jest.fn();
  const unsubscribe = pointStore.subscribe(listener);
  await add('sam', 'a', []);
  sqliteDisk().failure = new Error('database or disk is full');
  await expect(add('sam', 'a', [1])).rejects.toThrow('full');
  expect(listener).not.toHaveBeenCalled();

  sqliteDisk().failure = null;
  await add('sam', 'a', [1]);
  unsubscribe();
  await add('sam', 'a', [2]);
  expect(listener).toHaveBeenCalledTimes(1);
});
