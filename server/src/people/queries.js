import { randomUUID } from 'node:crypto';

import { toIso } from '#domain';

import { prepared } from '../db/prepared.js';
import { refuseIfInTooManyCompanies } from './capacity.js';

const MEMBER_COLUMNS = [
  ...['id', 'company_id', 'auth_uid', 'phone', 'display_name', 'role', 'active', 'notify_fault', 'notify_shift'],
  ...['created_at', 'deactivated_at'],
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

const memberById = prepared((db, p) => selectMembers(db, p.viewerId).where('id', '=', p.id));

export const findMember = async (db, id, viewerId) => (await memberById(db, { id, viewerId }))[0];

export const findOwnMember = (db, id) => findMember(db, id, id);

const activeMemberships = prepared((db, p) =>
  db
    .selectFrom('members')
    .innerJoin('companies', 'companies.id', 'members.company_id')
    .select(['members.id as member_id', 'company_id', 'name as company_name', 'role'])
    .where('auth_uid', '=', p.accountId)
    .where('active', '=', true)
    .orderBy('members.created_at'),
);

/** The companies that an account can sign in to, in the order that it joined them. */
export const membershipsOf = (db, accountId) => activeMemberships(db, { accountId });

/** A name must outlive the account, so one made up for want of any holds only the end of the number. */
const standInName = (role, phone) => `${role[0].toUpperCase()}${role.slice(1)} ${phone.slice(-3)}`;

/** Makes the caller a member of a company, or brings back the member that they were. Gives the member's id. */
export async function joinCompany(tx, caller, { companyId, role, name, now }) {
  const standing = { role, active: true, deactivated_at: null, ...(name && { display_name: name }) };
  const { id } = await tx
    .insertInto('members')
    .values({
      id: randomUUID(),
      company_id: companyId,
      auth_uid: caller.accountId,
      phone: caller.phone,
      display_name: caller.member?.display_name ?? standInName(role, caller.phone),
      notify_fault: true,
      notify_shift: true,
      created_at: toIso(now),
      ...standing,
    })
    .onConflict((conflict) => conflict.columns(['auth_uid', 'company_id']).doUpdateSet(standing))
    .returning('id')
    .executeTakeFirst();
  await refuseIfInTooManyCompanies(tx, caller.accountId);
  return id;
}
