import { toIso } from '#domain';

import { confirmReceipt, listAlerts, markRead } from '../alerts/inbox.js';
import { asCaller } from '../db/locks.js';
import { capNotice, isSpent } from '../gateways/caps.js';
import { flag, listOf, objectOf, uuid } from '../http/jsonSchemas.js';
import { route } from '../http/route.js';

const MOST_IDS = 500;

async function deliveryRoutes({ db, clock, config }, companyId) {
  const { count } = await db
    .selectFrom('members')
    .select(db.fn.countAll().as('count'))
    .where('company_id', '=', companyId)
    .where('role', 'in', ['owner', 'admin'])
    .where('active', '=', true)
    .where('notify_fault', '=', true)
    .executeTakeFirst();
  return {
    stream: true,
    push: Boolean(config.push),
    text: Boolean(config.sms),
    text_capped: await isSpent(db, capNotice(companyId), clock.now()),
    fault_recipients: count,
  };
}

export function alertRoutes(app, deps) {
  const { db, clock, alerts } = deps;

  app.get(
    '/alerts',
    route('member', "A page of the caller's alerts", { query: objectOf({}, { cursor: { type: 'string' } }) }),
    ({ caller, query }) => listAlerts(db, caller.member, query.cursor),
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

  app.post(
    '/alerts/read',
    route('member', 'Mark alerts as read', { body: objectOf({}, { ids: listOf(uuid, MOST_IDS), all: flag }) }),
    ({ caller, body }) => markRead(deps, caller.member, body),
  );

  app.post('/alerts/test', route('admin', 'Send the caller a test alert by every route'), async ({ caller }, reply) => {
    const { id, company_id } = caller.member;
    const event = { kind: 'test', occurred_at: toIso(clock.now()), driver_id: id };
    await asCaller(db, caller, (tx) => alerts.raise(tx, company_id, [event]));
    reply.code(201);
    return { ok: true };
  });

  app.get('/alerts/routes', route('admin', 'Which delivery routes are on'), ({ caller }) =>
    deliveryRoutes(deps, caller.member.company_id),
  );
}
