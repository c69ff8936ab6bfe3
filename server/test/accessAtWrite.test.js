import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, test } from 'node:test';

import { makeFleet } from './support/fleet.js';
import { ROUTES, makeScene, requestFor } from './support/routeTable.js';
import { startServer } from './support/server.js';

const server = await startServer();
after(() => server.close());

/** Runs `meanwhile` between the next request's admission and its transaction. */
function beforeNextWrite(t, meanwhile) {
  const { mock } = t.mock.method(server.db, 'transact', async (...work) => {
    mock.restore();
    await meanwhile();
    return server.db.transact(...work);
  });
}

// Uploads are dated against the end of access instead, and the rest touch nothing of the company's.
const EXEMPT = [
  ...['POST /prestarts', 'POST /auth/otp/send', 'POST /auth/otp/verify', 'POST /auth/sign-out', 'DELETE /me/device'],
  ...['POST /me/phone/code', 'POST /alerts/read', 'POST /alerts/:id/receipt', 'POST /writes/missing'],
  'POST /imports/checklist',
];

for (const route of Object.keys(ROUTES).filter((each) => !each.startsWith('GET') && !EXEMPT.includes(each))) {
  const ownerGets = ROUTES[route][0].split(' ')[5];
  if (ownerGets >= '400' && route !== 'DELETE /me') continue;

  test(`${route} is refused if its caller is deactivated before the write`, async (t) => {
    const scene = await makeScene(server);
    const { owner, admin } = scene;
    await owner.patch(`/members/${admin.member.id}`, { role: 'owner' });
    const { method, path, body } = requestFor(route, scene);
    beforeNextWrite(t, async () => {
      await admin.patch(`/members/${owner.member.id}`, { active: false });
      server.clock.advance(1000);
    });
    const { status, error } = await owner.try[method](path, body);
    assert.deepEqual([status, error?.code], [403, 'deactivated']);
  });
}

const LOSSES = {
  deactivated: [403, (owner, id) => owner.patch(`/members/${id}`, { active: false })],
  demoted: [403, (owner, id) => owner.patch(`/members/${id}`, { role: 'driver' })],
  'signed out': [401, (owner, id) => owner.post(`/members/${id}/sign-out`)],
};

for (const [loss, [status, lose]] of Object.entries(LOSSES)) {
  test(`an admin who is ${loss} while their request is still arriving resolves nothing`, async () => {
    const { owner, sam, truck, join, submit, vehicleNow } = await makeFleet(server);
    const ada = await join('admin', 'Ada');
    const { defects } = await submit(sam, { faults: { Brakes: 'critical' } });
    const headers = { authorization: `Bearer ${ada.token}`, expect: '100-continue' };
    const slow = request(`${server.url}/defects/${defects[0].id}`, { method: 'PATCH', headers, agent: false });
    await once(slow, 'continue');
    await lose(owner, ada.member.id);

    const [response] = await once(
      slow.end(JSON.stringify({ status: 'resolved', resolution_note: 'Fine' })),
      'response',
    );
    assert.equal(response.resume().statusCode, status);
    assert.equal((await vehicleNow(truck)).condition, 'unfit');
  });
}
