import { isAdminRole } from '#domain';

import { problems } from '../core/problems.js';
import { countOf, PERSONAL_CAPS, refuseOverCap } from '../db/caps.js';

/**
 * Refuses if the company has no room for someone to be active in `role`. Needs the company's lock.
 * @param {{active: boolean, role: string}|null} member what they are now, or null for someone new
 */
export async function refuseIfCompanyFull(tx, companyId, member, role) {
  const everyone = tx.selectFrom('members').where('company_id', '=', companyId);
  const active = everyone.where('active', '=', true);
  if (!member) await refuseOverCap('people, counting deactivated ones', everyone, 1);
  if (!member?.active) await refuseOverCap('active people', active, 1);
  if (isAdminRole(role) && !(member?.active && isAdminRole(member.role))) {
    await refuseOverCap('owners and admins', active.where('role', 'in', ['owner', 'admin']), 1);
  }
}

/** Call it after the account has joined one. Joins to different companies share no lock, so it takes the account's. */
export async function refuseIfInTooManyCompanies(tx, accountId) {
  if (tx.isPostgres) await tx.selectFrom('accounts').where('id', '=', accountId).forNoKeyUpdate().execute();
  const places = tx.selectFrom('members').where('auth_uid', '=', accountId).where('active', '=', true);
  if ((await countOf(places)) > PERSONAL_CAPS.companies) throw problems.tooManyCompanies(PERSONAL_CAPS.companies);
}
