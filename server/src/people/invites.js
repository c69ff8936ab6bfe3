import { randomUUID } from 'node:crypto';

import { DAY, SPANS, isAdminRole, toIso } from '#domain';

import { bindToken } from '../auth/tokens.js';
import { problems } from '../core/problems.js';
import { CAPS, refuseOverCap } from '../db/caps.js';
import { asCaller, inCompany } from '../db/locks.js';
import { inOwnCompany } from '../http/access.js';
import { createOnce } from '../http/idempotency.js';
import { refuseIfCompanyFull } from './capacity.js';
import { memberWithPhone, readMobile } from './numbers.js';
import { findOwnMember, joinCompany, refuseOldSignIn } from './queries.js';

/** How long an expired invite is still listed, so that it can be renewed. */
const RENEWABLE = 30 * DAY;

const findInvite = (db, id) => db.selectFrom('invites').selectAll().where('id', '=', id).executeTakeFirst();

export const pendingInvites = (db, now) =>
  db.selectFrom('invites').where('status', '=', 'pending').where('expires_at', '>', toIso(now));

/** Withdraws a company's pending invites whose `column` has this value. */
export const revokeInvites = (tx, companyId, column, value) =>
  tx
    .updateTable('invites')
    .set({ status: 'revoked' })
    .where('company_id', '=', companyId)
    .where('status', '=', 'pending')
    .where(column, '=', value)
    .execute();

export const listInvites = ({ db, clock }, caller, { include_expired }) =>
  pendingInvites(db, clock.now() - (include_expired ? RENEWABLE : 0))
    .selectAll()
    .where('company_id', '=', caller.company.id)
    .orderBy('created_at', 'desc')
    .limit(CAPS['pending invites'])
    .execute();

export const newInvite = (caller, { client_id, phone, role, display_name }, now) => ({
  id: client_id ?? randomUUID(),
  company_id: caller.company.id,
  phone,
  role,
  display_name: display_name || null,
  status: 'pending',
  invited_by: caller.member.id,
  created_at: toIso(now),
  expires_at: toIso(now + SPANS.inviteLife),
});

/** A new invite to a number replaces the one that it had. */
export function createInvite(deps, caller, { client_id, phone: typed, role, display_name }) {
  const phone = readMobile(deps, caller, typed);
  const { db, clock, alerts } = deps;
  const now = clock.now();
  const companyId = caller.company.id;
  const invite = newInvite(caller, { client_id, phone, role, display_name }, now);
  return createOnce({
    create: () =>
      asCaller(db, caller, async (tx) => {
        const member = await memberWithPhone(tx, companyId, phone);
        if (member?.active) throw problems.alreadyMember();
        if (isAdminRole(member?.role) && caller.member.role !== 'owner') throw problems.formerAdmin();
        await refuseIfCompanyFull(tx, companyId, null, role);
        await revokeInvites(tx, companyId, 'phone', phone);
        await tx.insertInto('invites').values(invite).execute();
        await refuseOverCap('pending invites', pendingInvites(tx, now).where('company_id', '=', companyId));
        tx.afterCommit(() => alerts.changed(companyId));
        return invite;
      }),
    find: () => findInvite(db, invite.id),
    isOwn: (stored) => stored.company_id === companyId,
    present: (stored) => stored,
  });
}

export const revokeInvite = ({ db, alerts }, caller, id) =>
  asCaller(db, caller, async (tx) => {
    const invite = inOwnCompany(caller, await findInvite(tx, id), 'Invite');
    if (invite.status === 'accepted') throw problems.inviteAccepted();
    await revokeInvites(tx, invite.company_id, 'id', id);
    tx.afterCommit(() => alerts.changed(invite.company_id));
    return { ...invite, status: 'revoked' };
  });

export async function acceptInvite({ db, clock, alerts }, caller, id, { display_name }) {
  const now = clock.now();
  const { phone, company_id: companyId } = (await findInvite(db, id)) ?? {};
  if (phone !== caller.phone) throw problems.notFound('Invite');

  return inCompany(db, companyId, async (tx) => {
    await caller.confirm(tx);
    const invite = await findInvite(tx, id);
    const member = await memberWithPhone(tx, companyId, phone);
    const isRepeat = invite.status === 'accepted' && member?.active;
    const isOpen = invite.status === 'pending' && invite.expires_at > toIso(now);
    if (!isRepeat && !isOpen) throw problems.inviteClosed();
    refuseOldSignIn(caller, member);
    if (!member?.active) await refuseIfCompanyFull(tx, companyId, null, invite.role);

    const name = display_name || invite.display_name;
    const joining = { companyId, role: invite.role, name, now, signed_out_at: member?.signed_out_at };
    const memberId = member?.active ? member.id : await joinCompany(tx, caller, joining);
    await tx.updateTable('invites').set({ status: 'accepted' }).where('id', '=', id).execute();
    await bindToken(tx, caller, memberId);
    tx.afterCommit(() => alerts.changed(companyId));
    return { created: !isRepeat, record: await findOwnMember(tx, memberId) };
  });
}
