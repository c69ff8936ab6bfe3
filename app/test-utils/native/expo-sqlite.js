import Sqlite from 'better-sqlite3';

import { phoneState } from '../phoneState';

/** Set `failure` to an error, and every call rejects with it, as on a full or unreadable disk. */
export const sqliteDisk = () => phoneState('sqlite', () => ({ databases: new Map(), failure: null }));

/** Real SQLite. A handle follows the phone in hand, and sets up a new phone's database as it did the first one's. */
export async function openDatabaseAsync(name) {
  const setUp = [];
  function database() {
    const { databases, failure } = sqliteDisk();
    if (failure) throw failure;
    if (!databases.has(name)) databases.set(name, new Sqlite(':memory:').exec(setUp.join(';')));
    return databases.get(name);
  }
  const run = (method, sql, params) =>
    database()
      .prepare(sql)
      [method](...params.flat());
  const plain = (row) => (row ? { ...row } : null);

  database();
  return {
    async execAsync(sql) {
      database().exec(sql);
      setUp.push(sql);
    },
    async runAsync(sql, ...params) {
      const { changes, lastInsertRowid } = run('run', sql, params);
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    getFirstAsync: async (sql, ...params) => plain(run('get', sql, params)),
    getAllAsync: async (sql, ...params) => Array.from(run('all', sql, params), plain),
  };
}
