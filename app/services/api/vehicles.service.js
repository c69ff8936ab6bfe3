import { dataOf } from './client';

export const listVehicles = (api) => api.get('/vehicles').then(dataOf);
export const createVehicle = (api, vehicle) => api.post('/vehicles', vehicle).then(dataOf);
export const changeVehicle = (api, id, changes) => api.patch(`/vehicles/${id}`, changes).then(dataOf);
