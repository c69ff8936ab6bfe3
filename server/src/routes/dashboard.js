import { sql } from 'kysely';

import { trailersOn } from '#domain';

import { todayBounds } from '../core/zones.js';
import { CAPS } from '../db/caps.js';
import { route } from '../http/route.js';
import { shiftsUnderWay } from '../shifts/queries.js';

/** Each count reads one short run of a list index, however long the history. */
const readCounts = (db, { companyId, start, end }) =>
  db
    .selectNoFrom([
      sql`(select count(*) from defects
      where company_id = ${companyId} and status = 'open' and repeat_of is null)`.as('open_defects'),
      sql`(select count(*) from defects
      where company_id = ${companyId} and status in ('open', 'acknowledged') and repeat_of is null)`.as(
        'unresolved_defects',
      ),
      sql`(select count(*) from prestarts
      where company_id = ${companyId} and status in ('passed', 'failed', 'unfit')
        and submitted_at >= ${start} and submitted_at < ${end})`.as('prestarts_today'),
    ])
    .executeTakeFirst();

const presentDriver = (shift) => ({
  shift_id: shift.id,
  driver_id: shift.driver_id,
  driver_name: shift.current_driver_name,
  vehicle_id: shift.vehicle_id,
  registration: shift.current_registration,
  trailers: trailersOn(shift),
  start_at: shift.start_at,
  location_available: shift.location_available,
  flags: shift.flags,
  position: shift.last_point_at && { lat: shift.last_lat, lng: shift.last_lng, recorded_at: shift.last_point_at },
});

export function dashboardRoutes(app, { db, clock, storage }) {
  app.get('/dashboard', route('admin', "Today's counts, and where everyone on shift is"), async ({ caller }) => {
    const { id: companyId, timezone } = caller.company;
    const counts = await readCounts(db, { companyId, ...todayBounds(timezone, clock.now()) });
    const shifts = await shiftsUnderWay(db, companyId);
    const active_shifts = shifts.filter((shift) => shift.status === 'active').length;
    return {
      active_shifts,
      ...counts,
      drivers: shifts.slice(-CAPS['active people']).map(presentDriver),
      storage_warning: storage.warningFor(companyId),
    };
  });
}
