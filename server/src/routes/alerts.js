import { ALERT_GROUPS } from '#domain';

import { confirmReceipt, listAlerts, markRead } from '../alerts/inbox.js';
import { flag, listOf, objectOf, uuid } from '../http/jsonSchemas.js';
import { route } from '../http/route.js';
import { changeSchedule, describeSchedule } from '../vehicles/checkSchedule.js';

const MOST_IDS = 500;
const MOST_VEHICLES = 5000;

const group = { type: 'string', enum: [...ALERT_GROUPS, null] };
const limit = { type: 'string', pattern: '^([1-9][0-9]?|100)$', description: 'From 1 to 100' };
const seq = { type: 'integer', minimum: 0, maximum: 2 ** 31 - 1 };

const listQuery = objectOf({}, { cursor: { type: 'string' }, group, limit });
const readBody = objectOf({}, { ids: listOf(uuid, MOST_IDS), all: flag, group, through_seq: seq });
const scheduleBody = objectOf(
  {},
  {
    weekdays: listOf({ type: 'integer', minimum: 1, maximum: 7 }, 7),
    time: { type: 'string', pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$', description: 'HH:MM, in the company’s zone' },
    due: listOf(uuid, MOST_VEHICLES),
    not_due: listOf(uuid, MOST_VEHICLES),
  },
);

export function alertRoutes(app, deps) {
  const { db, alerts } = deps;

  app.get('/alerts', route('member', "A page of the caller's alerts", { query: listQuery }), ({ caller, query }) =>
    listAlerts(db, caller.member, query),
  );

  app.get(
    '/alerts/stream',
    { ...route('member', 'Alerts as server-sent events; Last-Event-ID resumes'), exposeHeadRoute: false },
    ({ caller, headers }, reply) => {
      const lastId = headers['last-event-id'];
      return alerts.openStream(caller, reply, /^\d+$/.test(lastId) ? Number(lastId) : null);
    },
  );

  app.post('/alerts/:id/receipt', route('member', 'Confirm that a device has an alert'), async ({ caller, params }) => {
    await confirmReceipt(deps, caller.member, params.id);
    return { ok: true };
  });

  app.post('/alerts/read', route('member', 'Mark alerts as read', { body: readBody }), ({ caller, body }) =>
    markRead(deps, caller.member, body),
  );

  app.post('/alerts/test', route('admin', 'Send the caller a test alert by every route'), async ({ caller }, reply) => {
    const routes = await alerts.sendTest(caller);
    reply.code(201);
    return { ok: true, routes };
  });

  app.get('/alerts/routes', route('admin', 'Which delivery routes are on, and which are failing'), ({ caller }) =>
    alerts.describeRoutes(caller.company.id),
  );

  app.get('/alerts/schedule', route('admin', 'When admins hear of missing checks'), ({ caller }) =>
    describeSchedule(db, caller.company.id),
  );

  app.patch(
    '/alerts/schedule',
    route('admin', 'Set when checks are due, and for which vehicles', { body: scheduleBody, bodyLimit: 512 * 1024 }),
    ({ caller, body }) => changeSchedule(deps, caller, body),
  );
}
