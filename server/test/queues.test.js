import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { fairQueue } from '../src/core/queues.js';
import { startFleet } from './support/fleet.js';
import { photoForm, smallJpeg } from './support/photos.js';

test('heavy work runs one piece at a time, and a company’s backlog delays another by one piece', async () => {
  const [inTurn, events] = [fairQueue(), []];
  const piece = (company, name) =>
    inTurn(company, async () => {
      events.push(`${name} starts`);
      await nextTurn();
      events.push(`${name} ends`);
      if (name === 'a1') throw new Error('Not a JPEG');
    });
  await Promise.allSettled([piece('a', 'a1'), piece('a', 'a2'), piece('a', 'a3'), piece('b', 'b1')]);
  assert.deepEqual(
    events,
    ['a1', 'b1', 'a2', 'a3'].flatMap((name) => [`${name} starts`, `${name} ends`]),
  );
});

test('a piece that stalls holds up only its own company', async () => {
  const [inTurn, done] = [fairQueue({ slowMs: 1 }), []];
  let resume;
  const piece = (company, name) => inTurn(company, async () => done.push(name));
  const stalled = inTurn('a', () => new Promise((resolve) => (resume = resolve)));
  const behind = piece('a', 'a2');
  await piece('b', 'b1');
  assert.deepEqual(done, ['b1']);
  resume('a1');
  await behind;
  assert.deepEqual([await stalled, done], ['a1', ['b1', 'a2']]);
});

test('photos that arrive together all wait their turn, and are stored', async (t) => {
  const { owner, sam, submit } = await startFleet(t);
  const { defects } = await submit(sam, { faults: { Mirrors: 'minor', Tyres: 'minor', Brakes: 'minor' } });
  const uploads = defects.flatMap(({ id }) => [1, 2, 3, 4].map(() => sam.post(`/defects/${id}/photos`, photoForm())));
  await Promise.all(uploads);
  const counts = (await owner.get('/defects')).items.map(({ photo_paths }) => photo_paths.length);
  assert.deepEqual(counts, [4, 4, 4]);
});

test('large uploads that are abandoned, part-way or before their turn, give up their places', async (t) => {
  const { server, sam, submit } = await startFleet(t);
  const path = `/defects/${(await submit(sam, { faults: { Mirrors: 'minor' } })).defects[0].id}/photos`;
  const headers = {
    authorization: `Bearer ${sam.token}`,
    'content-type': 'multipart/form-data; boundary=edge',
    'content-length': 5e6,
  };
  const uploads = [];
  while (uploads.length < 4) {
    const upload = request(server.url + path, { method: 'POST', headers, agent: false }).on('error', () => {});
    upload.write('--edge\r\ncontent-disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nThe start');
    const [received] = await once(server.app.server, 'request');
    uploads.unshift({ upload, received });
  }
  await sam.post(path, photoForm());
  for (const { upload, received } of uploads) {
    upload.destroy();
    await new Promise((resolve) => received.once('close', resolve));
  }
  const { photo_paths } = await sam.post(path, photoForm(Buffer.concat([smallJpeg, Buffer.alloc(3e6)])));
  assert.equal(photo_paths.length, 2);
});
