import { LIMITS } from '#domain';

import { problems } from '../core/problems.js';

const PHOTO_PIXELS = 25_000_000;
const THUMB_EDGE = 320;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

/** Loaded with the first photo, since it is a third of an idle server's memory. */
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
}

const within = (edge) => ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true });

/**
 * A JPEG as it is stored, and its thumbnail: decoded and encoded again, upright, and with none of its metadata, which
 * may say where it was taken. Only the JPEG decoder ever sees an upload.
 */
export async function cleanPhoto(bytes) {
  const notJpeg = () => problems.invalid({ photo: 'Photo must be a whole JPEG image.' });
  if (!bytes.subarray(0, JPEG_START.length).equals(JPEG_START)) throw notJpeg();
  const sharp = await loadSharp();
  try {
    const upload = sharp(bytes, { limitInputPixels: PHOTO_PIXELS, failOn: 'error', autoOrient: true });
    // Each of Node's four threads keeps the memory that it has used, and the default kernel and coding would add 40 MB.
    const resized = upload.resize({ ...within(LIMITS.photoEdge), kernel: 'linear' });
    const image = await resized.jpeg({ quality: 82, optimiseCoding: false }).toBuffer();
    return { image, thumb: await sharp(image).resize(within(THUMB_EDGE)).jpeg({ quality: 70 }).toBuffer() };
  } catch (error) {
    if (!error.message.includes('pixel limit')) throw notJpeg();
    throw problems.invalid({ photo: `Photo must be ${PHOTO_PIXELS / 1e6} megapixels or smaller.` });
  }
}
