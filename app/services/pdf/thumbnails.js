import { toJpeg } from '../device/jpeg';

/** The size of the server's own thumbnails. */
const EDGE = 320;

/** A history has hundreds, and those waiting for a connection would use up their time limit. */
const DOWNLOADS_AT_ONCE = 6;

/**
 * A small data URI for each of some photos, by its path or kept name, since iOS prints no other kind of image.
 * One that can't be had is null, and the report says so in its place.
 * @param {string[]} all
 * @param {object} photos the runtime's
 * @returns {Promise<Map<string, string|null>>}
 */
export async function thumbnailsOf(all, photos) {
  const found = new Map();
  const collect = async (photo, load) => found.set(photo, await load(photo).catch(() => null));
  const download = (path) => photos.dataUri(path, { thumb: true });
  async function shrink(name) {
    const { base64 } = await toJpeg((await photos.source(name)).uri, EDGE, { base64: true });
    return `data:image/jpeg;base64,${base64}`;
  }

  const paths = all.filter((photo) => photo.startsWith('/'));
  const downloads = Array.from({ length: DOWNLOADS_AT_ONCE }, async () => {
    while (paths.length > 0) await collect(paths.shift(), download);
  });
  // One at a time, to keep memory down.
  for (const name of all.filter((photo) => !photo.startsWith('/'))) await collect(name, shrink);
  await Promise.all(downloads);
  return found;
}
