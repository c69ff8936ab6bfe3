import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readsInTurns } from '../src/http/readTurns.js';

test('another company’s reads wait for only one of several slow ones, and a write for none', async (t) => {
  let now = performance.now();
  t.mock.method(performance, 'now', () => now);
  const [hook, started] = [readsInTurns(), []];
  const send = (id, method, takesMs) =>
    new Promise((resolve) =>
      hook({ method, caller: { company: { id } } }, null, () => {
        now += takesMs;
        resolve(started.push(`${id} ${method}`));
      }),
    );
  const slow = ['GET', 'HEAD', 'GET'].map((method) => send('a', method, 100));
  await Promise.all([...slow, ...['GET', 'GET', 'POST'].map((method) => send('b', method, 1))]);
  assert.deepEqual(started, ['b POST', 'a GET', 'b GET', 'b GET', 'a HEAD', 'a GET']);
});
