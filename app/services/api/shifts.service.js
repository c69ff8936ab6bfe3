import { dataOf } from './client';

export const startShift = (api, start) => api.post('/shifts', start).then(dataOf);
export const endShift = (api, id, end) => api.post(`/shifts/${id}/end`, end).then(dataOf);
export const listShifts = (api, params) => api.get('/shifts', { params }).then(dataOf);
export const getShift = (api, id) => api.get(`/shifts/${id}`).then(dataOf);
export const addPoints = (api, id, points) => api.post(`/shifts/${id}/points`, { points });
export const listPoints = (api, id) => api.get(`/shifts/${id}/points`).then(dataOf);
