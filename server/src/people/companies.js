import { randomUUID } from 'node:crypto';

import { toIso, typeKey } from '#domain';

import { bindToken } from '../auth/tokens.js';
import { problems } from '../core/problems.js';
import { utcOffsets, zoneNamed } from '../core/zones.js';
import { inCompany } from '../db/locks.js';
import { createOnce } from '../http/idempotency.js';
import { joinCompany } from './queries.js';
import { openSession } from './sessions.js';

export function presentCompany({ id, name, timezone, created_at }, now) {
  return { id, name, timezone, created_at, utc_offsets: utcOffsets({ timezone, created_at }, now) };
}

/** The answer adds `member_id`, the caller's place in it, which a token that already has a member can switch to. */
export function createCompany({ db, clock }, caller, { client_id = null, name, timezone, display_name }) {
  const now = clock.now();
  async function present(tx, company, memberId) {
    await bindToken(tx, caller, memberId);
    return { ...presentCompany(company, now), member_id: memberId };
  }
  return createOnce({
    create: () =>
      db.transact(async (tx) => {
        const company = { id: randomUUID(), client_id, name, timezone: zoneNamed(timezone), created_at: toIso(now) };
        if (!company.timezone) throw problems.invalid({ timezone: 'Time zone must be a name like Australia/Sydney.' });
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

/** Everything in it goes, with its members' tokens. The answer is a new session, so the owner stays signed in. */
export async function deleteCompany({ db, clock, alerts }, caller, id, { name }) {
  if (id !== caller.company.id) throw problems.notFound('Company');
  if (typeKey(name) !== typeKey(caller.company.name)) {
    throw problems.invalid({ name: `Company name must be typed in full: ${caller.company.name}.` });
  }
  return inCompany(db, id, async (tx) => {
    await tx.deleteFrom('companies').where('id', '=', id).execute();
    tx.afterCommit(() => alerts.closeStreams({ companyId: id }));
    return openSession(tx, { accountId: caller.accountId, now: clock.now() });
  });
}
