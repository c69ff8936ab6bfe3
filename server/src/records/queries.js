import { nameAt } from './names.js';

// What pre-starts, shifts and defects have in common: a driver made each, in a vehicle, on a phone.

const MADE_AT = { prestarts: 'submitted_at', shifts: 'start_at', defects: 'created_at' };

/** A phone's clock may run a little ahead, and a record was certainly made by the time that it arrived. */
const nameOn = (table, column) => nameAt(column, `${table}.${MADE_AT[table]}`, `${table}.received_at`);

/**
 * A table's rows with the names that they were made under, the driver's name and the registration as they are now, and
 * when the driver was deactivated, if they were.
 */
export const selectRecords = (db, table) =>
  db
    .selectFrom(table)
    .innerJoin('members as driver', 'driver.id', `${table}.driver_id`)
    .innerJoin('vehicles', 'vehicles.id', `${table}.vehicle_id`)
    .selectAll(table)
    .select([
      nameOn(table, 'driver.display_name').as('driver_name'),
      nameOn(table, 'vehicles.registration').as('registration'),
      nameOn(table, 'vehicles.name').as('vehicle_name'),
      'driver.display_name as current_driver_name',
      'vehicles.registration as current_registration',
      'driver.deactivated_at',
    ]);

/** The company's name when a pre-start, shift or defect was made. */
export async function companyNameOn(db, table, id) {
  const { name } = await db
    .selectFrom(table)
    .innerJoin('companies', 'companies.id', `${table}.company_id`)
    .select(nameOn(table, 'companies.name').as('name'))
    .where(`${table}.id`, '=', id)
    .executeTakeFirstOrThrow();
  return name;
}

/** A record as the API gives it: the fields that all have, then those of its own kind. */
export const presentRecord = (row, ownFields) => ({
  id: row.id,
  client_id: row.id,
  company_id: row.company_id,
  driver_id: row.driver_id,
  driver_name: row.driver_name,
  current_driver_name: row.current_driver_name ?? row.driver_name,
  vehicle_id: row.vehicle_id,
  registration: row.registration,
  current_registration: row.current_registration ?? row.registration,
  vehicle_name: row.vehicle_name,
  flags: row.flags,
  reported_times: row.reported_times,
  received_at: row.received_at,
  ...ownFields,
});
