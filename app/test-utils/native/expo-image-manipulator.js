import { randomUUID } from 'node:crypto';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

function imageRef({ data, info: { width, height, channels } }) {
  let released = false;
  return {
    width,
    height,
    release: () => void (released = true),
    async saveAsync({ format = SaveFormat.JPEG, compress = 1, base64 = false } = {}) {
      if (released) throw new Error('Cannot use shared object that was already released');
      const { File, Paths } = require('expo-file-system');
      const bytes = await require('sharp')(data, { raw: { width, height, channels } })
        .toFormat(format, { quality: Math.round(compress * 100) })
        .toBuffer();
      const file = new File(Paths.cache, `${randomUUID()}.${format === SaveFormat.JPEG ? 'jpg' : format}`);
      await file.write(bytes);
      return { uri: file.uri, width, height, ...(base64 && { base64: bytes.toString('base64') }) };
    },
  };
}

/** Really decodes, turns upright and resizes, so a file that is no image fails when it is rendered. */
export const ImageManipulator = {
  manipulate(uri) {
    let size;
    const context = {
      release() {},
      resize({ width, height }) {
        size = { width: width ?? undefined, height: height ?? undefined, fit: width && height ? 'fill' : 'inside' };
        return context;
      },
      async renderAsync() {
        const { File } = require('expo-file-system');
        const image = require('sharp')(Buffer.from(await new File(uri).bytes())).autoOrient();
        return imageRef(await (size ? image.resize(size) : image).raw().toBuffer({ resolveWithObject: true }));
      },
    };
    return context;
  },
};
