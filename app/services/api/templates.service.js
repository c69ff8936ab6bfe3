import { dataOf } from './client';

export const listTemplates = (api) => api.get('/templates').then(dataOf);
export const createTemplate = (api, template) => api.post('/templates', template).then(dataOf);
export const saveTemplateDraft = (api, id, template) => api.put(`/templates/${id}`, template).then(dataOf);
export const publishTemplate = (api, id, basis = {}) => api.post(`/templates/${id}/publish`, basis).then(dataOf);
export const discardTemplateDraft = (api, id, basis) => api.delete(`/templates/${id}/draft`, { params: basis });
export const retireTemplate = (api, id) => api.delete(`/templates/${id}`);
