import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

export const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: '#468' } });

export const smallJpeg = await picture().jpeg().toBuffer();

/** A body for POST /defects/:id/photos. */
export function photoForm(bytes = smallJpeg, clientId = randomUUID()) {
  const form = new FormData();
  form.set('client_id', clientId);
  form.set('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
