// The steps that arrange a company over HTTP, for the server's tests (fleet.js) and the app's (e2e/support/api.js).
// People are clients (see client.js) with their `phone` and `member`.
import { randomUUID } from 'node:crypto';

/** Gives a new mobile number at each call. */
export function phoneNumbers() {
  let given = 0;
  return () => `+61412${String((given += 1)).padStart(6, '0')}`;
}

/** Makes someone who is signed in the owner of a new company, which it returns. */
export async function createCompany(owner, { name = 'Test Haulage', timezone, ownerName }) {
  const company = await owner.post('/companies', { name, timezone, display_name: ownerName });
  owner.member = (await owner.get('/me')).member;
  return company;
}

/** Has an admin invite someone who is signed in, and has them accept. */
export async function addMember(admin, person, { role, name }) {
  const invite = await admin.post('/invites', { phone: person.phone, role, display_name: name });
  return Object.assign(person, { member: await person.post(`/invites/${invite.id}/accept`, { display_name: name }) });
}

export async function publishTemplate(admin, fields) {
  const draft = await admin.post('/templates', { name: 'Daily check', ...fields });
  return admin.post(`/templates/${draft.id}/publish`, {});
}

function answerTo({ id, label }, faults) {
  if (!faults[label]) return { item_id: id, value: 'pass' };
  const given = typeof faults[label] === 'string' ? { severity: faults[label] } : faults[label];
  const fault = { client_id: randomUUID(), description: `${label} damaged`, photo_count: 0, ...given };
  return { item_id: id, value: 'fail', fault };
}

/**
 * A body for POST /prestarts that passes `items` and asks for a shift. `faults` fails items by label, as
 * `{Brakes: 'critical'}` or `{Brakes: {severity, ...}}`. `shift` adds to the shift's fields, or is null or false for
 * none. Anything else is a field of the body, which needs `started_at` and `submitted_at`.
 */
export const prestartBody = ({ vehicle, template, items = template.items, faults = {}, shift = {}, ...fields }) => ({
  client_id: randomUUID(),
  vehicle_id: vehicle.id,
  template_id: template.id,
  template_version: template.version,
  odometer: 1000,
  declared: true,
  answers: items.map((item) => answerTo(item, faults)),
  ...(shift && { shift: { client_id: randomUUID(), location_available: true, ...shift } }),
  ...fields,
});
