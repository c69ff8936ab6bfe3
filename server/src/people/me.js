import { toIso } from '#domain';

import { NO_DEVICE, keepOtherDevicesUploading, noteDeletedTokens } from '../auth/tokens.js';
import { problems } from '../core/problems.js';
import { PERSONAL_CAPS } from '../db/caps.js';
import { asCaller } from '../db/locks.js';
import { keepFormerNames } from '../records/names.js';
import { presentShift, shiftsUnderWay } from '../shifts/queries.js';
import { presentCompany } from './companies.js';
import { pendingInvites } from './invites.js';
import { deactivate } from './members.js';
import { findOwnMember, lockMembersOf, membershipsOf } from './queries.js';
import { mayCreateCompany } from './signUp.js';

const contactsOf = (db, member) =>
  db
    .selectFrom('members')
    .select(['display_name', 'phone'])
    .where('company_id', '=', member.company_id)
    .where('role', 'in', ['owner', 'admin'])
    .where('active', '=', true)
    .where('id', '<>', member.id)
    .orderBy('created_at')
    .execute();

const alertPosition = (db, member) =>
  db.selectFrom('members').select('alert_seq').where('id', '=', member.id).where('auth_uid', 'is not', null).execute();

async function describeMember(db, { member, company }, now) {
  const shifts = await shiftsUnderWay(db, company.id, { driverId: member.id });
  const shift = shifts.find((each) => each.status === 'active') ?? shifts.at(-1);
  const [position] = await alertPosition(db, member);
  if (!position) throw problems.notSignedIn();
  return {
    member: await findOwnMember(db, member.id),
    company: presentCompany(company, now),
    contacts: await contactsOf(db, member),
    shift: shift ? presentShift(shift) : null,
    last_alert_seq: position.alert_seq,
  };
}

/** Why someone who was in a company is now in none: `{reason, at, company_name?}`, or null. */
async function lastDeparture(db, accountId) {
  const deactivation = await db
    .selectFrom('members')
    .innerJoin('companies', 'companies.id', 'members.company_id')
    .select(['deactivated_at as at', 'name as company_name'])
    .where('auth_uid', '=', accountId)
    .where('active', '=', false)
    .orderBy('deactivated_at', 'desc')
    .executeTakeFirst();
  const account = db.selectFrom('accounts').select('company_deleted_at as at').where('id', '=', accountId);
  const deletion = await account.executeTakeFirst();
  if (deletion?.at && !(deactivation?.at > deletion.at)) return { reason: 'company_deleted', ...deletion };
  return deactivation ? { reason: 'deactivated', ...deactivation } : null;
}

export async function describeCaller({ db, clock, config }, caller) {
  const now = clock.now();
  const invites = await pendingInvites(db, now)
    .innerJoin('companies', 'companies.id', 'invites.company_id')
    .select(['invites.id', 'company_id', 'name as company_name', 'role', 'display_name', 'expires_at'])
    .select(['phone', 'status'])
    .where('phone', '=', caller.phone)
    .orderBy('invites.created_at', 'desc')
    .limit(PERSONAL_CAPS.invitesShown)
    .execute();
  const newcomer = { member: null, company: null, contacts: [], shift: null, last_alert_seq: null };
  return {
    phone: caller.phone,
    ...(caller.member ? await describeMember(db, caller, now) : newcomer),
    memberships: await membershipsOf(db, caller.accountId),
    invites,
    departure: caller.member ? null : await lastDeparture(db, caller.accountId),
    public_url: config.publicUrl,
    may_create_company: mayCreateCompany(config, caller.phone),
  };
}

/** A phone rings for whoever registered it last, in each of their companies, and once in each. */
async function registerDevice(tx, caller, { push_token, push_platform = null, now }) {
  await tx
    .updateTable('tokens')
    .set(NO_DEVICE)
    .where('push_token', '=', push_token)
    .where((eb) => eb('account_id', '<>', caller.accountId).or('member_id', '=', caller.member.id))
    .execute();
  const device = push_token === null ? NO_DEVICE : { push_token, push_platform, last_used_at: toIso(now) };
  await tx.updateTable('tokens').set(device).where('id', '=', caller.tokenId).execute();
}

export const changeSelf = ({ db, clock, alerts }, caller, { push_token, push_platform, ...change }) =>
  asCaller(db, caller, async (tx) => {
    const { id } = caller.member;
    await keepFormerNames(tx, 'members', id, change, toIso(clock.now()));
    if (Object.keys(change).length > 0) await tx.updateTable('members').set(change).where('id', '=', id).execute();
    if (push_token !== undefined) await registerDevice(tx, caller, { push_token, push_platform, now: clock.now() });
    if (change.display_name) tx.afterCommit(() => alerts.changed(caller.company.id));
    return findOwnMember(tx, id);
  });

/** Nothing more reaches the device, but its token can still finish uploading. */
export async function forgetDevice({ db, alerts }, { tokenId }) {
  await db.updateTable('tokens').set(NO_DEVICE).where('id', '=', tokenId).execute();
  alerts.closeStreams({ tokenId });
}

/** Erases the number, its tokens and devices. Each company's records keep the name. */
export const deleteAccount = (deps, caller) =>
  deps.db.transact(async (tx) => {
    const { accountId, phone } = caller;
    for (const member of await lockMembersOf(tx, caller)) {
      if (member.active)
        await deactivate(tx, deps, member, { by: member, reason: 'The driver deleted their account.' });
      tx.afterCommit(() => deps.alerts.changed(member.company_id));
    }
    tx.afterCommit(deps.erase);
    const theirs = (tokens) => tokens.where('account_id', '=', accountId);
    await noteDeletedTokens(tx, theirs, 'account_deleted', toIso(deps.clock.now()));
    await keepOtherDevicesUploading(tx, caller);
    await tx.updateTable('members').set({ phone: null }).where('phone', '=', phone).execute();
    for (const table of ['invites', 'passcodes', 'accounts']) {
      await tx.deleteFrom(table).where('phone', '=', phone).execute();
    }
  });
