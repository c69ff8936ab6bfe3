import { dataOf } from './client';

export const listMembers = (api) => api.get('/members').then(dataOf);
export const changeMember = (api, id, changes) => api.patch(`/members/${id}`, changes).then(dataOf);
export const changeMemberNumber = (api, id, phone) => api.put(`/members/${id}/phone`, { phone }).then(dataOf);
export const signOutMember = (api, id) => api.post(`/members/${id}/sign-out`, {});
