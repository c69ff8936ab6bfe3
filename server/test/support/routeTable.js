import { randomUUID } from 'node:crypto';

import { ITEMS, makeFleet, newPhone } from './fleet.js';
import { photoForm } from './photos.js';

/** A fleet in which Sam is on shift with a photographed fault, so that every route has something to name. */
export async function makeScene(server) {
  const fleet = await makeFleet(server);
  const [admin, deactivated] = [await fleet.join('admin', 'Ada Admin'), await fleet.join('admin', 'Dee Gone')];
  await fleet.owner.patch(`/members/${deactivated.member.id}`, { active: false });
  const { prestart, shift, defects } = await fleet.submit(fleet.sam, { faults: { Mirrors: 'major' } });
  const defect = await fleet.sam.post(`/defects/${defects[0].id}/photos`, photoForm());
  const note = { client_id: randomUUID(), kind: 'note', note: 'Parts ordered' };
  await fleet.owner.post(`/defects/${defect.id}/events`, note);
  const notePhotos = `/defects/${defect.id}/events/${note.client_id}/photos`;
  const answerPhotos = `/prestarts/${prestart.id}/answers/${defect.item_id}/photos`;
  const photos = {
    ofNote: [notePhotos, ...(await fleet.owner.post(notePhotos, photoForm())).photo_paths],
    ofAnswer: [answerPhotos, ...(await fleet.sam.post(answerPhotos, photoForm())).photo_paths],
  };
  const trailer = await fleet.owner.post('/vehicles', { registration: 'TRL789', towed: true });
  const trailerCheck = (await fleet.submit(fleet.sam, { vehicle: trailer, shift: null })).prestart;
  await fleet.sam.post(`/shifts/${shift.id}/trailers`, { client_id: randomUUID(), prestart_id: trailerCheck.id });
  const invite = await fleet.owner.post('/invites', { phone: newPhone(), role: 'driver' });
  const [alert] = (await fleet.owner.get('/alerts')).items;
  server.clock.advance(1000);
  return { ...fleet, admin, deactivated, prestart, shift, trailerCheck, defect, photos, invite, alert };
}

const CALLERS = ['nobody', 'newcomer', 'driver', 'colleague', 'admin', 'owner', 'deactivated', 'outsider'];

// The status for each of CALLERS, in order. "driver" made the scene's records; "outsider" owns another company.
const PUBLIC = '200 200 200 200 200 200 200 200';
const ACCOUNTS = '401 200 200 200 200 200 403 200';
const ANY_TOKEN = '401 200 200 200 200 200 200 200';
const MEMBERS = '401 403 200 200 200 200 403 200';
const ADMINS = '401 403 403 403 200 200 403 200';
const ADMINS_CREATE = '401 403 403 403 201 201 403 201';
const ITS_ADMINS = '401 403 403 403 200 200 403 404';
const ITS_READERS = '401 403 200 403 200 200 403 404';
const ITS_DRIVER = '401 403 201 403 403 403 403 404';

const fault = () => ({ client_id: randomUUID(), description: 'Smoke', severity: 'major', photo_count: 0 });
const point = (recorded_at) => ({ client_id: randomUUID(), lat: 1, lng: 2, accuracy_m: 5, recorded_at });
const draft = { name: 'Other check', vehicle_type: 'Van', items: ITEMS };

