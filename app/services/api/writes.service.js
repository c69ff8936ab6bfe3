import { dataOf } from './client';

export const findMissingWrites = (api, writes) => api.post('/writes/missing', { writes }).then(dataOf);
