import { randomUUID } from 'node:crypto';

import { toIso } from '#domain';

import { tryPasscode } from '../auth/passcodes.js';
import { issueToken, makeRoomForToken } from '../auth/tokens.js';
import { problems } from '../core/problems.js';
import { findOwnMember, membershipsOf } from './queries.js';

/** A new token that acts as the member. With none named, it is the account's newest membership, if it has one. */
export async function openSession(db, { accountId, memberId, now }) {
  const id = memberId ?? (await membershipsOf(db, accountId)).at(-1)?.member_id ?? null;
  await makeRoomForToken(db, { accountId, memberId: id });
  const token = await issueToken(db, { accountId, memberId: id, now });
  return { token, member: id && (await findOwnMember(db, id)) };
}

export async function signIn(deps, { phone, code }) {
  const now = deps.clock.now();
  const { refusal, session } = await deps.db.transact(async (tx) => {
    const wrong = await tryPasscode(tx, deps, { phone, code });
    if (wrong) return { refusal: wrong };
    const account = await tx
      .insertInto('accounts')
      .values({ id: randomUUID(), phone, created_at: toIso(now) })
      .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
      .returning('id')
      .executeTakeFirst();
    return { session: await openSession(tx, { accountId: account.id, now }) };
  });
  if (refusal) throw refusal;
  return session;
}

export async function switchCompany({ db, clock }, caller, memberId) {
  const memberships = await membershipsOf(db, caller.accountId);
  if (!memberships.some((each) => each.member_id === memberId)) throw problems.notFound('Membership');
  return db.transact((tx) => openSession(tx, { accountId: caller.accountId, memberId, now: clock.now() }));
}

export async function signOut({ db, alerts }, { tokenId }) {
  await db.deleteFrom('tokens').where('id', '=', tokenId).execute();
  alerts.closeStreams({ tokenId });
}
