import { dataOf } from './client';

export const submitPrestart = (api, prestart) => api.post('/prestarts', prestart).then(dataOf);
export const listPrestarts = (api, params) => api.get('/prestarts', { params }).then(dataOf);
export const getPrestart = (api, id) => api.get(`/prestarts/${id}`).then(dataOf);
