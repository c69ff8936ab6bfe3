import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { nodeGlobals } from './nodeGlobals.js';
import { PASSCODE } from './phone.js';

export const PHOTO = 'e2e/support/photo.jpg';

const FOUR_ITEMS = ['Brakes', 'Lights', 'Tyres', 'Mirrors'];

const asItem = (item) => ({ section: 'Walk-around', ...(typeof item === 'string' ? { label: item } : item) });

/** A zone with no summer time in which it is now daytime, so that "today" can't end during a scenario. */
const daytimeZone = (now) => ((new Date(now).getUTCHours() + 16) % 24 < 12 ? 'America/Noronha' : 'Australia/Brisbane');

/** Arranges records over HTTP, as other people's phones would. */
export function createApi({ serverUrl, root, now }) {
  const { Blob, fetch, FormData } = nodeGlobals;
  const isoNow = () => new Date(now()).toISOString();
  let numbersGiven = 0;
  const newNumber = () => `+61412000${String((numbersGiven += 1)).padStart(3, '0')}`;

  async function call(token, method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${serverUrl()}${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  /** Someone signed in, with `get`, `post`, `put`, `patch` and `delete`, each of which throws on a refusal. */
  async function signIn(phone = newNumber()) {
    const { token, member } = await call(null, 'POST', '/auth/otp/verify', { phone, code: PASSCODE });
    const verbs = ['get', 'post', 'put', 'patch', 'delete'].map((verb) => [
      verb,
      (path, body) => call(token, verb.toUpperCase(), path, body),
    ]);
    return { phone, token, member, ...Object.fromEntries(verbs) };
  }

  async function company({ name = 'Test Haulage', timezone = daytimeZone(now()), ownerName = 'Olive Park' } = {}) {
    const owner = await signIn();
    await owner.post('/companies', { name, timezone, display_name: ownerName });
    return { ...owner, member: (await owner.get('/me')).member };
  }

  async function member(admin, { role = 'driver', name = 'Sam Lee' } = {}) {
    const person = await signIn();
    const invite = await admin.post('/invites', { phone: person.phone, role, display_name: name });
    return { ...person, member: await person.post(`/invites/${invite.id}/accept`, { display_name: name }) };
  }

  const vehicle = (admin, fields) =>
    admin.post('/vehicles', { registration: 'ABC123', name: 'Kenworth T410', type: 'Truck', ...fields });

  /** Publishes a checklist. An item is its label, or `{label, section, required, allow_na, hint}`. */
  async function template(admin, { items = FOUR_ITEMS, ...fields } = {}) {
    const draft = await admin.post('/templates', { name: 'Daily check', ...fields, items: items.map(asItem) });
    return admin.post(`/templates/${draft.id}/publish`, {});
  }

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
   * Submits a pre-start that passes every item but those in `faults`: `{Mirrors: {severity, description, photo_count}}`.
   * It starts a shift unless `shift` is false.
   * @returns {Promise<{prestart, defects, shift, shift_refused}>}
   */
  async function prestart({ driver, vehicle, template }, { faults = {}, odometer = 1000, shift = true } = {}) {
    const answer = ({ id, label }) =>
      faults[label]
        ? { item_id: id, value: 'fail', fault: { client_id: randomUUID(), photo_count: 0, ...faults[label] } }
        : { item_id: id, value: 'pass' };
    const result = await driver.post('/prestarts', {
      client_id: randomUUID(),
      vehicle_id: vehicle.id,
      template_id: template.id,
      template_version: template.version,
      odometer,
      declared: true,
      started_at: new Date(now() - template.items.length * 20_000).toISOString(),
      submitted_at: isoNow(),
      answers: template.items.map(answer),
      shift: shift ? { client_id: randomUUID(), location_available: true } : undefined,
    });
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
