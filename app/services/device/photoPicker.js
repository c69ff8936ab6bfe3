import { LIMITS } from '@prestart/domain';
import * as ImagePicker from 'expo-image-picker';

import { toJpeg } from './jpeg';

const IMAGES = { mediaTypes: ['images'] };

const PROBLEMS = {
  camera_denied: 'The camera is turned off for this app. Allow it in Settings, or choose a photo from the library.',
  unavailable: "The photo couldn't be added. Try again, or choose a different photo.",
  not_an_image: "That file isn't a photo that can be read. Choose a different one.",
};

/** `message` is fit to show. `uris` holds the photos that were picked along with a bad file. */
export class PhotoProblem extends Error {
  constructor(code, { uris = [], cause } = {}) {
    super(PROBLEMS[code], { cause });
    this.code = code;
    this.uris = uris;
  }
}

async function choose(source, limit) {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new PhotoProblem('camera_denied');
  }
  try {
    // The system's library picker needs no permission. Not every picker honours the limit.
    const { assets } = await (source === 'camera'
      ? ImagePicker.launchCameraAsync(IMAGES)
      : ImagePicker.launchImageLibraryAsync({ ...IMAGES, allowsMultipleSelection: limit > 1, selectionLimit: limit }));
    return (assets ?? []).slice(0, limit);
  } catch (cause) {
    // A browser's picker lets any file through, and the library then refuses it in these words.
    throw new PhotoProblem(/^Unsupported file type/.test(cause.message) ? 'not_an_image' : 'unavailable', { cause });
  }
}

async function asJpegs(assets) {
  const uris = [];
  let cause;
  // Each is re-encoded, since a phone may give HEIC, and one at a time, since a decoded photo takes about 50 MB.
  for (const asset of assets) {
    try {
      uris.push((await toJpeg(asset.uri, LIMITS.photoEdge)).uri);
    } catch (error) {
      cause = error;
    }
  }
  if (cause) throw new PhotoProblem('not_an_image', { uris, cause });
  return uris;
}

/**
 * Takes or chooses photos.
 * @param {{source: 'camera'|'library', limit?: number}} request
 * @returns {Promise<string[]>} temporary JPEG files with a longest edge of at most 1600 px; none if cancelled
 * @throws {PhotoProblem}
 */
export const pickPhotos = async ({ source, limit = 1 }) => asJpegs(await choose(source, limit));

/** What was picked after Android had killed the app behind the picker, as `pickPhotos` would have given it. Once only. */
export const pendingPhotos = async () => asJpegs((await ImagePicker.getPendingResultAsync())?.assets ?? []);
