import { dataOf } from './client';

export const startShift = (api, start) => api.post('/shifts', start).then(dataOf);
export const endShift = (api, id, end) => api.post(`/shifts/${id}/end`, end).then(dataOf);
export const correctShift = (api, id, correction) => api.post(`/shifts/${id}/corrections`, correction).then(dataOf);
export const attachTrailer = (api, id, attach) => api.post(`/shifts/${id}/trailers`, attach).then(dataOf);
export const detachTrailer = (api, id, { vehicle_id, ...detach }) =>
  api.post(`/shifts/${id}/trailers/${vehicle_id}/detach`, detach).then(dataOf);
/** Filters by the status that a row shows, where a clashing shift is active until it ends. */
export const listShifts = (api, { status, ...params }) =>
  api.get('/shifts', { params: { ...params, shown_as: status } }).then(dataOf);
export const getShift = (api, id) => api.get(`/shifts/${id}`).then(dataOf);
export const addPoints = (api, id, points) => api.post(`/shifts/${id}/points`, { points }).then(dataOf);
export const listPoints = (api, id) => api.get(`/shifts/${id}/points`).then(dataOf);
