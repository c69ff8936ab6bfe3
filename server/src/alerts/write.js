import { sql } from 'kysely';
import { v7 } from 'uuid';

import { alertKind, toIso } from '#domain';

import { isAnyOf, prepared, queueInsert } from '../db/prepared.js';
import { together } from '../db/together.js';
import { KINDS, reachesAdmin } from './kinds.js';

/**
 * The events of one cause, such as a submit, each with its `words` for admins and for its one member.
 * @typedef {{company_id: string, events: (import('./kinds.js').AlertEvent & {words: object})[]}} Cause
 */

export function withWords(event) {
  const { admins, member } = KINDS[event.kind];
  return { ...event, words: { admins: admins?.(event), member: member?.(event) } };
}

const selectRecipients = (db) =>
  db
    .selectFrom('members')
    .select(['id', 'company_id', 'alert_seq', 'notify_fault', 'notify_shift', 'shift_exceptions_only'])
    .where(sql`active`);

/** The owners and admins of some `companyIds`. Their `alert_seq` holds only under their company's lock. */
export const adminsOf = prepared((db, p) =>
  selectRecipients(db)
    .where(isAnyOf(db, 'company_id', p.companyIds))
    .where(sql`role in ('owner', 'admin')`),
);

const membersById = prepared((db, p) => selectRecipients(db).where(isAnyOf(db, 'id', p.ids)));

const saveLatestNumbers = prepared((db, p) =>
  db
    .updateTable('members')
    .set('alert_seq', sql`(select max(seq) from alerts where member_id = members.id)`)
    .where(isAnyOf(db, 'id', p.ids)),
);

/** Gives a function that lists who hears of an event, and as what. An admin who is also its driver hears it once. */
async function findRecipients(tx, causes, knownAdmins) {
  const ids = causes.flatMap(({ events }) => events.filter(({ words }) => words.member).map((each) => each.driver_id));
  const [admins, named] = await together([
    knownAdmins ?? adminsOf(tx, { companyIds: causes.map((cause) => cause.company_id) }),
    ids.length > 0 ? membersById(tx, { ids }) : [],
  ]);
  // One object for each person, since their `alert_seq` is counted up on it.
  const byId = new Map([...named, ...admins].map((member) => [member.id, member]));
  return (companyId, event) => {
    const told = admins.filter((admin) => admin.company_id === companyId && reachesAdmin(admin, event));
    const driver = event.words.member && byId.get(event.driver_id);
    const recipients = told.map((member) => ({ member, audience: 'admins' }));
    return driver && !told.includes(driver) ? [...recipients, { member: driver, audience: 'member' }] : recipients;
  };
}

function alertRow(event, { member, audience }, createdAt) {
  const words = event.words[audience];
  const kind = words.kind ?? event.kind;
  const forAdmins = audience === 'admins';
  return {
    // Version 7 starts with the time, so a commit's alerts share one page of the index.
    id: v7(),
    member_id: member.id,
    seq: (member.alert_seq += 1),
    admins_only: forAdmins,
    kind,
    alert_group: alertKind({ kind }).group,
    quiet: Boolean(event.quiet),
    title: words.title,
    body: words.body,
    severity: event.severity ?? null,
    vehicle_id: event.vehicle_id ?? null,
    prestart_id: event.prestart_id ?? null,
    shift_id: event.shift_id ?? null,
    defect_id: event.defect_id ?? null,
    root_defect_id: (forAdmins && event.root_id) || null,
    occurred_at: event.occurred_at,
    created_at: createdAt,
  };
}

/**
 * Writes one alert for each person whom each event concerns. It needs each company's lock.
 * A member's `alert_seq` is the number of their latest alert, and moves in the transaction that writes the alert, so
 * the numbers have no gaps and become visible in order.
 * @param {Cause[]} causes
 * @param {object[]} [admins] from adminsOf, if this transaction has read them and written no alert since
 * @returns {Promise<object[][]>} the alerts that were written for each cause
 */
export async function writeAlerts(tx, causes, now, admins) {
  const recipientsOf = await findRecipients(tx, causes, admins);
  const createdAt = toIso(now);
  const written = causes.map(({ company_id, events }) =>
    events.flatMap((event) =>
      recipientsOf(company_id, event).map((recipient) => alertRow(event, recipient, createdAt)),
    ),
  );
  const alerts = written.flat();
  const ids = [...new Set(alerts.map((alert) => alert.member_id))];
  queueInsert(tx, 'alerts', alerts);
  if (ids.length > 0) saveLatestNumbers.queue(tx, { ids });
  return written;
}
