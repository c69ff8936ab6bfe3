import { toIso, weekdayOf } from '#domain';

import { clockReading, todayBounds } from '../core/zones.js';
import { asCaller, inCompany } from '../db/locks.js';

// On the weekdays and at the time that a company sets, its admins hear which vehicles are due a check and have had
// none. `handled_until` is a reading of the company's own clocks, so an hour that daylight saving repeats alerts once,
// and a time that it skips alerts as soon as it is past.

const NO_SCHEDULE = { weekdays: [], time_of_day: '07:00', handled_until: '' };

const findSchedule = async (db, companyId) =>
  (await db.selectFrom('check_schedules').selectAll().where('company_id', '=', companyId).executeTakeFirst()) ??
  NO_SCHEDULE;

function isAlertDue({ weekdays, time_of_day, handled_until }, reading) {
  const today = reading.slice(0, 10);
  const dueAt = `${today}T${time_of_day}`;
  return weekdays.includes(weekdayOf(today)) && handled_until < dueAt && dueAt <= reading;
}

/** With no weekdays there is no alert. */
export async function describeSchedule(db, companyId) {
  const { weekdays, time_of_day: time } = await findSchedule(db, companyId);
  return { weekdays, time };
}

/** A time that has already passed today first alerts on the next of its weekdays. */
async function saveTiming(tx, company, change, now) {
  const before = await findSchedule(tx, company.id);
  const reading = clockReading(company.timezone, now);
  const isOwed = isAlertDue(before, reading);
  const timing = {
    weekdays: JSON.stringify([...new Set(change.weekdays ?? before.weekdays)].sort()),
    time_of_day: change.time ?? before.time_of_day,
    handled_until: isOwed || before.handled_until > reading ? before.handled_until : reading,
  };
  await tx
    .insertInto('check_schedules')
    .values({ company_id: company.id, ...timing })
    .onConflict((conflict) => conflict.column('company_id').doUpdateSet(timing))
    .execute();
}

async function markVehicles(tx, companyId, ids, check_due) {
  if (!ids?.length) return;
  const chosen = ids.map((id) => id.toLowerCase());
  const fleet = tx.updateTable('vehicles').where('company_id', '=', companyId);
  await fleet.set({ check_due }).where('id', 'in', chosen).execute();
}

/** Changes only what is named, so two admins who mark different vehicles don't undo each other. */
export const changeSchedule = ({ db, clock, alerts }, caller, change) =>
  asCaller(db, caller, async (tx) => {
    const { company } = caller;
    await saveTiming(tx, company, change, clock.now());
    await markVehicles(tx, company.id, change.due, true);
    await markVehicles(tx, company.id, change.not_due, false);
    tx.afterCommit(() => alerts.changed(company.id));
    return describeSchedule(tx, company.id);
  });

async function alertCompany({ clock, alerts }, tx, { company_id, timezone }) {
  const now = clock.now();
  const reading = clockReading(timezone, now);
  const schedule = await findSchedule(tx, company_id);
  if (!isAlertDue(schedule, reading)) return;
  const ofCompany = (query) => query.where('company_id', '=', company_id);
  await ofCompany(tx.updateTable('check_schedules')).set({ handled_until: reading }).execute();
  const due = await ofCompany(tx.selectFrom('vehicles'))
    .select(['registration', 'last_checked_at'])
    .where('archived', '=', false)
    .where('check_due', '=', true)
    .orderBy('registration_key')
    .execute();
  const { start } = todayBounds(timezone, now);
  const missing = due.filter(({ last_checked_at: at }) => !at || at < start).map((vehicle) => vehicle.registration);
  if (missing.length === 0) return;
  const event = { kind: 'checks_missing', occurred_at: toIso(now), missing, due_count: due.length };
  await alerts.raise(tx, company_id, [{ ...event, time: schedule.time_of_day }]);
}

/** Each schedule is read again under its company's lock, so it alerts once however many servers run. */
export async function alertMissingChecks(deps) {
  const schedules = await deps.db
    .selectFrom('check_schedules')
    .innerJoin('companies', 'companies.id', 'check_schedules.company_id')
    .selectAll('check_schedules')
    .select('timezone')
    .execute();
  for (const schedule of schedules) {
    if (!isAlertDue(schedule, clockReading(schedule.timezone, deps.clock.now()))) continue;
    await inCompany(deps.db, schedule.company_id, (tx) => alertCompany(deps, tx, schedule));
  }
}
