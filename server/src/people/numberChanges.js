import { randomUUID } from 'node:crypto';

import { toIso } from '#domain';

import { sendPasscode, tryPasscode } from '../auth/passcodes.js';
import { problems } from '../core/problems.js';
import { refuseIfInTooManyCompanies } from './capacity.js';
import { revokeInvites } from './invites.js';
import { accountFor, detachDeactivated, memberWithPhone, provedAccountFor, readMobile } from './numbers.js';
import { lockMembersOf } from './queries.js';

const MOST_LISTED = 2000;

/** The trace outlives the account, so it holds only the end of each number. */
const ending = (phone) => phone.slice(-3);

/** A company's latest changes of number, newest first, by member id. */
export async function numberChangesIn(db, companyId) {
  const rows = await db
    .selectFrom('number_changes')
    .innerJoin('members', 'members.id', 'number_changes.member_id')
    .select(['member_id', 'changed_at', 'by_name', 'old_ending', 'new_ending'])
    .where('company_id', '=', companyId)
    .orderBy('changed_at', 'desc')
    .limit(MOST_LISTED)
    .execute();
  const byMember = new Map(rows.map((row) => [row.member_id, []]));
  for (const { member_id, ...change } of rows) byMember.get(member_id).push(change);
  return byMember;
}

/** Deleting the account later would not find the old number, so it goes now, unless another member still has it. */
async function forgetOldNumber(tx, { company_id, phone }) {
  const invites = tx.deleteFrom('invites').where('phone', '=', phone).where('company_id', '=', company_id);
  await invites.where('status', '<>', 'pending').execute();
  await tx
    .deleteFrom('accounts')
    .where('phone', '=', phone)
    .where((eb) => eb.not(eb.exists(eb.selectFrom('members').select('id').where('phone', '=', phone))))
    .execute();
}

/** Gives a member another number, with their history and tokens. Needs the company's lock. */
export async function moveMember(tx, member, { phone, by, now }) {
  const { id, company_id } = member;
  if ((await memberWithPhone(tx, company_id, phone))?.active) throw problems.alreadyMember();
  const accountId = await accountFor(tx, phone, now);
  await detachDeactivated(tx, company_id, accountId);
  await tx
    .updateTable('members')
    .set({ phone, auth_uid: accountId, signed_out_at: now })
    .where('id', '=', id)
    .execute();
  await tx.updateTable('tokens').set({ account_id: accountId, verified_at: now }).where('member_id', '=', id).execute();
  await revokeInvites(tx, company_id, 'phone', phone);
  await refuseIfInTooManyCompanies(tx, accountId);
  await forgetOldNumber(tx, member);

  const endings = { old_ending: ending(member.phone), new_ending: ending(phone) };
  const change = { id: randomUUID(), member_id: id, changed_at: now, by_name: by.display_name, ...endings };
  await tx.insertInto('number_changes').values(change).execute();
}

export async function sendCodeToNewNumber(deps, caller, { phone: typed, address }) {
  const phone = readMobile(deps, caller, typed);
  if (phone === caller.phone) throw problems.invalid({ phone: 'Phone number is the one that you have now.' });
  await sendPasscode(deps, { phone, address, askedBy: caller.phone });
  return phone;
}

/** Moves the caller to the number that a passcode proves, in every company that they are active in. */
export async function changeOwnNumber(deps, caller, { phone: typed, code }) {
  const phone = readMobile(deps, caller, typed);
  if (phone === caller.phone) return phone;
  const refusal = await deps.db.transact(async (tx) => {
    const members = await lockMembersOf(tx, caller);
    const wrong = await tryPasscode(tx, deps, { phone, code });
    if (wrong) return wrong;
    const now = toIso(deps.clock.now());
    await provedAccountFor(tx, phone, now);
    for (const member of members.filter(({ active }) => active)) {
      await moveMember(tx, member, { phone, by: member, now });
      tx.afterCommit(() => deps.alerts.changed(member.company_id));
    }
    return null;
  });
  if (refusal) throw refusal;
  return phone;
}
