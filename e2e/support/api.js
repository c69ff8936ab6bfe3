import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as arrange from '../../server/test/support/arrange.js';
import { signInWithCode } from '../../server/test/support/client.js';
import { nodeGlobals } from '../../server/test/support/nodeGlobals.js';
import { PASSCODE } from './phone.js';

export const PHOTO = 'e2e/support/photo.jpg';

const FOUR_ITEMS = ['Brakes', 'Lights', 'Tyres', 'Mirrors'];

const asItem = (item) => ({ section: 'Walk-around', ...(typeof item === 'string' ? { label: item } : item) });

/** A zone with no summer time in which it is now daytime, so that "today" can't end during a scenario. */
const daytimeZone = (now) => ((new Date(now).getUTCHours() + 16) % 24 < 12 ? 'America/Noronha' : 'Australia/Brisbane');

/** Arranges records over HTTP, as other people's phones would. */
export function createApi({ serverUrl, root, now }) {
  const { Blob, FormData } = nodeGlobals;
  const isoNow = () => new Date(now()).toISOString();
  const newNumber = arrange.phoneNumbers();
  const server = {
    get url() {
      return serverUrl();
    },
  };

  /** Someone signed in, as a client of server/test/support/client.js. */
  const signIn = (phone = newNumber()) => signInWithCode(server, phone, PASSCODE);

  async function company({ name, timezone = daytimeZone(now()), ownerName = 'Olive Park' } = {}) {
    const owner = await signIn();
    await arrange.createCompany(owner, { name, timezone, ownerName });
    return owner;
  }

  const member = async (admin, { role = 'driver', name = 'Sam Lee' } = {}) =>
    arrange.addMember(admin, await signIn(), { role, name });

  const vehicle = (admin, fields) =>
    admin.post('/vehicles', { registration: 'ABC123', name: 'Kenworth T410', type: 'Truck', ...fields });

  /** Publishes a checklist. An item is its label, or `{label, section, required, allow_na, hint}`. */
  const template = (admin, { items = FOUR_ITEMS, ...fields } = {}) =>
    arrange.publishTemplate(admin, { ...fields, items: items.map(asItem) });

  /** A company with its owner, the driver Sam Lee, the vehicle ABC123 and a checklist of four required items. */
  async function fleet({ items, ...companyFields } = {}) {
    const owner = await company(companyFields);
    return {
      owner,
      driver: await member(owner),
      vehicle: await vehicle(owner),
      template: await template(owner, { items }),
    };
  }

  function photo(driver, defect) {
    const form = new FormData();
    form.append('client_id', randomUUID());
    form.append('photo', new Blob([readFileSync(join(root, PHOTO))], { type: 'image/jpeg' }), 'photo.jpg');
    return driver.post(`/defects/${defect.id}/photos`, form);
  }

  /**
   * Submits a `prestartBody` with these options, and then its faults' photos.
   * @returns {Promise<{prestart, defects, shift, shift_refused}>}
   */
  async function prestart({ driver, vehicle, template }, options) {
    const times = {
      started_at: new Date(now() - template.items.length * 20_000).toISOString(),
      submitted_at: isoNow(),
    };
    const result = await driver.post('/prestarts', arrange.prestartBody({ vehicle, template, ...times, ...options }));
    for (const defect of result.defects) {
      for (let sent = 0; sent < defect.photo_count; sent += 1) await photo(driver, defect);
    }
    return result;
  }

  const point = (driver, shift, lat, lng) =>
    driver.post(`/shifts/${shift.id}/points`, {
      points: [{ client_id: randomUUID(), lat, lng, accuracy_m: 5, recorded_at: isoNow() }],
    });

  const endShift = (driver, shift, odometer = shift.start_odometer + 100) =>
    driver.post(`/shifts/${shift.id}/end`, { client_id: randomUUID(), end_at: isoNow(), end_odometer: odometer });

  return { newNumber, signIn, company, member, vehicle, template, fleet, prestart, point, endShift };
}
