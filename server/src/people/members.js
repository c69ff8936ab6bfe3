import { isAdminRole, mayChangeMember, toIso } from '#domain';

import { problems } from '../core/problems.js';
import { asCaller } from '../db/locks.js';
import { inOwnCompany } from '../http/access.js';
import { closeShiftsOf } from '../shifts/end.js';
import { refuseIfCompanyFull, refuseIfInTooManyCompanies } from './capacity.js';
import { revokeInvites } from './invites.js';
import { moveMember, numberChangesIn } from './numberChanges.js';
import { accountFor, detachDeactivated, memberWithPhone, readMobile } from './numbers.js';
import { findMember, selectMembers } from './queries.js';
import { signOutMember } from './sessions.js';

export async function listMembers({ db }, caller) {
  const members = await selectMembers(db, caller.member.id).where('company_id', '=', caller.company.id).execute();
  const changes = await numberChangesIn(db, caller.company.id);
  return members
    .map((member) => ({ ...member, number_changes: changes.get(member.id) ?? [] }))
    .sort((a, b) => a.display_name.localeCompare(b.display_name));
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

const update = (tx, { id }, change) => tx.updateTable('members').set(change).where('id', '=', id).execute();

async function changeRole(tx, { alerts }, member, role) {
  if (member.active && member.role === 'owner') await refuseIfLastOwner(tx, member);
  await update(tx, member, { role });
  if (!isAdminRole(role)) await revokeInvites(tx, member.company_id, 'invited_by', member.id);
  tx.afterCommit(() => alerts.closeStreams({ memberId: member.id }));
}

/**
 * Ends an active member's access, their shifts and their invites. Needs the company's lock.
 * @param {{by: object, reason: string}} cause who did it, and what an ended shift's record says
 */
export async function deactivate(tx, deps, member, cause) {
  const now = toIso(deps.clock.now());
  if (member.role === 'owner') await refuseIfLastOwner(tx, member);
  await update(tx, member, { active: false, deactivated_at: now });
  await signOutMember(tx, deps, member.id, 'deactivated', now);
  await revokeInvites(tx, member.company_id, 'invited_by', member.id);
  await deps.alerts.raise(tx, member.company_id, await closeShiftsOf(tx, member, { ...cause, now }));
}

/** Their old tokens stay ended, so they sign in again. */
async function reactivate(tx, deps, member) {
  const holder = await memberWithPhone(tx, member.company_id, member.phone);
  if (holder.active) throw problems.numberReused(holder.display_name);
  const accountId = await accountFor(tx, member.phone, toIso(deps.clock.now()));
  // A sign-in that raced the deactivation may have left a token that it missed.
  await signOutMember(tx, deps, member.id, 'deactivated', member.deactivated_at);
  await detachDeactivated(tx, member.company_id, accountId);
  const { signed_out_at } = holder;
  await update(tx, member, { active: true, deactivated_at: null, auth_uid: accountId, signed_out_at });
  await revokeInvites(tx, member.company_id, 'phone', member.phone);
  await refuseIfInTooManyCompanies(tx, accountId);
}

/** Runs `work(tx, member, by)` on one of the company's members, and answers with the member as they then are. */
const withMember = ({ db, alerts }, caller, id, work) =>
  asCaller(db, caller, async (tx) => {
    const member = inOwnCompany(caller, await findMember(tx, id), 'Member');
    await work(tx, member, caller.member);
    tx.afterCommit(() => alerts.changed(member.company_id));
    return findMember(tx, id, caller.member.id);
  });

export const changeMember = (deps, caller, id, change) =>
  withMember(deps, caller, id, async (tx, member, by) => {
    const { role = member.role, active = member.active } = change;
    if (role === member.role && active === member.active) return;
    if (!mayChangeMember(by, member, role)) throw problems.noAccess();
    if (member.phone === null) throw problems.accountDeleted();
    if (active) await refuseIfCompanyFull(tx, member.company_id, member, role);
    if (role !== member.role) await changeRole(tx, deps, member, role);
    if (active && !member.active) await reactivate(tx, deps, member);
    if (!active && member.active) await deactivate(tx, deps, member, { by, reason: 'The driver was deactivated.' });
  });

/** For a lost phone. */
export const signOutDevicesOf = (deps, caller, id) =>
  withMember(deps, caller, id, async (tx, member, by) => {
    if (!mayChangeMember(by, member)) throw problems.noAccess();
    await signOutMember(tx, deps, id, 'signed_out', toIso(deps.clock.now()));
  });

/** Nobody has proved the new number, so the member's devices are signed out. One's own number takes a passcode. */
export function changeNumberOf(deps, caller, id, typed) {
  const phone = readMobile(deps, caller, typed);
  return withMember(deps, caller, id, async (tx, member, by) => {
    if (!mayChangeMember(by, member) || member.id === by.id) throw problems.noAccess();
    if (member.phone === null) throw problems.accountDeleted();
    if (member.phone === phone) return;
    const now = toIso(deps.clock.now());
    await signOutMember(tx, deps, id, 'number_changed', now);
    await moveMember(tx, member, { phone, by, now });
  });
}
