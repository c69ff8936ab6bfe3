import { dataOf } from './client';

// A photo on a weak signal needs far longer than the usual 20 s, and nobody is waiting on it.
const PHOTO_TIMEOUT = 120_000;

export const reportDefect = (api, defect) => api.post('/defects', defect).then(dataOf);
export const listDefects = (api, params) => api.get('/defects', { params }).then(dataOf);
export const getDefect = (api, id) => api.get(`/defects/${id}`).then(dataOf);
export const stepDefect = (api, id, step) => api.patch(`/defects/${id}`, step).then(dataOf);
export const addDefectEvent = (api, id, event) => api.post(`/defects/${id}/events`, event).then(dataOf);
export const getPhotoBytes = (api, path) => api.get(path, { responseType: 'arraybuffer' }).then(dataOf);

/** @param {string} holder the path of the fault, answer or timeline step that it is a photo of */
export function addPhoto(api, holder, { client_id, photo }) {
  const form = new FormData();
  form.append('client_id', client_id);
  form.append('photo', photo);
  const headers = { 'Content-Type': 'multipart/form-data' };
  return api.post(`${holder}/photos`, form, { headers, timeout: PHOTO_TIMEOUT }).then(dataOf);
}
