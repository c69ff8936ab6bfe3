import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { test } from 'node:test';

import { assertRefused } from './support/client.js';
import { ITEMS, alertKinds, makeFleet, newPhone, startFleet } from './support/fleet.js';
import { photoForm, smallJpeg } from './support/photos.js';

const TABLES = [
  'prestarts',
  'checklist_answers',
  'defects',
  'shifts',
  'attachments',
  'location_points',
  'alerts',
  'vehicles',
  'invites',
];

const countRows = ({ db }) =>
  Promise.all(
    [...TABLES, 'template_items'].map(async (table) => (await db.selectFrom(table).selectAll().execute()).length),
  );

/** Every kind of write, as `[who, path, body]` after whatever it needs has been set up. */
const WRITES = {
  'a pre-start': ({ sam, check }) => [sam, '/prestarts', check({ faults: { Mirrors: 'major' } })],
  'a refused start': async ({ sam, kim, check, submit }) => (await submit(kim)) && [sam, '/prestarts', check()],
  async 'a later start'({ sam, submit, clock }) {
    const { prestart } = await submit(sam, { shift: null });
    return [sam, '/shifts', { client_id: randomUUID(), prestart_id: prestart.id, start_at: clock.iso() }];
  },
  'an end': async ({ sam, submit, ending }) => [sam, `/shifts/${(await submit(sam)).shift.id}/end`, ending()],
  async "an admin's end"({ owner, sam, submit }) {
    return [owner, `/shifts/${(await submit(sam)).shift.id}/end`, { client_id: randomUUID(), reason: 'Forgot' }];
  },
  async 'a fault on shift'({ sam, submit }) {
    const { shift } = await submit(sam);
    return [sam, '/defects', { client_id: randomUUID(), shift_id: shift.id, description: 'Smoke', severity: 'major' }];
  },
  async 'a photo'({ sam, submit }) {
    const { defects } = await submit(sam, { faults: { Tyres: 'minor' } });
    return [sam, `/defects/${defects[0].id}/photos`, photoForm()];
  },
  'a vehicle': ({ owner }) => [owner, '/vehicles', { client_id: randomUUID(), registration: 'NEW1' }],
  'a checklist': ({ owner }) => [owner, '/templates', { client_id: randomUUID(), name: 'New', items: ITEMS }],
  'an invite': ({ owner }) => [owner, '/invites', { client_id: randomUUID(), phone: newPhone(), role: 'driver' }],
};

for (const [name, prepare] of Object.entries(WRITES)) {
  test(`${name} sent five times at once, and again after a restart, is stored as if sent once`, async (t) => {
    const [single, fleet] = await Promise.all([startFleet(t), startFleet(t, { onDisk: true })]);
    const [sender, ...request] = await prepare(single);
    const { status } = await sender.try.post(...request);

    const [who, path, body] = await prepare(fleet);
    const answers = await Promise.all(Array.from({ length: 5 }, () => who.try.post(path, body)));
    await fleet.server.restart();
    answers.push(await who.try.post(path, body));
    assert.deepEqual(answers.map((answer) => answer.status).sort(), [200, 200, 200, 200, 200, status]);
    for (const answer of answers) assert.deepEqual(answer.body, answers[0].body);
    assert.deepEqual(await countRows(fleet.server), await countRows(single.server));
  });
}

test('a repeat changes nothing even if its body differs, and shows the shift as it is now', async (t) => {
  const { owner, sam, van, check, endShift } = await startFleet(t);
  const body = check();
  const { shift } = await sam.post('/prestarts', body);
  await endShift(sam, shift);
  const { client_id } = body;
  for (const other of [
    check({ client_id, vehicle: van, faults: { Brakes: 'critical' } }),
    check({ client_id, answers: [] }),
  ]) {
    const { status, body: repeat } = await sam.try.post('/prestarts', other);
    assert.deepEqual([status, repeat.prestart.status, repeat.shift.status], [200, 'passed', 'ended']);
  }
  assert.equal((await endShift(sam, shift, { end_odometer: 5 })).end_odometer, 1200);
  assert.deepEqual(await alertKinds(owner), ['shift_start', 'shift_end']);
});

test("someone else's client_id is a conflict that reveals and stores nothing", async (t) => {
  const fleet = await startFleet(t);
  const other = await makeFleet(fleet.server);
  const { prestart, defects, shift } = await fleet.submit(fleet.sam, { faults: { Mirrors: 'minor' } });
  const before = await countRows(fleet.server);
  for (const { kim, van, check } of [fleet, other]) {
    for (const stolen of [
      { client_id: prestart.id },
      { faults: { Tyres: { severity: 'minor', client_id: defects[0].id } } },
      { shift: { client_id: shift.id } },
    ]) {
      const answer = await kim.try.post('/prestarts', check({ vehicle: van, ...stolen }));
      assertRefused(answer, 409, 'client_id_taken');
      assert.doesNotMatch(JSON.stringify(answer.body), /Sam|ABC123/);
    }
  }
  assertRefused(
    await other.owner.try.post('/vehicles', { client_id: fleet.van.id, registration: 'X' }),
    409,
    'client_id_taken',
  );
  assert.deepEqual(await countRows(fleet.server), before);
});

test('a photo cut off halfway is not stored, and its retry is stored once', async (t) => {
  const { server, sam, submit } = await startFleet(t);
  const path = `/defects/${(await submit(sam, { faults: { Tyres: 'minor' } })).defects[0].id}/photos`;
  const form = photoForm(smallJpeg);
  const encoded = new Response(form);
  const bytes = Buffer.from(await encoded.arrayBuffer());
  const headers = {
    ...Object.fromEntries(encoded.headers),
    authorization: `Bearer ${sam.token}`,
    'content-length': bytes.length,
  };
  const upload = request(server.url + path, { method: 'POST', headers }).on('error', () => {});
  await new Promise((resolve) => upload.write(bytes.subarray(0, -100), resolve));
  await sam.get('/me');
  upload.destroy();

  const { status, body } = await sam.try.post(path, form);
  assert.deepEqual([status, body.photo_paths.length], [201, 1]);
});
