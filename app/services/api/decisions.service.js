import { dataOf } from './client';

export const addDefectEvent = (api, id, event) => api.post(`/defects/${id}/events`, event).then(dataOf);
