import { createHash, randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { toIso } from '#domain';

import { newPhone } from './fleet.js';
import { photoForm } from './photos.js';

/** Gives a fleet some of every kind of record, ending with a shift under way and a Critical fault unacknowledged. */
export async function fillCompany({ server, owner, sam, kim, van, submit, endShift, resolve }) {
  await owner.post('/invites', { phone: newPhone(), role: 'admin' });
  await owner.patch('/me', { push_token: 'phone', push_platform: 'ios' });
  const faults = { Mirrors: { severity: 'major', description: 'Зеркало cracked 🚚', photo_count: 2 } };
  const { shift, defects } = await submit(sam, { faults });
  for (const background of ['red', 'blue']) {
    const image = sharp({ create: { width: 48, height: 32, channels: 3, background } });
    await sam.post(`/defects/${defects[0].id}/photos`, photoForm(await image.jpeg().toBuffer()));
  }
  const point = { client_id: randomUUID(), lat: -33.87, lng: 151.21, accuracy_m: 8 };
  await sam.post(`/shifts/${shift.id}/points`, { points: [{ ...point, recorded_at: toIso(server.clock.now()) }] });
  await endShift(sam, shift);
  await submit(kim, { faults: { Mirrors: { severity: 'major', repeat_of: defects[0].id } }, shift: null });
  await resolve(defects[0]);
  await owner.post('/alerts/read', { all: true });
  await submit(kim, { vehicle: van });
  await submit(sam, { faults: { Brakes: 'critical' } });
}

/** All that an admin can read of a small company, by path, with each photo as its hash. */
export async function readCompany(admin) {
  const answers = {};
  async function read(path) {
    const body = await admin.get(path);
    return (answers[path] = Buffer.isBuffer(body) ? createHash('sha256').update(body).digest('hex') : body);
  }
  for (const path of ['/members', '/invites', '/vehicles', '/templates', '/alerts']) await read(path);
  for (const list of ['/prestarts', '/shifts', '/defects']) {
    for (const { id } of (await read(list)).items) {
      const record = await read(`${list}/${id}`);
      if (list === '/shifts') await read(`${list}/${id}/points`);
      for (const photo of record.photo_paths ?? []) await read(photo);
    }
  }
  return answers;
}
