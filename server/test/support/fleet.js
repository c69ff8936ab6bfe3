import { randomUUID } from 'node:crypto';

import { MINUTE, toIso } from '#domain';

import { addMember, createCompany, phoneNumbers, prestartBody, publishTemplate } from './arrange.js';
import { startServer } from './server.js';

export const ITEMS = [
  { section: 'Outside', label: 'Mirrors', required: true, allow_na: false },
  { section: 'Outside', label: 'Tyres', required: true, allow_na: false },
  { section: 'Cab', label: 'Brakes', required: true, allow_na: false },
  { section: 'Cab', label: 'Trailer lines', required: true, allow_na: true },
  { section: 'Cab', label: 'Radio', required: false, allow_na: true },
];

export const newPhone = phoneNumbers();

/**
 * Test Haulage, in Sydney: Olive Owner, drivers Sam Lee and Kim Wu, a truck ABC123, a van VAN456 and a checklist.
 * People are clients (see client.js) with their `phone` and `member`.
 * @param {{signIn: Function, clock: {now: () => number}}} server
 */
export async function makeFleet(server, { name, timezone = 'Australia/Sydney' } = {}) {
  const iso = (fromNow = 0) => toIso(server.clock.now() + fromNow);
  const owner = await server.signIn(newPhone());
  const company = await createCompany(owner, { name, timezone, ownerName: 'Olive Owner' });
  const join = async (role, name, phone = newPhone()) => addMember(owner, await server.signIn(phone), { role, name });
  const addVehicle = (registration, type = 'Truck') => owner.post('/vehicles', { registration, name: type, type });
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
    template: await publishTemplate(owner, { items: ITEMS }),
  };

  /** A `prestartBody` with every required item passed on the truck just now. */
  fleet.check = ({ template = fleet.template, vehicle = fleet.truck, ...options } = {}) =>
    prestartBody({
      vehicle,
      template,
      items: template.items.filter((item) => item.required),
      started_at: toIso(Date.parse(options.submitted_at ?? iso()) - 3 * MINUTE),
      submitted_at: iso(),
      ...options,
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
