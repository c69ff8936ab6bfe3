import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/**
 * Re-encodes any image as a temporary JPEG whose longest edge is at most `longestEdge`, never enlarging it.
 * @returns {Promise<{uri: string, base64?: string}>}
 */
export async function toJpeg(uri, longestEdge, { base64 = false } = {}) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    // The size is the decoded image's, since a picker may report 0.
    image = await context.renderAsync();
    const scale = longestEdge / Math.max(image.width, image.height);
    if (scale < 1) {
      const [width, height] = [image.width, image.height].map((edge) => Math.max(1, Math.round(edge * scale)));
      const whole = image;
      image = await context.resize({ width, height }).renderAsync();
      whole.release();
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64 });
  } finally {
    image?.release();
    context.release();
  }
}
