import path from 'node:path';

import { SECOND, groupDigits } from '#domain';

import { MEGABYTE } from '../storage/settings.js';
import { backUp, restore } from './backup.js';
import { listCompanies, removeCompany } from './companies.js';
import { moveToPostgres } from './move.js';

// What the operator's commands print.

export async function backupCommand(config, file) {
  await backUp(config, path.resolve(file));
  console.log(`Backed up to ${path.resolve(file)}`);
}

export async function restoreCommand(config, file) {
  const { replaced, restoredAccess } = await restore(config, path.resolve(file));
  console.log(`Restored from ${path.resolve(file)}`);
  if (replaced) console.log(`The database that it replaced is kept at ${replaced}`);
  if (!restoredAccess) {
    console.log('There are no later records to compare with. Ask admins to check People for anyone who has left.');
  } else if (restoredAccess.length > 0) {
    console.log('The restore has undone these changes of access. Have each made again:');
    for (const line of restoredAccess) console.log(`  ${line}`);
  }
}

/** Tabs separate the columns, for `sort` and `cut`. A name holds none. */
export async function companiesCommand(config) {
  console.log(['ID'.padEnd(36), 'CREATED'.padEnd(10), 'PEOPLE', 'MB', 'OWNER'.padEnd(12), 'NAME'].join('\t'));
  for (const { id, name, created_at, deleted_at, people, stored_bytes, owner } of await listCompanies(config)) {
    const megabytes = Math.ceil(stored_bytes / MEGABYTE);
    console.log(
      [id, created_at.slice(0, 10), people, megabytes, deleted_at ? 'being removed' : owner, name].join('\t'),
    );
  }
}

export async function removeCompanyCommand(config, id, name) {
  await removeCompany(config, id, name);
  console.log(`Removed ${name}, with all its records.`);
}

export async function moveCommand(config) {
  let printedAt = Date.now();
  const { rows, keptAt } = await moveToPostgres(config, (stage, done, total) => {
    if (total === 0 || (done < total && Date.now() - printedAt < 2 * SECOND)) return;
    printedAt = Date.now();
    console.log(`${stage}: ${groupDigits(done)} of ${groupDigits(total)}`);
  });
  console.log(`Moved and checked ${groupDigits(rows)} rows. Start the server with the same DATABASE_URL.`);
  console.log(`The SQLite database is kept at ${keptAt}`);
}
