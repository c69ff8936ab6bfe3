import { randomUUID } from 'node:crypto';

import { toIso, typeKey } from '#domain';

import { bindToken, noteDeletedTokens } from '../auth/tokens.js';
import { problems } from '../core/problems.js';
import { countryOfZone, utcOffsets, zoneNamed } from '../core/zones.js';
import { asCaller } from '../db/locks.js';
import { createOnce } from '../http/idempotency.js';
import { keepFormerNames } from '../records/names.js';
import { joinCompany } from './queries.js';
import { openSession } from './sessions.js';
import { mayCreateCompany } from './signUp.js';

export function presentCompany({ id, name, timezone, created_at }, now) {
  const utc_offsets = utcOffsets({ timezone, created_at }, now);
  return { id, name, timezone, country: countryOfZone(timezone), created_at, utc_offsets };
}

function readZone(typed) {
  const zone = zoneNamed(typed);
  if (!zone) throw problems.invalid({ timezone: 'Time zone must be a name like Australia/Sydney.' });
  return zone;
}

/** The answer adds `member_id`, the caller's place in it, which a token that already has a member can switch to. */
export function createCompany({ db, clock, config }, caller, { client_id = null, name, timezone, display_name }) {
  if (!mayCreateCompany(config, caller.phone)) throw problems.noNewCompanies();
  const now = clock.now();
  async function present(tx, company, memberId) {
    await bindToken(tx, caller, memberId);
    return { ...presentCompany(company, now), member_id: memberId };
  }
  return createOnce({
    create: () =>
      db.transact(async (tx) => {
        await caller.confirm(tx);
        const company = { id: randomUUID(), client_id, name, timezone: readZone(timezone), created_at: toIso(now) };
        await tx.insertInto('companies').values(company).execute();
        const owner = { companyId: company.id, role: 'owner', name: display_name, now };
        return present(tx, company, await joinCompany(tx, caller, owner));
      }),
    find: () =>
      db
        .selectFrom('companies')
        .leftJoin('members', (join) =>
          join.onRef('company_id', '=', 'companies.id').on('auth_uid', '=', caller.accountId).on('active', '=', true),
        )
        .selectAll('companies')
        .select('members.id as member_id')
        .where('client_id', '=', client_id)
        .executeTakeFirst(),
    isOwn: (stored) => stored.member_id !== null,
    present: (stored) => present(db, stored, stored.member_id),
  });
}

export function changeCompany({ db, clock, alerts }, caller, id, { name, timezone }) {
  if (id !== caller.company.id) throw problems.notFound('Company');
  const change = { name, timezone: timezone && readZone(timezone) };
  return asCaller(db, caller, async (tx) => {
    if (!name && !timezone) return presentCompany(caller.company, clock.now());
    await keepFormerNames(tx, 'companies', id, change, toIso(clock.now()));
    const company = await tx
      .updateTable('companies')
      .set(change)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst();
    // An app reloads its company when its stream opens again.
    tx.afterCommit(() => alerts.closeStreams({ companyId: id }));
    return presentCompany(company, clock.now());
  });
}

/** Call before a company's members are deleted, so that each can be told why their access has gone. */
async function noteCompanyDeleted(tx, id, now) {
  const members = tx.selectFrom('members').where('company_id', '=', id);
  await noteDeletedTokens(
    tx,
    (tokens) => tokens.where('member_id', 'in', members.select('id')),
    'company_deleted',
    now,
  );
  const accounts = members.select('auth_uid').where('active', '=', true);
  await tx.updateTable('accounts').set({ company_deleted_at: now }).where('id', 'in', accounts).execute();
}

/**
 * Takes a company away from its members at once, and leaves its records for storage/deletion.js to remove in steps.
 * Needs the company's lock.
 */
export async function markCompanyDeleted(tx, id, now) {
  await noteCompanyDeleted(tx, id, now);
  const members = tx.selectFrom('members').select('id').where('company_id', '=', id);
  for (const table of ['tokens', 'alert_deliveries']) {
    await tx.deleteFrom(table).where('member_id', 'in', members).execute();
  }
  await tx.deleteFrom('invites').where('company_id', '=', id).where('status', '=', 'pending').execute();
  const gone = { active: false, deactivated_at: now, auth_uid: null, phone: null };
  await tx.updateTable('members').set(gone).where('company_id', '=', id).execute();
  await tx.updateTable('companies').set({ deleted_at: now, client_id: null }).where('id', '=', id).execute();
}

/** The answer is a new session, so the owner stays signed in. */
export async function deleteCompany({ db, clock, alerts, erase }, caller, id, { name }) {
  if (id !== caller.company.id) throw problems.notFound('Company');
  if (typeKey(name) !== typeKey(caller.company.name)) {
    throw problems.invalid({ name: `Company name must be typed in full: ${caller.company.name}.` });
  }
  return asCaller(db, caller, async (tx) => {
    await markCompanyDeleted(tx, id, toIso(clock.now()));
    tx.afterCommit(erase);
    tx.afterCommit(() => alerts.closeStreams({ companyId: id }));
    return openSession(tx, caller, clock.now());
  });
}
