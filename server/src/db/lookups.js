import DataLoader from 'dataloader';

/**
 * Finds one row by a unique column. Lookups made in one turn of the event loop share a query on PostgreSQL, and on
 * either database let their requests go on together. Nothing is cached, and in a transaction each runs on its own.
 * @param {(db: object, sets: {key: string}[]) => Promise<object[][]>} query from preparedForEach
 * @returns {(db: object, key: string) => Promise<object|undefined>}
 */
export function batchedLookup(query) {
  const loaders = new WeakMap();

  async function rowsFor(db, keys) {
    const sets = keys.map((key) => ({ key }));
    return (await query(db, sets)).map(([row]) => row);
  }

  return async (db, key) => {
    const isTransaction = !db.transact;
    if (isTransaction) return (await rowsFor(db, [key]))[0];
    if (!loaders.has(db)) {
      loaders.set(db, new DataLoader((keys) => rowsFor(db, keys), { cache: false, batchScheduleFn: setImmediate }));
    }
    return loaders.get(db).load(key);
  };
}
