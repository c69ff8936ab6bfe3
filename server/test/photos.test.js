import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import sharp from 'sharp';

import { LIMITS } from '#domain';

import { assertRefused } from './support/client.js';
import { startFleet } from './support/fleet.js';
import { photoForm, picture, smallJpeg } from './support/photos.js';

async function startWithFault(t) {
  const { owner, sam, submit } = await startFleet(t);
  const path = `/defects/${(await submit(sam, { faults: { Tyres: 'major' } })).defects[0].id}`;
  return {
    owner,
    upload: (body, headers) => sam.try.post(`${path}/photos`, body, headers),
    photoPaths: async () => (await owner.get(path)).photo_paths,
  };
}

test('a photo is stored upright, at most 1600 px and without its metadata, with a thumbnail', async (t) => {
  const { owner, upload, photoPaths } = await startWithFault(t);
  const tagged = picture(3200, 2000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Copyright: 'Secret Street' } });
  await upload(photoForm(Buffer.concat([await tagged.jpeg().toBuffer(), Buffer.from('<script>Secret')])));
  await upload(photoForm(smallJpeg));
  const [large, small] = await photoPaths();

  const { body, headers } = await owner.try.get(large);
  assert.equal(headers.get('content-type'), 'image/jpeg');
  assert.ok(!body.includes('Secret'));
  const sizeOf = async (path) => {
    const { width, height, exif } = await sharp(await owner.get(path)).metadata();
    return [width, height, exif];
  };
  assert.deepEqual(await sizeOf(large), [1000, 1600, undefined]);
  assert.deepEqual(await sizeOf(`${large}?size=thumb`), [200, 320, undefined]);
  assert.deepEqual(await sizeOf(small), [64, 48, undefined]);
  assertRefused(await owner.try.get(`${large}0`), 404, 'not_found');
});

test('anything but a whole JPEG of a sane size is refused, and nothing is stored', async (t) => {
  const { upload, photoPaths } = await startWithFault(t);
  const whole = await picture(800, 600).jpeg().toBuffer();
  const huge = Buffer.from(smallJpeg);
  huge.writeUInt32BE(0x7530_7530, huge.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const bytes of [
    await picture().png().toBuffer(),
    svg,
    Buffer.alloc(0),
    whole.subarray(0, whole.length / 2),
    huge,
  ]) {
    assertRefused(await upload(photoForm(bytes)), 400, 'invalid', 'photo');
  }
  assert.match((await upload(photoForm(huge))).error.message, /megapixels/);
  assertRefused(await upload(photoForm(Buffer.alloc(LIMITS.photoBytes + 1))), 413, 'too_large');
  assertRefused(await upload({ photo: 'x' }), 400, 'invalid', 'photo');
  for (const field of ['client_id', 'photo']) {
    const form = photoForm();
    form.delete(field);
    assertRefused(await upload(form), 400, 'invalid', field);
  }
  assert.deepEqual(await photoPaths(), []);
});

test('of eight photos sent at once, four are kept, and those can still be repeated', async (t) => {
  const { upload, photoPaths } = await startWithFault(t);
  const forms = Array.from({ length: 8 }, () => photoForm());
  const answers = await Promise.all(forms.map((form) => upload(form)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 201, 201, 201, 409, 409, 409, 409]);
  assertRefused(
    answers.find(({ error }) => error),
    409,
    'too_many_photos',
    'photo',
  );
  assert.equal((await upload(forms[answers.findIndex(({ status }) => status === 201)])).status, 200);
  assert.equal((await photoPaths()).length, 4);
});

test('an answer, a note and a resolution take photos by the same rules', async (t) => {
  const { owner, sam, check } = await startFleet(t);
  const body = check({ faults: { Tyres: 'major' } });
  body.answers[0].photo_count = 1;
  const { prestart, defects } = await sam.post('/prestarts', body);
  const [fault, noteId, resolveId] = [`/defects/${defects[0].id}`, randomUUID(), randomUUID()];
  await owner.post(`${fault}/events`, { client_id: noteId, kind: 'note', note: 'Parts are in' });
  await owner.patch(fault, { client_id: resolveId, status: 'resolved', resolution_note: 'Fitted' });
  const readAnswer = async () => (await owner.get(`/prestarts/${prestart.id}`)).answers[0];
  const readStep = (id) => async () => (await owner.get(fault)).timeline.find((step) => step.id === id);
  assert.equal((await readAnswer()).photo_count, 1);

  const form = photoForm();
  for (const [person, path, read] of [
    [sam, `/prestarts/${prestart.id}/answers/${body.answers[0].item_id}`, readAnswer],
    [owner, `${fault}/events/${noteId}`, readStep(noteId)],
    [owner, `${fault}/events/${resolveId}`, readStep(resolveId)],
  ]) {
    const upload = (photo) => person.try.post(`${path}/photos`, photo);
    assert.deepEqual([(await upload(form)).status, (await upload(form)).status], [201, 200]);
    for (let more = 1; more < LIMITS.photosPerFault; more += 1) await upload(photoForm());
    assertRefused(await upload(photoForm()), 409, 'too_many_photos', 'photo');
    const { photo_paths } = await read();
    assert.deepEqual([photo_paths.length, (await sharp(await owner.get(photo_paths[0])).metadata()).width], [4, 64]);
  }
  assert.deepEqual((await owner.get(fault)).photo_paths, []);
  assertRefused(await sam.try.post(`/prestarts/${prestart.id}/answers/none/photos`, form), 404, 'not_found');
});
