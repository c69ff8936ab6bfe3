import { dataOf } from './client';

export const acceptInvite = (api, id, values) => api.post(`/invites/${id}/accept`, values).then(dataOf);
