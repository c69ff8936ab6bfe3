import { File } from 'expo-file-system';
import { picker } from 'expo-image-picker';
import sharp from 'sharp';

import { pickPhotos } from '../../services/device/photoPicker';

async function describePhoto(uri) {
  const { format, width, height } = await sharp(Buffer.from(await new File(uri).bytes())).metadata();
  return `${format} ${width}x${height}`;
}

test.each([
  ['a landscape photo', { width: 2400, height: 1800 }, 'jpeg 1600x1200'],
  ['a portrait photo stored on its side', { width: 2400, height: 1800, orientation: 6 }, 'jpeg 1200x1600'],
  ['a small PNG, which is not enlarged', { width: 640, height: 480, format: 'png' }, 'jpeg 640x480'],
  ['a sliver', { width: 8000, height: 2 }, 'jpeg 1600x1'],
])('re-encodes %s', async (_, image, expected) => {
  picker().next = [image];
  const uris = await pickPhotos({ source: 'camera' });
  expect(await Promise.all(uris.map(describePhoto))).toEqual([expected]);
});

test('keeps to the limit when the picker does not', async () => {
  picker().next = Array(5).fill({ width: 40, height: 30 });
  expect(await pickPhotos({ source: 'library', limit: 3 })).toHaveLength(3);
});

test('cancelling gives no photos', async () => {
  picker().next = [];
  expect(await pickPhotos({ source: 'library', limit: 4 })).toEqual([]);
});

test('a refused camera says what to do, and the library still works', async () => {
  picker().camera = 'denied';
  await expect(pickPhotos({ source: 'camera' })).rejects.toMatchObject({
    code: 'camera_denied',
    message: expect.stringContaining('Settings'),
  });
  expect(await pickPhotos({ source: 'library' })).toHaveLength(1);
});

test('a file that is no image is refused without losing those picked with it', async () => {
  picker().next = [{ text: 'minutes of the meeting' }, { width: 40, height: 30 }];
  const problem = await pickPhotos({ source: 'library', limit: 4 }).catch((error) => error);
  expect(problem.code).toBe('not_an_image');
  expect(await Promise.all(problem.uris.map(describePhoto))).toEqual(['jpeg 40x30']);
});

test('a picker that fails gives words fit to show', async () => {
  picker().next = new Error('Failed to resolve activity to handle the intent');
  await expect(pickPhotos({ source: 'camera' })).rejects.toThrow("The photo couldn't be added");
});
