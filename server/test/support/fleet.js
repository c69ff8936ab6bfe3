import { randomUUID } from 'node:crypto';

import { MINUTE, toIso } from '#domain';

import { startServer } from './server.js';

export const ITEMS = [
  { section: 'Outside', label: 'Mirrors', required: true, allow_na: false },
  { section: 'Outside', label: 'Tyres', required: true, allow_na: false },
  { section: 'Cab', label: 'Brakes', required: true, allow_na: false },
  { section: 'Cab', label: 'Trailer lines', required: true, allow_na: true },
  { section: 'Cab', label: 'Radio', required: false, allow_na: true },
];

let phonesUsed = 0;
export const newPhone = () => `+61412${String((phonesUsed += 1)).padStart(6, '0')}`;

/**
 * Test Haulage, in Sydney: Olive Owner, drivers Sam Lee and Kim Wu, a truck ABC123, a van VAN456 and a checklist.
 * People are clients (see client.js) with their `phone` and `member`.
 * @param {{signIn: Function, clock: {now: () => number}}} server
 */
export async function makeFleet(server, { name = 'Test Haulage', timezone = 'Australia/Sydney' } = {}) {
  const iso = (fromNow = 0) => toIso(server.clock.now() + fromNow);
  const owner = await server.signIn(newPhone());
  const company = await owner.post('/companies', { name, timezone, display_name: 'Olive Owner' });
  owner.member = (await owner.get('/me')).member;

  async function join(role, display_name, phone = newPhone()) {
    const invite = await owner.post('/invites', { phone, role, display_name });
    const person = await server.signIn(phone);
    return Object.assign(person, { member: await person.post(`/invites/${invite.id}/accept`) });
  }
  const addVehicle = (registration, type = 'Truck') => owner.post('/vehicles', { registration, name: type, type });
  const draft = await owner.post('/templates', { name: 'Daily check', items: ITEMS });
  const fleet = {
    server,
    company,
    owner,
    join,
    addVehicle,
    sam: await join('driver', 'Sam Lee'),
    kim: await join('driver', 'Kim Wu'),
    truck: await addVehicle('ABC123'),
    van: await addVehicle('VAN456', 'Van'),
    template: await owner.post(`/templates/${draft.id}/publish`),
  };

  /**
   * A body for POST /prestarts: every required item passed on the truck just now, asking for a shift.
   * `faults` fails items by label, as `{Brakes: 'critical'}` or `{Brakes: {severity, ...}}`. `shift` adds to the
   * shift's fields, or is null for none. Anything else replaces that field of the body.
   */
  fleet.check = ({ vehicle = fleet.truck, template = fleet.template, faults = {}, shift = {}, ...fields } = {}) => ({
    client_id: randomUUID(),
    vehicle_id: vehicle.id,
    template_id: template.id,
    template_version: template.version,
    odometer: 1000,
    started_at: toIso(Date.parse(fields.submitted_at ?? iso()) - 3 * MINUTE),
    submitted_at: iso(),
    declared: true,
    answers: template.items
      .filter((item) => item.required)
      .map(({ id, label }) => {
        if (!faults[label]) return { item_id: id, value: 'pass' };
        const given = typeof faults[label] === 'string' ? { severity: faults[label] } : faults[label];
        const fault = { client_id: randomUUID(), description: `${label} damaged`, photo_count: 0, ...given };
        return { item_id: id, value: 'fail', fault };
      }),
    ...(shift && { shift: { client_id: randomUUID(), location_available: true, ...shift } }),
    ...fields,
  });

  fleet.submit = (driver, options) => driver.post('/prestarts', fleet.check(options));
  fleet.ending = (fields) => ({ client_id: randomUUID(), end_at: iso(), end_odometer: 1200, ...fields });
  fleet.endShift = (driver, shift, fields) => driver.post(`/shifts/${shift.id}/end`, fleet.ending(fields));
  fleet.resolve = (defect, admin = owner) =>
    admin.patch(`/defects/${defect.id}`, {
      status: 'resolved',
      resolution_note: 'Replaced',
      base_revision: defect.revision,
    });
  fleet.vehicleNow = async (vehicle, viewer = owner) =>
    (await viewer.get('/vehicles')).items.find(({ id }) => id === vehicle.id);
  return fleet;
}

/** A fleet on a server of its own, which closes when the test `t` ends. */
export async function startFleet(t, options) {
  const server = await startServer(options);
  t.after(() => server.close());
  return { ...(await makeFleet(server)), clock: server.clock };
}

/** The kinds of a person's alerts, in the order that they were raised. */
export const alertKinds = async (person) =>
  (await person.get('/alerts')).items.sort((a, b) => a.seq - b.seq).map((alert) => alert.kind);
