import { addPhoto, reportDefect } from '../api/defects.service';
import { ApiFailure } from '../api/failure';
import { submitPrestart } from '../api/prestarts.service';
import { attachTrailer, correctShift, detachTrailer, endShift, startShift } from '../api/shifts.service';

const PHOTO_GONE = { status: 410, code: 'photo_gone', message: 'This photo is no longer on the phone.' };

/** How each kind of item is sent. Each resolves with the records that the server answered, for the local records. */
export const SENDERS = {
  async prestart(api, { body }) {
    const { prestart, defects, shift, shift_refused } = await submitPrestart(api, body);
    const { shift: _shift, shift_refused: _refused, ...stored } = prestart;
    // Where the phone itself held the shift back, its reason stands unless the server has one.
    return { prestart: { ...stored, ...(shift_refused && { shift_refused }) }, defects, shift };
  },
  shift_start: async (api, { body }) => ({ shift: await startShift(api, body) }),
  shift_end: async (api, { subject, body }) => ({ shift: await endShift(api, subject, body) }),
  shift_correction: async (api, { subject, body }) => ({ shift: await correctShift(api, subject, body) }),
  trailer_attach: async (api, { subject, body }) => ({ shift: await attachTrailer(api, subject, body) }),
  trailer_detach: async (api, { subject, body }) => ({ shift: await detachTrailer(api, subject, body) }),
  fault: async (api, { body }) => ({ defects: [await reportDefect(api, body)] }),
  async photo(api, { subject, body }, photoFiles) {
    const photo = await photoFiles.formPart(body.name);
    if (!photo) throw new ApiFailure(PHOTO_GONE);
    const holder = body.item_id ? `/prestarts/${subject}/answers/${body.item_id}` : `/defects/${subject}`;
    await addPhoto(api, holder, { client_id: body.client_id, photo });
    return {};
  },
};
