import { randomUUID } from 'node:crypto';

import { toIso } from '#domain';
import { sql } from 'kysely';

import { insertRows, prepared } from '../db/prepared.js';
import { KINDS, reachesAdmin } from './kinds.js';

// A member's `alert_seq` is the number of their latest alert. It moves in the transaction that writes the alert,
// under the company's lock, so the numbers have no holes and become visible in order.

const numberForAdmins = prepared((db, p) =>
  db
    .updateTable('members')
    .set({
      alert_seq: sql`alert_seq + cast(case
        when notify_fault and notify_shift then ${p.both}
        when notify_fault then ${p.faults}
        when notify_shift then ${p.shifts}
        else ${p.neither} end as integer)`,
    })
    .where('company_id', '=', p.companyId)
    .where(sql`role in ('owner', 'admin') and active`)
    .returning(['id', 'alert_seq', 'notify_fault', 'notify_shift']),
);

const numberForMember = prepared((db, p) =>
  db
    .updateTable('members')
    .set({ alert_seq: sql`alert_seq + 1` })
    .where('id', '=', p.id)
    .where(sql`active`)
    .returning(['id', 'alert_seq']),
);

/** A version 7 UUID. It starts with the time, so a commit's alerts share one page of the index instead of one each. */
export function timeOrderedId(time) {
  const stamp = Date.parse(time).toString(16).padStart(12, '0');
  return `${stamp.slice(0, 8)}-${stamp.slice(8)}-7${randomUUID().slice(15)}`;
}

function alertRow(event, audience, memberId, seq, now) {
  const words = KINDS[event.kind][audience](event);
  const forAdmins = audience === 'admins';
  return {
    id: timeOrderedId(now),
    member_id: memberId,
    seq,
    admins_only: forAdmins,
    kind: words.kind ?? event.kind,
    title: words.title,
    body: words.body,
    severity: event.severity ?? null,
    vehicle_id: event.vehicle_id ?? null,
    prestart_id: event.prestart_id ?? null,
    shift_id: event.shift_id ?? null,
    defect_id: event.defect_id ?? null,
    root_defect_id: (forAdmins && event.root_id) || null,
    occurred_at: event.occurred_at,
    created_at: now,
  };
}

async function addressToAdmins(tx, companyId, events, now) {
  const countFor = (notify_fault, notify_shift) =>
    events.filter((event) => reachesAdmin({ notify_fault, notify_shift }, event)).length;
  const both = countFor(true, true);
  if (both === 0) return [];
  const admins = await numberForAdmins(tx, {
    companyId,
    both,
    faults: countFor(true, false),
    shifts: countFor(false, true),
    neither: countFor(false, false),
  });
  return admins.flatMap((admin) => {
    const theirs = events.filter((event) => reachesAdmin(admin, event));
    const first = admin.alert_seq - theirs.length + 1;
    return theirs.map((event, index) => ({ event, alert: alertRow(event, 'admins', admin.id, first + index, now) }));
  });
}

/**
 * Writes one alert for each person whom each event concerns. An admin who is also the driver hears it once.
 * @param {import('./kinds.js').AlertEvent[]} events
 * @returns {Promise<{event: import('./kinds.js').AlertEvent, alert: object}[]>}
 */
export async function writeAlerts(tx, companyId, events, nowMs) {
  const now = toIso(nowMs);
  const written = await addressToAdmins(tx, companyId, events, now);
  for (const event of events) {
    if (!KINDS[event.kind].member) continue;
    if (written.some((entry) => entry.event === event && entry.alert.member_id === event.driver_id)) continue;
    const [member] = await numberForMember(tx, { id: event.driver_id });
    if (member) written.push({ event, alert: alertRow(event, 'member', member.id, member.alert_seq, now) });
  }
  await insertRows(
    tx,
    'alerts',
    written.map((entry) => entry.alert),
  );
  return written;
}
