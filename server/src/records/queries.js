// What pre-starts, shifts and defects have in common: a driver made each, in a vehicle, on a phone.

/** A table's rows with the names of their driver and vehicle, and when the driver was deactivated, if they were. */
export const selectRecords = (db, table) =>
  db
    .selectFrom(table)
    .innerJoin('members as driver', 'driver.id', `${table}.driver_id`)
    .innerJoin('vehicles', 'vehicles.id', `${table}.vehicle_id`)
    .selectAll(table)
    .select(['driver.display_name as driver_name', 'driver.deactivated_at'])
    .select(['registration', 'vehicles.name as vehicle_name']);

/** A record as the API gives it: the fields that all have, then those of its own kind. */
export const presentRecord = (row, ownFields) => ({
  id: row.id,
  client_id: row.id,
  company_id: row.company_id,
  driver_id: row.driver_id,
  driver_name: row.driver_name,
  vehicle_id: row.vehicle_id,
  registration: row.registration,
  vehicle_name: row.vehicle_name,
  flags: row.flags,
  reported_times: row.reported_times,
  received_at: row.received_at,
  ...ownFields,
});
