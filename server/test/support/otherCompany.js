import { clientOf } from './client.js';
import { makeFleet } from './fleet.js';

/** Has a person join another company as a driver, and gives a client for their token there. */
export async function elsewhere(server, person) {
  const { owner } = await makeFleet(server, { name: 'Other Freight' });
  const invite = await owner.post('/invites', { phone: person.phone, role: 'driver' });
  const { id } = await person.post(`/invites/${invite.id}/accept`);
  const { token, member } = await person.post('/auth/switch', { member_id: id });
  return Object.assign(clientOf(server, token), { phone: person.phone, member });
}
