import { dataOf } from './client';

export const createCompany = (api, company) => api.post('/companies', company).then(dataOf);
export const changeCompany = (api, id, changes) => api.patch(`/companies/${id}`, changes).then(dataOf);
export const deleteCompany = (api, id, name) => api.delete(`/companies/${id}`, { data: { name } }).then(dataOf);
export const listTimeZones = (api) => api.get('/timezones').then(dataOf);
