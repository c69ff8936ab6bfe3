import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { assertRefused } from './support/client.js';
import { openStream } from './support/eventStream.js';
import { makeFleet } from './support/fleet.js';
import { ROUTES, callersOf, makeScene, requestFor } from './support/routeTable.js';
import { startServer } from './support/server.js';
import { webFolder } from './support/webFolder.js';

const server = await startServer({ env: { WEB_DIR: await webFolder() } });
after(() => server.close());

async function send(caller, { method, path, body }) {
  if (path !== '/alerts/stream') return caller.try[method](path, body);
  const stream = await openStream(server.url, caller.token);
  stream.close();
  return { status: stream.response.statusCode, body: '' };
}

test('the table has every route that the server has, and no other', () => {
  const served = server.app.routeTable.filter(({ method }) => method !== 'HEAD');
  assert.deepEqual(served.map(({ method, url }) => `${method} ${url}`).sort(), Object.keys(ROUTES).sort());
});

for (const route of Object.keys(ROUTES)) {
  test(`${route} gives each caller what is theirs`, async () => {
    const scene = await makeScene(server);
    const callers = await callersOf(scene, (await makeFleet(server)).owner);
    const { expected } = requestFor(route, scene);
    const secrets = [scene.company.id, scene.truck.id, scene.sam.phone, scene.prestart.id, 'Mirrors damaged'];

    // Those who must be refused go first, while the records are still there to be reached.
    for (const [name, status] of Object.entries(expected).sort((a, b) => b[1] - a[1])) {
      const answer = await send(callers[name], requestFor(route, scene));
      assert.equal(answer.status, status, `as ${name}: ${JSON.stringify(answer.error)}`);
      const text = Buffer.isBuffer(answer.body) ? answer.body.toString() : JSON.stringify(answer.body);
      if (status >= 400 || name === 'outsider') assert.ok(!secrets.some((secret) => text.includes(secret)), name);
      if (name === 'colleague') assert.ok(!text.includes(scene.sam.member.id), name);
    }
  });
}

test("another company's ids in a body or a filter reach nothing of it", async () => {
  const [theirs, ours] = [await makeScene(server), await makeFleet(server)];
  const { owner, sam, check, submit } = ours;
  await theirs.resolve(theirs.defect);
  const view = async () => [
    await theirs.owner.get('/vehicles'),
    await theirs.owner.get(`/defects/${theirs.defect.id}`),
  ];
  const before = await view();

  assertRefused(await sam.try.post('/prestarts', check({ vehicle: theirs.truck })), 404, 'not_found');
  assertRefused(await sam.try.post('/prestarts', check({ template: theirs.template })), 404, 'not_found');
  assertRefused(await sam.try.post('/prestarts', check({ answers: theirs.check().answers })), 400, 'invalid');
  const { prestart, defects } = await submit(sam, {
    faults: { Mirrors: { severity: 'critical', repeat_of: theirs.defect.id, created_at: theirs.shift.start_at } },
    repairs_seen: [theirs.defect.id],
    company_id: theirs.company.id,
    driver_id: theirs.sam.member.id,
  });
  assert.deepEqual(
    [prestart.company_id, prestart.driver_id, defects[0].repeat_of],
    [ours.company.id, sam.member.id, null],
  );
  assert.deepEqual((await sam.get(`/prestarts/${prestart.id}`)).repairs_seen, []);

  for (const list of ['prestarts', 'shifts', 'defects']) {
    for (const filter of [`driver_id=${theirs.sam.member.id}`, `vehicle_id=${theirs.truck.id}`]) {
      assert.deepEqual((await owner.get(`/${list}?${filter}`)).items, []);
      assert.deepEqual((await theirs.kim.get(`/${list}?${filter}`)).items, []);
    }
  }
  assert.deepEqual(await view(), before);
});

test('a member cannot change their own role or company through their profile', async () => {
  const { sam, company } = await makeFleet(server);
  const member = await sam.patch('/me', { role: 'owner', active: false, company_id: 'x', phone: '+61400000000' });
  assert.deepEqual(
    [member.role, member.active, member.company_id, member.phone],
    ['driver', true, company.id, sam.phone],
  );
});
