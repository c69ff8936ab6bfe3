import { dataOf } from './client';

export const acceptInvite = (api, id, values) => api.post(`/invites/${id}/accept`, values).then(dataOf);
export const listInvites = (api) => api.get('/invites', { params: { include_expired: true } }).then(dataOf);
export const createInvite = (api, invite) => api.post('/invites', invite).then(dataOf);
export const revokeInvite = (api, id) => api.delete(`/invites/${id}`);
