import { using } from './sqliteFiles.js';

// The replaced database may be from any release, so only what the first had is required of it.

function readAccess(file) {
  return using(file, (sqlite) => {
    const [accounts, members, companies, tokens] = ['accounts', 'members', 'companies', 'tokens'].map(
      (table) =>
        new Map(
          sqlite
            .prepare(`select * from ${table}`)
            .all()
            .map((row) => [row.id, row]),
        ),
    );
    for (const [id, { deleted_at }] of companies) if (deleted_at) companies.delete(id);
    for (const [id, { ended_at }] of tokens) if (ended_at) tokens.delete(id);
    return { accounts, members, companies, tokens };
  });
}

const RANKS = ['driver', 'admin', 'owner'];

function lossOf(member, since, signedOut) {
  if (!since) return null;
  if (!since.phone) return 'deleted their account';
  if (!since.active) return `was deactivated on ${since.deactivated_at.slice(0, 10)}`;
  if (RANKS.indexOf(since.role) < RANKS.indexOf(member.role)) return `was demoted to ${since.role}`;
  if (since.phone !== member.phone) return 'moved to a new number';
  return signedOut.has(member.id) ? 'had a device signed out' : null;
}

/**
 * The access that a restore gives back, though it had been taken away since the backup.
 * @returns {string[]|null} a line for each company and person, or null if the replaced database can't be read, or
 *   did not follow from the backup
 */
export function restoredAccessIn(restoredFile, replacedFile) {
  const restored = readAccess(restoredFile);
  let replaced;
  try {
    replaced = readAccess(replacedFile);
  } catch {
    return null;
  }
  // A server that was started on an empty folder has none of the companies, though nobody deleted them.
  const isRelated = ['accounts', 'companies'].some((kind) =>
    [...restored[kind].keys()].some((id) => replaced[kind].has(id)),
  );
  if (!isRelated) return null;
  const revived = [...restored.tokens.values()].filter(({ id }) => !replaced.tokens.has(id));
  const signedOut = new Set(revived.map((token) => token.member_id));
  const deleted = [...restored.companies.values()].filter(({ id }) => !replaced.companies.has(id));
  const people = [...restored.members.values()].flatMap((member) => {
    const company = replaced.companies.get(member.company_id);
    const loss = member.active && company && lossOf(member, replaced.members.get(member.id), signedOut);
    return loss ? `${member.display_name} (${member.role}, ${member.phone}) of ${company.name} ${loss}` : [];
  });
  return [...deleted.map(({ id, name }) => `The company ${name} (${id}) was deleted`), ...people];
}
