import { sql } from 'kysely';

/** A vehicle shows this many of its latest repairs at most, so the fleet list stays short if none is ever seen. */
const UNSEEN_REPAIRS = 20;

/** Like the next, it compares the vehicle as text to keep the planner off the index of its whole history. */
function forgetOldRepairs(tx, { company_id, vehicle_id }) {
  const older = tx
    .selectFrom('defects')
    .select('id')
    .where('company_id', '=', company_id)
    .where(sql`repeat_of is null and (resolved_at is null or repair_unseen)`)
    .where(sql`repair_unseen and cast(vehicle_id as text) = ${vehicle_id}`)
    .orderBy('resolved_at', 'desc')
    .limit(UNSEEN_REPAIRS)
    .offset(UNSEEN_REPAIRS);
  return tx.updateTable('defects').set({ repair_unseen: false }).where('id', 'in', older).execute();
}

/** The next driver is shown how a fault was resolved, unless it lives on as the fault that it repeated. */
export async function recordRepair(tx, fault, returned_to_service) {
  const repair = { repair_unseen: fault.outcome !== 'duplicate', returned_to_service };
  await tx.updateTable('defects').set(repair).where('id', '=', fault.id).execute();
  await forgetOldRepairs(tx, fault);
}

/** Marks repairs as seen by a driver, and gives them as the pre-start keeps them. Other ids are passed over. */
export async function markRepairsSeen(tx, vehicleId, ids) {
  if (ids.length === 0) return [];
  return tx
    .updateTable('defects')
    .set({ repair_unseen: false })
    .where(
      'id',
      'in',
      ids.map((id) => id.toLowerCase()),
    )
    .where(sql`cast(vehicle_id as text) = ${vehicleId} and repeat_of is null and resolved_at is not null`)
    .returning(['id', 'item_label', 'worst_description as description', 'resolution_note', 'outcome'])
    .execute();
}
