import { dataOf } from './client';

/** Runs of starts and ends fold into one row, so a page of the usual size would often not fill a screen. */
const PAGE_SIZE = 100;

export const listAlerts = (api, { cursor, group } = {}) =>
  api.get('/alerts', { params: { cursor, group, limit: PAGE_SIZE } }).then(dataOf);
export const confirmAlert = (api, id) => api.post(`/alerts/${id}/receipt`, {});
export const markAlertsRead = (api, which) => api.post('/alerts/read', which).then(dataOf);
export const sendTestAlert = (api) => api.post('/alerts/test', {}).then(dataOf);
export const getAlertRoutes = (api) => api.get('/alerts/routes').then(dataOf);
export const getCheckSchedule = (api) => api.get('/alerts/schedule').then(dataOf);
export const changeCheckSchedule = (api, change) => api.patch('/alerts/schedule', change).then(dataOf);
