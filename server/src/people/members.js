import { isAdminRole, mayChangeMember, toIso } from '#domain';

import { problems } from '../core/problems.js';
import { inCompany } from '../db/locks.js';
import { inOwnCompany } from '../http/access.js';
import { closeShiftsOf } from '../shifts/end.js';
import { refuseIfCompanyFull } from './capacity.js';
import { revokeInvites } from './invites.js';
import { findMember, selectMembers } from './queries.js';

export async function listMembers({ db }, caller) {
  const members = await selectMembers(db, caller.member.id).where('company_id', '=', caller.company.id).execute();
  return members.sort((a, b) => a.display_name.localeCompare(b.display_name));
}

async function refuseIfLastOwner(tx, member) {
  const otherOwner = await tx
    .selectFrom('members')
    .select('id')
    .where('company_id', '=', member.company_id)
    .where('role', '=', 'owner')
    .where('active', '=', true)
    .where('id', '<>', member.id)
    .executeTakeFirst();
  if (otherOwner) return;
  const company = await tx.selectFrom('companies').select('name').where('id', '=', member.company_id).execute();
  throw problems.lastOwner(company[0].name);
}

/** Gives a member another role or standing, with all that follows from it. Needs the company's lock. */
export async function setStanding(tx, deps, member, { role, active, by }) {
  const now = toIso(deps.clock.now());
  if (member.active && member.role === 'owner') await refuseIfLastOwner(tx, member);
  const deactivated_at = active ? null : (member.deactivated_at ?? now);
  await tx.updateTable('members').set({ role, active, deactivated_at }).where('id', '=', member.id).execute();

  if (active !== member.active) await revokeInvites(tx, member.company_id, 'phone', member.phone);
  if (!active || !isAdminRole(role)) await revokeInvites(tx, member.company_id, 'invited_by', member.id);
  const events = active ? [] : await closeShiftsOf(tx, member, { by, reason: 'The driver was deactivated.', now });
  await deps.alerts.raise(tx, member.company_id, events);
  tx.afterCommit(() => deps.alerts.closeStreams({ memberId: member.id }));
}

export const changeMember = (deps, caller, id, change) =>
  inCompany(deps.db, caller.company.id, async (tx) => {
    const member = inOwnCompany(caller, await findMember(tx, id, caller.member.id), 'Member');
    const { role = member.role, active = member.active } = change;
    if (role === member.role && active === member.active) return member;

    // Read again under the lock: the caller may have been demoted while this request waited for it.
    const by = await findMember(tx, caller.member.id);
    if (!by.active || !mayChangeMember(by, member, role)) throw problems.noAccess();
    if (member.auth_uid === null) throw problems.accountDeleted();
    if (active) await refuseIfCompanyFull(tx, member.company_id, member, role);
    await setStanding(tx, deps, member, { role, active, by });
    return findMember(tx, id, caller.member.id);
  });
