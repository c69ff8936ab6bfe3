import { toIso, typeKey } from '#domain';

import { inCompany } from '../db/locks.js';
import { openDatabase } from '../db/open.js';
import { isUuid } from '../http/jsonSchemas.js';
import { markCompanyDeleted } from '../people/companies.js';
import { removeDeletedCompanies } from '../storage/deletion.js';
import { emptyLog, rewritePeopleAndCompanies } from '../storage/erasure.js';
import { existingDatabase } from './sqliteFiles.js';

async function withDatabase({ databaseUrl, dataDir }, work) {
  if (!databaseUrl) existingDatabase(dataDir);
  const db = await openDatabase({ databaseUrl, dataDir });
  return work(db).finally(() => db.destroy());
}

const activeMembers = (eb) =>
  eb.selectFrom('members').whereRef('company_id', '=', 'companies.id').where('active', '=', true);

/** Those that store most come first. */
export const listCompanies = (config) =>
  withDatabase(config, (db) =>
    db
      .selectFrom('companies')
      .select(['id', 'name', 'created_at', 'deleted_at', 'stored_bytes'])
      .select((eb) => [
        activeMembers(eb).select(eb.fn.countAll().as('count')).as('people'),
        activeMembers(eb).select('phone').where('role', '=', 'owner').orderBy('created_at').limit(1).as('owner'),
      ])
      .orderBy('stored_bytes', 'desc')
      .execute(),
  );

/** As its owner could. Servers may be running, and finish the work if this is interrupted. */
export const removeCompany = (config, id, name) =>
  withDatabase(config, async (db) => {
    const byId = db.selectFrom('companies').selectAll().where('id', '=', id.toLowerCase());
    const company = isUuid(id) && (await byId.executeTakeFirst());
    if (!company) throw new Error(`No company has the id ${id}. List them with: driver-prestart companies`);
    if (typeKey(name) !== typeKey(company.name)) {
      throw new Error(`That company is called "${company.name}". To remove it, give that name in full.`);
    }
    await inCompany(db, company.id, (tx) => markCompanyDeleted(tx, company.id, toIso(Date.now())));
    await removeDeletedCompanies(db);
    if (db.isPostgres) return;
    await rewritePeopleAndCompanies(db);
    await emptyLog(db, { waitMs: 2000 });
  });
