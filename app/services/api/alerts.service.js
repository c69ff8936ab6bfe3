import { dataOf } from './client';

export const listAlerts = (api, cursor) => api.get('/alerts', { params: { cursor } }).then(dataOf);
export const confirmAlert = (api, id) => api.post(`/alerts/${id}/receipt`, {});
export const markAlertsRead = (api, which) => api.post('/alerts/read', which).then(dataOf);
export const sendTestAlert = (api) => api.post('/alerts/test', {});
export const getAlertRoutes = (api) => api.get('/alerts/routes').then(dataOf);
