import { dataOf } from './client';

export const listTemplates = (api) => api.get('/templates').then(dataOf);
