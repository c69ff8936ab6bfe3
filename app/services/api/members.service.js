import { dataOf } from './client';

export const listMembers = (api) => api.get('/members').then(dataOf);
export const changeMember = (api, id, changes) => api.patch(`/members/${id}`, changes).then(dataOf);