/** Every route: who gets what, and a good request for it in a scene, as `{id, path, body}`. */
export const ROUTES = {
  'GET /': ['302 302 302 302 302 302 302 302'],
  'GET /app': ['302 302 302 302 302 302 302 302'],
  'GET /app/*': [PUBLIC, () => ({ path: '/app/' })],
  'GET /health': [PUBLIC],
  'GET /openapi.json': [PUBLIC],
  'POST /auth/otp/send': [PUBLIC, () => ({ body: { phone: newPhone() } })],
  'POST /auth/otp/verify': [PUBLIC, () => ({ body: { phone: newPhone(), code: '123456' } })],
  'POST /auth/switch': ['401 404 200 404 404 404 403 404', (s) => ({ body: { member_id: s.sam.member.id } })],
  'POST /auth/sign-out': [ANY_TOKEN],
  'POST /auth/sign-out-others': [ACCOUNTS],
  'GET /me': [ACCOUNTS],
  'PATCH /me': [
    MEMBERS,
    () => ({ body: { display_name: 'Jo', notify_fault: false, push_token: 't', push_platform: 'ios' } }),
  ],
  'GET /me/web-push': [MEMBERS],
  'POST /me/phone/code': [MEMBERS, () => ({ body: { phone: newPhone() } })],
  'PUT /me/phone': [MEMBERS, () => ({ body: { phone: newPhone(), code: '123456' } })],
  'DELETE /me': ['401 200 200 200 200 409 403 409'],
  'DELETE /me/device': [ANY_TOKEN],
  'GET /timezones': [ACCOUNTS],
  'POST /companies': [
    '401 201 201 201 201 201 403 201',
    () => ({ body: { name: 'New', timezone: 'UTC', display_name: 'Jo' } }),
  ],
  'PATCH /companies/:id': [
    '401 403 403 403 403 200 403 404',
    (s) => ({ id: s.company.id, body: { name: s.company.name, timezone: 'Australia/Sydney' } }),
  ],
  'DELETE /companies/:id': [
    '401 403 403 403 403 200 403 404',
    (s) => ({ id: s.company.id, body: { name: s.company.name } }),
  ],
  'GET /members': [ADMINS],
  'PATCH /members/:id': [ITS_ADMINS, (s) => ({ id: s.kim.member.id, body: { role: 'driver', active: true } })],
  'PUT /members/:id/phone': [ITS_ADMINS, (s) => ({ id: s.kim.member.id, body: { phone: newPhone() } })],
  'POST /members/:id/sign-out': [ITS_ADMINS, (s) => ({ id: s.kim.member.id })],
  'GET /invites': [ADMINS],
  'POST /invites': [ADMINS_CREATE, () => ({ body: { phone: newPhone(), role: 'admin', display_name: 'Jo' } })],
  'DELETE /invites/:id': [ITS_ADMINS, (s) => ({ id: s.invite.id })],
  'POST /invites/:id/accept': [
    '401 201 404 404 404 404 403 404',
    (s) => ({ id: s.invite.id, body: { display_name: 'Jo' } }),
  ],
  'GET /vehicles': [MEMBERS],
  'POST /vehicles': [ADMINS_CREATE, () => ({ body: { registration: newPhone(), name: 'New', type: 'Van' } })],
  'PATCH /vehicles/:id': [ITS_ADMINS, (s) => ({ id: s.van.id, body: { registration: 'VAN457', archived: true } })],
  'GET /templates': [MEMBERS],
  'POST /templates': [ADMINS_CREATE, () => ({ body: draft })],
  'PUT /templates/:id': [ITS_ADMINS, (s) => ({ id: s.template.id, body: draft })],
  'POST /templates/:id/publish': [ITS_ADMINS, (s) => ({ id: s.template.id })],
  'DELETE /templates/:id/draft': [ITS_ADMINS, (s) => ({ id: s.template.id })],
  'DELETE /templates/:id': [ITS_ADMINS, (s) => ({ id: s.template.id })],
  'GET /prestarts': [MEMBERS],
  'GET /prestarts/:id': [ITS_READERS, (s) => ({ id: s.prestart.id })],
  'POST /prestarts': [
    '401 403 201 201 201 201 403 404',
    (s) => ({
      body: s.check({
        faults: { Mirrors: { ...fault(), repeat_of: s.defect.id, created_at: s.shift.start_at } },
        duration_ms: 60_000,
        repairs_seen: [s.defect.id],
        shift: { started_offline: true, end: s.ending() },
      }),
    }),
  ],
  'GET /shifts': [MEMBERS],
  'GET /shifts/:id': [ITS_READERS, (s) => ({ id: s.shift.id })],
  'POST /shifts': [
    ITS_DRIVER,
    (s) => ({
      body: { client_id: randomUUID(), prestart_id: s.prestart.id, start_at: s.shift.start_at, end: s.ending() },
    }),
  ],
  'POST /shifts/:id/end': [ITS_READERS, (s) => ({ id: s.shift.id, body: s.ending({ reason: 'Forgot' }) })],
  'POST /shifts/:id/corrections': [
    '401 403 201 403 201 201 403 404',
    (s) => ({ id: s.shift.id, body: { client_id: randomUUID(), start_odometer: 900, reason: 'Typo' } }),
  ],
  'POST /shifts/:id/trailers': [
    ITS_DRIVER,
    (s) => ({
      id: s.shift.id,
      body: {
        client_id: randomUUID(),
        prestart_id: s.trailerCheck.id,
        attached_at: s.shift.start_at,
        started_offline: true,
      },
    }),
  ],
  'POST /shifts/:id/trailers/:vehicle_id/detach': [
    '401 403 200 403 403 403 403 404',
    (s) => ({
      path: `/shifts/${s.shift.id}/trailers/${s.trailerCheck.vehicle_id}/detach`,
      body: { client_id: randomUUID() },
    }),
  ],
  'GET /shifts/:id/points': [ITS_READERS, (s) => ({ id: s.shift.id })],
  'POST /shifts/:id/points': [
    '401 403 200 403 403 403 403 404',
    (s) => ({ id: s.shift.id, body: { points: [point(s.shift.start_at)] } }),
  ],
  'GET /defects': [MEMBERS],
  'GET /defects/:id': [ITS_READERS, (s) => ({ id: s.defect.id })],
  'POST /defects': [ITS_DRIVER, (s) => ({ body: { ...fault(), shift_id: s.shift.id, created_at: s.shift.start_at } })],
  'PATCH /defects/:id': [
    ITS_ADMINS,
    (s) => ({ id: s.defect.id, body: { status: 'acknowledged', resolution_note: 'Seen' } }),
  ],
  'POST /defects/:id/events': [
    '401 403 403 403 201 201 403 404',
    (s) => ({
      id: s.defect.id,
      body: { client_id: randomUUID(), kind: 'defer', note: 'Booked', until: '2027-02-01', base_revision: 1 },
    }),
  ],
  'POST /defects/:id/events/:eventId/photos': [
    '401 403 403 403 403 201 403 404',
    (s) => ({ path: s.photos.ofNote[0], body: photoForm() }),
  ],
  'GET /defects/:id/events/:eventId/photos/:photoId': [ITS_ADMINS, (s) => ({ path: s.photos.ofNote[1] })],
  'POST /prestarts/:id/answers/:itemId/photos': [
    ITS_DRIVER,
    (s) => ({ path: s.photos.ofAnswer[0], body: photoForm() }),
  ],
  'GET /prestarts/:id/answers/:itemId/photos/:photoId': [ITS_READERS, (s) => ({ path: s.photos.ofAnswer[1] })],
  'POST /defects/:id/photos': [ITS_DRIVER, (s) => ({ id: s.defect.id, body: photoForm() })],
  'GET /defects/:id/photos/:photoId': [ITS_READERS, (s) => ({ path: s.defect.photo_paths[0] })],
  'POST /writes/missing': [
    '401 403 200 200 200 200 200 200',
    (s) => ({ body: { writes: [{ client_id: s.shift.id, record_id: s.shift.id }] } }),
  ],
  'POST /imports/vehicles': [ADMINS, () => ({ body: Buffer.from(`Rego\nA${newPhone()}`) })],
  'POST /imports/people': [ADMINS, () => ({ body: Buffer.from(`Mobile\n${newPhone()}`) })],
  'POST /imports/checklist': [ADMINS, () => ({ body: Buffer.from('Item\nBrakes') })],
  'GET /prestarts/count': [ADMINS],
  'GET /prestarts.csv': [ADMINS],
  'GET /shifts/count': [ADMINS],
  'GET /shifts.csv': [ADMINS],
  'GET /defects/count': [ADMINS],
  'GET /defects.csv': [ADMINS],
  'GET /vehicles/:id/history': [ITS_ADMINS, (s) => ({ id: s.truck.id })],
  'GET /dashboard': [ADMINS],
  'GET /alerts': [MEMBERS],
  'GET /alerts/stream': [MEMBERS],
  'GET /alerts/routes': [ADMINS],
  'GET /alerts/schedule': [ADMINS],
  'PATCH /alerts/schedule': [
    ADMINS,
    (s) => ({ body: { weekdays: [1, 2], time: '07:30', due: [s.truck.id], not_due: [s.van.id] } }),
  ],
  'POST /alerts/test': [ADMINS_CREATE],
  'POST /alerts/read': [MEMBERS, (s) => ({ body: { ids: [s.alert.id] } })],
  'POST /alerts/:id/receipt': ['401 403 404 404 404 200 403 404', (s) => ({ id: s.alert.id })],
};

/** The good request for a route in a scene, and the status that each caller must get. */
export function requestFor(route, scene) {
  const [statuses, describe] = ROUTES[route];
  const [method, pattern] = route.split(' ');
  const { id, path = pattern.replace(':id', id), body } = describe?.(scene) ?? {};
  const expected = Object.fromEntries(statuses.split(' ').map((status, index) => [CALLERS[index], Number(status)]));
  return { method: method.toLowerCase(), path, body, expected };
}

/** The scene's clients, by the names in CALLERS. The newcomer is the one whom its invite is for. */
export async function callersOf(scene, outsider) {
  const { server, sam: driver, kim: colleague, admin, owner, deactivated } = scene;
  const newcomer = await server.signIn(scene.invite.phone);
  return { nobody: server.anyone, newcomer, driver, colleague, admin, owner, deactivated, outsider };
}
