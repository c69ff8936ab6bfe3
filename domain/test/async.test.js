import assert from 'node:assert/strict';
import { test } from 'node:test';

import { backoffMs, oneAtATime } from '../src/index.js';

test('calls during a run share one more run, even when that run fails', async () => {
  let runs = 0;
  const run = oneAtATime(async () => {
    runs += 1;
    if (runs === 1) throw new Error('The first run fails');
    return runs;
  });
  const outcomes = await Promise.allSettled([run(), run(), run()]);
  assert.deepEqual(
    outcomes.map(({ value }) => value),
    [undefined, 2, 2],
  );
});

test('a wait doubles up to its longest, and jitter only shortens it', (t) => {
  const waits = () => [0, 1, 2, 50].map((failures) => backoffMs(failures, { first: 100, longest: 300, jitter: 0.5 }));
  const random = t.mock.method(Math, 'random', () => 0);
  assert.deepEqual(waits(), [100, 200, 300, 300]);
  random.mock.mockImplementation(() => 1);
  assert.deepEqual(waits(), [50, 100, 150, 150]);
});
