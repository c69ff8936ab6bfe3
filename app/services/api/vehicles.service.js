import { dataOf } from './client';

export const listVehicles = (api) => api.get('/vehicles').then(dataOf);
