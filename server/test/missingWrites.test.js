import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { LIMITS } from '#domain';

import { makeFleet, startFleet } from './support/fleet.js';
import { photoForm } from './support/photos.js';

const own = (id) => ({ client_id: id, record_id: id });

test("the server names the writes that the caller's company lacks", async (t) => {
  const { server, sam, kim, submit, endShift } = await startFleet(t);
  const { prestart, shift, defects } = await submit(sam, { faults: { Tyres: 'major' } });
  const [faultPhoto, answerPhoto, endId] = [photoForm(), photoForm(), randomUUID()];
  await sam.post(`/defects/${defects[0].id}/photos`, faultPhoto);
  await sam.post(`/prestarts/${prestart.id}/answers/${defects[0].item_id}/photos`, answerPhoto);
  await endShift(sam, shift, { client_id: endId });
  const stored = [
    ...[prestart.id.toUpperCase(), shift.id, defects[0].id].map(own),
    { client_id: faultPhoto.get('client_id'), record_id: defects[0].id },
    { client_id: answerPhoto.get('client_id'), record_id: prestart.id },
    { client_id: endId, record_id: shift.id },
  ];
  const lost = [
    // A trailer is attached under the id of its pre-start.
    { client_id: prestart.id, record_id: shift.id },
    own(randomUUID()),
    ...stored.slice(3).map((write) => ({ ...write, client_id: randomUUID() })),
  ];
  const missingFor = async (person, writes) => (await person.post('/writes/missing', { writes })).missing;

  assert.deepEqual(await missingFor(kim, [...stored, ...lost]), lost);
  assert.deepEqual(await missingFor((await makeFleet(server)).owner, stored), stored);
  assert.deepEqual(await missingFor(sam, []), []);

  const most = Array.from({ length: LIMITS.writesPerCheck }, () => own(randomUUID()));
  assert.deepEqual(await missingFor(sam, most), most);
  assert.equal((await sam.try.post('/writes/missing', { writes: [...most, most[0]] })).status, 400);
});
