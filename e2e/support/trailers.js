import { randomUUID } from 'node:crypto';

import { pass } from './driving.js';

export const TRAILER_ITEMS = ['Coupling', 'Air lines'];

/** `world.api.fleet()` with the trailers TRL1 to TRL3, whose checklist has one section of two items. */
export async function fleetWithTrailers(api) {
  const fleet = await api.fleet();
  const trailers = [];
  for (const registration of ['TRL1', 'TRL2', 'TRL3']) {
    trailers.push(await api.vehicle(fleet.owner, { registration, name: 'Tautliner', type: 'Trailer', towed: true }));
  }
  const trailerTemplate = await api.template(fleet.owner, {
    name: 'Trailer check',
    vehicle_type: 'Trailer',
    items: TRAILER_ITEMS,
  });
  return { ...fleet, trailers, trailerTemplate };
}

/** Starts a shift over HTTP, and attaches some trailers to it. Gives the shift. */
export async function startTowing(api, fleet, trailers) {
  let { shift } = await api.prestart(fleet);
  for (const vehicle of trailers) {
    const check = { driver: fleet.driver, vehicle, template: fleet.trailerTemplate };
    const { prestart } = await api.prestart(check, { shift: false, odometer: null });
    shift = await fleet.driver.post(`/shifts/${shift.id}/trailers`, {
      client_id: randomUUID(),
      prestart_id: prestart.id,
    });
  }
  return shift;
}

export const passTrailer = (phone) => pass(phone, ...TRAILER_ITEMS);

/** From Driver Home to the first section of a run over ABC123 and some trailers. */
export async function beginWithTrailers(phone, ...registrations) {
  await phone.tap('Start pre-start');
  await phone.tap('ABC123');
  await phone.fill('Odometer', 1000);
  for (const registration of registrations) {
    await phone.tap('Add trailer');
    await phone.tap(new RegExp(`^${registration}`));
  }
  await phone.tap('Continue');
  await phone.see('Progress');
}
