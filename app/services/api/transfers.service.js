import { MINUTE } from '@prestart/domain';

import { dataOf } from './client';

// Whole files and histories can take far longer than the usual 20 s.
const timeout = 5 * MINUTE;

/** @param {string|ArrayBuffer} content pasted rows, or a file's bytes */
export const importRows = (api, kind, content, params) =>
  api.post(`/imports/${kind}`, content, { params, timeout, headers: { 'Content-Type': 'text/plain' } }).then(dataOf);

export const countRecords = (api, list, params) => api.get(`/${list}/count`, { params }).then(dataOf);

export const getCsvBytes = (api, list, params) =>
  api.get(`/${list}.csv`, { params, timeout, responseType: 'arraybuffer' }).then(dataOf);

export const getVehicleHistory = (api, id, params) =>
  api.get(`/vehicles/${id}/history`, { params, timeout }).then(dataOf);
