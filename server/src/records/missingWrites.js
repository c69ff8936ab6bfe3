/** The ids of these records of a company, and of the photos and shift facts that they hold. */
async function storedIds(db, companyId, recordIds) {
  const records = (table) =>
    db.selectFrom(table).where(`${table}.company_id`, '=', companyId).where(`${table}.id`, 'in', recordIds);
  const queries = [
    records('prestarts').select('id'),
    records('shifts').select('id'),
    records('defects').select(['id', 'photo_ids']),
    records('shifts').innerJoin('shift_facts', 'shift_facts.shift_id', 'shifts.id').select('shift_facts.id'),
    records('prestarts').innerJoin('checklist_answers', 'prestart_id', 'prestarts.id').select('answers'),
  ];
  const rows = (await Promise.all(queries.map((query) => query.execute()))).flat();
  const holders = rows.flatMap((row) => (row.answers ? Object.values(row.answers) : row));
  return new Set(holders.flatMap(({ id, photo_ids }) => [id, ...(photo_ids ?? [])]));
}

/**
 * The client ids of the writes that a company's records lack, as they do after a restore.
 * @param {{client_id: string, record_id: string}[]} writes `record_id` is the record that each made or added to
 */
export async function missingWrites(db, companyId, writes) {
  if (writes.length === 0) return [];
  const stored = await storedIds(db, companyId, [...new Set(writes.map(({ record_id }) => record_id.toLowerCase()))]);
  // A record's id is stored in lower case, and any other as it was sent.
  return writes.map(({ client_id }) => client_id).filter((id) => !stored.has(id) && !stored.has(id.toLowerCase()));
}
