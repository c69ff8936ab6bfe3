import { dataOf } from './client';

export const getDashboard = (api) => api.get('/dashboard').then(dataOf);
