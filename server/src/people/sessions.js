import { toIso } from '#domain';

import { tryPasscode } from '../auth/passcodes.js';
import { endTokens, issueToken, makeRoomForToken } from '../auth/tokens.js';
import { problems } from '../core/problems.js';
import { provedAccountFor } from './numbers.js';
import { findOwnMember, lockMembersOf, refuseOldSignIn } from './queries.js';

/** The account's active members that a passcode typed at `verifiedAt` is recent enough for. */
const membersOpenTo = (db, { accountId, verifiedAt }) =>
  db
    .selectFrom('members')
    .select('id')
    .where('auth_uid', '=', accountId)
    .where('active', '=', true)
    .where((eb) => eb('signed_out_at', 'is', null).or('signed_out_at', '<=', verifiedAt))
    .orderBy('created_at');

/** A new token that acts as the member. With none named, it is the account's newest membership, if it has one. */
export async function openSession(db, { accountId, verifiedAt }, now, memberId) {
  const id = memberId ?? (await membersOpenTo(db, { accountId, verifiedAt }).execute()).at(-1)?.id ?? null;
  await makeRoomForToken(db, { accountId, memberId: id });
  const token = await issueToken(db, { accountId, memberId: id, verifiedAt, now });
  return { token, member: id && (await findOwnMember(db, id)) };
}

export async function signIn(deps, { phone, code }) {
  const now = deps.clock.now();
  const { refusal, session } = await deps.db.transact(async (tx) => {
    const wrong = await tryPasscode(tx, deps, { phone, code });
    if (wrong) return { refusal: wrong };
    const holder = { accountId: await provedAccountFor(tx, phone, toIso(now)), verifiedAt: toIso(now) };
    return { session: await openSession(tx, holder, now) };
  });
  if (refusal) throw refusal;
  return session;
}

export function switchCompany({ db, clock }, caller, memberId) {
  return db.transact(async (tx) => {
    await caller.confirm(tx);
    const member = await tx
      .selectFrom('members')
      .select('signed_out_at')
      .where('id', '=', memberId)
      .where('auth_uid', '=', caller.accountId)
      .where('active', '=', true)
      .executeTakeFirst();
    if (!member) throw problems.notFound('Membership');
    refuseOldSignIn(caller, member);
    return openSession(tx, caller, clock.now(), memberId);
  });
}

export async function signOut({ db, alerts }, { tokenId }) {
  await db.deleteFrom('tokens').where('id', '=', tokenId).execute();
  alerts.closeStreams({ tokenId });
}

/** Ends the caller's other tokens, in every company. */
export const signOutOtherDevices = ({ db, clock, alerts }, caller) =>
  db.transact(async (tx) => {
    const members = await lockMembersOf(tx, caller);
    const { accountId, tokenId } = caller;
    const others = (tokens) => tokens.where('account_id', '=', accountId).where('id', '<>', tokenId);
    await endTokens(tx, others, 'signed_out', toIso(clock.now()));
    tx.afterCommit(() => members.forEach(({ id }) => alerts.closeStreams({ memberId: id })));
  });

/** Ends a member's tokens, and keeps those that their devices hold for other companies from switching to this one. */
export async function signOutMember(tx, { alerts }, memberId, reason, now) {
  await endTokens(tx, (tokens) => tokens.where('member_id', '=', memberId), reason, now);
  await tx.updateTable('members').set({ signed_out_at: now }).where('id', '=', memberId).execute();
  tx.afterCommit(() => alerts.closeStreams({ memberId }));
}
