import DataLoader from 'dataloader';

/**
 * Finds one row by a unique column. Lookups made in one turn of the event loop share a query, so a busy server makes
 * fewer. Nothing is cached, and in a transaction each runs on its own.
 * @param {(db: object, values: {keys: string[]}) => Promise<object[]>} query
 * @returns {(db: object, key: string) => Promise<object|undefined>}
 */
export function batchedLookup(column, query) {
  const loaders = new WeakMap();

  async function rowsFor(db, keys) {
    const rows = new Map((await query(db, { keys })).map((row) => [row[column], row]));
    return keys.map((key) => rows.get(key));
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
