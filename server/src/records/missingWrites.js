const keyOf = (recordId, clientId) => `${recordId} ${clientId}`.toLowerCase();

/** The keys of these records of a company, and of the photos and shift facts that they hold. */
async function storedKeys(db, companyId, recordIds) {
  const records = (table) =>
    db
      .selectFrom(table)
      .select(`${table}.id`)
      .where(`${table}.company_id`, '=', companyId)
      .where(`${table}.id`, 'in', recordIds);
  const queries = [
    records('prestarts').leftJoin('checklist_answers', 'prestart_id', 'prestarts.id').select('answers'),
    records('shifts').leftJoin('shift_facts', 'shift_id', 'shifts.id').select('shift_facts.id as fact_id'),
    records('defects').select('photo_ids'),
  ];
  const rows = (await Promise.all(queries.map((query) => query.execute()))).flat();
  const photosOf = (row) => [row, ...Object.values(row.answers ?? {})].flatMap(({ photo_ids }) => photo_ids ?? []);
  const held = (row) => [row.id, row.fact_id ?? [], photosOf(row)].flat();
  return new Set(rows.flatMap((row) => held(row).map((clientId) => keyOf(row.id, clientId))));
}

/**
 * The writes that a company's records lack, as they do after a restore.
 * @param {{client_id: string, record_id: string}[]} writes `record_id` is the record that each made or added to
 */
export async function missingWrites(db, companyId, writes) {
  if (writes.length === 0) return [];
  const stored = await storedKeys(db, companyId, [...new Set(writes.map(({ record_id }) => record_id.toLowerCase()))]);
  return writes
    .filter(({ client_id, record_id }) => !stored.has(keyOf(record_id, client_id)))
    .map(({ client_id, record_id }) => ({ client_id, record_id }));
}
