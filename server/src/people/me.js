import { toIso } from '#domain';

import { problems } from '../core/problems.js';
import { PERSONAL_CAPS } from '../db/caps.js';
import { inCompany, lockCompany } from '../db/locks.js';
import { prepared } from '../db/prepared.js';
import { keepFormerNames } from '../records/names.js';
import { presentShift, shiftsUnderWay } from '../shifts/queries.js';
import { presentCompany } from './companies.js';
import { pendingInvites } from './invites.js';
import { setStanding } from './members.js';
import { findOwnMember, membershipsOf } from './queries.js';

const contactsOf = prepared((db, p) =>
  db
    .selectFrom('members')
    .select(['display_name', 'phone'])
    .where('company_id', '=', p.company_id)
    .where('role', 'in', ['owner', 'admin'])
    .where('active', '=', true)
    .where('id', '<>', p.id)
    .orderBy('created_at'),
);

const alertPosition = prepared((db, p) => db.selectFrom('members').select('alert_seq').where('id', '=', p.id));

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

export async function describeCaller({ db, clock }, caller) {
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
  };
}

const NO_DEVICE = { push_token: null, push_platform: null };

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

export const changeSelf = ({ db, clock }, caller, { push_token, push_platform, ...change }) =>
  inCompany(db, caller.company.id, async (tx) => {
    const { id } = caller.member;
    await keepFormerNames(tx, 'members', id, change, toIso(clock.now()));
    if (Object.keys(change).length > 0) await tx.updateTable('members').set(change).where('id', '=', id).execute();
    if (push_token !== undefined) await registerDevice(tx, caller, { push_token, push_platform, now: clock.now() });
    return findOwnMember(tx, id);
  });

/** Nothing more reaches the device, but its token can still finish uploading. */
export async function forgetDevice({ db, alerts }, { tokenId }) {
  await db.updateTable('tokens').set(NO_DEVICE).where('id', '=', tokenId).execute();
  alerts.closeStreams({ tokenId });
}

/** Erases the number, its tokens and devices. Each company's records keep the name. */
export const deleteAccount = (deps, { accountId, phone }) =>
  deps.db.transact(async (tx) => {
    const places = await tx
      .selectFrom('members')
      .select(['id', 'company_id'])
      .where('auth_uid', '=', accountId)
      .orderBy('company_id')
      .execute();
    for (const place of places) await lockCompany(tx, place.company_id);
    for (const place of places) {
      const member = await findOwnMember(tx, place.id);
      await setStanding(tx, deps, member, { role: member.role, active: false, by: member });
    }
    await tx.updateTable('members').set({ phone: null }).where('auth_uid', '=', accountId).execute();
    for (const table of ['invites', 'passcodes', 'accounts']) {
      await tx.deleteFrom(table).where('phone', '=', phone).execute();
    }
  });
