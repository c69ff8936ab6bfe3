import { randomUUID } from 'node:crypto';

import { toIso } from '#domain';

import { problems } from '../core/problems.js';
import { lockCompany } from '../db/locks.js';
import { refuseIfInTooManyCompanies } from './capacity.js';
import { detachDeactivated } from './numbers.js';

const MEMBER_COLUMNS = [
  ...['id', 'company_id', 'auth_uid', 'phone', 'display_name', 'role', 'active', 'notify_fault', 'notify_shift'],
  ...['shift_exceptions_only', 'text_min_severity', 'created_at', 'deactivated_at'],
];

/** A member's `push_token` is that of the device that they used last, and only they are shown it. */
export const selectMembers = (db, viewerId) =>
  db
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .select((eb) =>
      eb
        .selectFrom('tokens')
        .select('push_token')
        .whereRef('member_id', '=', 'members.id')
        .where('member_id', '=', viewerId)
        .where('push_token', 'is not', null)
        .orderBy('last_used_at', 'desc')
        .limit(1)
        .as('push_token'),
    );

export const findMember = (db, id, viewerId = null) =>
  selectMembers(db, viewerId).where('id', '=', id).executeTakeFirst();

export const findOwnMember = (db, id) => findMember(db, id, id);

/** The companies that an account can sign in to, in the order that it joined them. */
export const membershipsOf = (db, accountId) =>
  db
    .selectFrom('members')
    .innerJoin('companies', 'companies.id', 'members.company_id')
    .select(['members.id as member_id', 'company_id', 'name as company_name', 'role'])
    .where('auth_uid', '=', accountId)
    .where('active', '=', true)
    .orderBy('members.created_at')
    .execute();

/**
 * All the members that the caller is, active or not, read with each of their companies locked. It is for changes to all
 * of them, so it refuses a caller who could not switch to each.
 */
export async function lockMembersOf(tx, caller) {
  const members = tx.selectFrom('members').selectAll().where('auth_uid', '=', caller.accountId).orderBy('company_id');
  for (const { company_id } of await members.execute()) await lockCompany(tx, company_id);
  await caller.confirm(tx);
  const locked = await members.execute();
  for (const member of locked) if (member.active) refuseOldSignIn(caller, member);
  return locked;
}

/** Whoever signed in before a member was signed out may no longer hold that number, or that phone. */
export function refuseOldSignIn({ verifiedAt }, member) {
  if (verifiedAt < member?.signed_out_at) throw problems.signInAgain();
}

/** A name must outlive the account, so one made up for want of any holds only the end of the number. */
const standInName = (role, phone) => `${role[0].toUpperCase()}${role.slice(1)} ${phone.slice(-3)}`;

/**
 * Makes the caller a new member of a company, and gives its id. A number is not a person, so that holds even if
 * someone has left with this number, at `signed_out_at`.
 */
export async function joinCompany(tx, caller, { companyId, role, name, now, signed_out_at = null }) {
  const member = {
    id: randomUUID(),
    company_id: companyId,
    auth_uid: caller.accountId,
    phone: caller.phone,
    display_name: name || (caller.member?.display_name ?? standInName(role, caller.phone)),
    role,
    active: true,
    notify_fault: true,
    notify_shift: true,
    created_at: toIso(now),
    signed_out_at,
  };
  await detachDeactivated(tx, companyId, caller.accountId);
  await tx.insertInto('members').values(member).execute();
  await tx.updateTable('accounts').set({ company_deleted_at: null }).where('id', '=', caller.accountId).execute();
  await refuseIfInTooManyCompanies(tx, caller.accountId);
  return member.id;
}
