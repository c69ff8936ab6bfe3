import { hash, randomBytes, randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { HOUR, SPANS, toIso } from '#domain';

import { problems } from '../core/problems.js';
import { PERSONAL_CAPS } from '../db/caps.js';
import { isOutage } from '../db/errors.js';
import { batchedLookup } from '../db/lookups.js';
import { preparedForEach } from '../db/prepared.js';

/** A token's last use is noted this often at most, so that reads don't each cost a write. */
const USE_PRECISION = HOUR;

const digest = (token) => hash('sha256', token);

const MEMBER_COLUMNS = [
  'company_id',
  'role',
  'display_name',
  'deactivated_at',
  'name',
  'timezone',
  'companies.created_at',
];

const tokensByHash = preparedForEach({ key: 'text' }, (db, p) =>
  db
    .selectFrom('tokens')
    .innerJoin('accounts', 'accounts.id', 'tokens.account_id')
    .leftJoin('members', 'members.id', 'tokens.member_id')
    .leftJoin('companies', 'companies.id', 'members.company_id')
    .select(['tokens.id', 'account_id', 'member_id', 'last_used_at', 'accounts.phone'])
    .select(['verified_at', 'ended_at', 'ended_reason', ...MEMBER_COLUMNS])
    .where('hash', '=', p.key),
);

const findToken = batchedLookup(tokensByHash);

/** @param {{verifiedAt: string}} holder `verifiedAt` is when they last proved their number with a passcode */
export async function issueToken(db, { accountId, memberId, verifiedAt, now }) {
  const token = randomBytes(32).toString('base64url');
  const times = { created_at: toIso(now), last_used_at: toIso(now), verified_at: verifiedAt };
  const row = { id: randomUUID(), hash: digest(token), account_id: accountId, member_id: memberId, ...times };
  await db.insertInto('tokens').values(row).execute();
  return token;
}

/**
 * Makes room for one more of a member's tokens, or a newcomer's, by revoking those that have gone unused longest. A
 * phone that held one gets a 401, and keeps its queue until that member signs in on it again.
 */
export function makeRoomForToken(db, { accountId, memberId }) {
  const theirs = (query) =>
    query.where('account_id', '=', accountId).where('member_id', memberId ? '=' : 'is', memberId);
  const kept = theirs(db.selectFrom('tokens'))
    .select('id')
    .orderBy('last_used_at', 'desc')
    .limit(PERSONAL_CAPS.tokens - 1);
  return theirs(db.deleteFrom('tokens')).where('id', 'not in', kept).execute();
}

/** A newcomer's token takes its first member and keeps it for life. */
export const bindToken = (tx, caller, memberId) =>
  tx
    .updateTable('tokens')
    .set({ member_id: memberId })
    .where('id', '=', caller.tokenId)
    .where('member_id', 'is', null)
    .execute();

export const NO_DEVICE = Object.freeze({ push_token: null, push_platform: null });

/**
 * Ends tokens for good. Each can still sign out, and for a while upload earlier work: see guard.js.
 * @param {(query: object) => object} which narrows a query on tokens
 * @param {'deactivated'|'signed_out'|'number_changed'} reason
 */
export const endTokens = (tx, which, reason, now) =>
  which(tx.updateTable('tokens'))
    .set({ ended_at: now, ended_reason: reason, ...NO_DEVICE })
    .where('ended_at', 'is', null)
    .execute();

/**
 * Call before tokens are deleted with their account or company, so that their holders can be told why.
 * @param {'account_deleted'|'company_deleted'} reason
 */
export const noteDeletedTokens = (tx, which, reason, now) =>
  tx
    .insertInto('deleted_tokens')
    .columns(['hash', 'reason', 'deleted_at'])
    .expression(which(tx.selectFrom('tokens')).select(['hash', sql.lit(reason).as('reason'), sql.lit(now).as('at')]))
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** After that, for an account: its other devices may hold work that its companies are owed, so they can still upload. */
export const keepOtherDevicesUploading = (tx, { accountId, tokenId }) =>
  tx
    .updateTable('deleted_tokens')
    .from('tokens')
    .set((eb) => ({ member_id: eb.ref('tokens.member_id'), ended_at: eb.ref('tokens.ended_at') }))
    .whereRef('tokens.hash', '=', 'deleted_tokens.hash')
    .where('tokens.account_id', '=', accountId)
    .where('tokens.id', '<>', tokenId)
    .execute();

/** A full disk must not stop anyone from reading. */
async function noteUse(db, id, now) {
  try {
    await db.updateTable('tokens').set('last_used_at', toIso(now)).where('id', '=', id).execute();
  } catch (error) {
    if (!isOutage(error)) throw error;
  }
}

async function findLiveToken({ db, clock }, hash) {
  const row = await findToken(db, hash);
  if (!row) return undefined;
  const unused = clock.now() - Date.parse(row.last_used_at);
  if (unused > SPANS.tokenLife) throw problems.notSignedIn();
  if (unused > USE_PRECISION) await noteUse(db, row.id, clock.now());
  return row;
}

/** A deleted account's token, as an ended one with no `id`. Any other that is unknown is refused. */
async function findDeletedToken(db, hash) {
  const row = await db
    .selectFrom('deleted_tokens')
    .leftJoin('members', 'members.id', 'deleted_tokens.member_id')
    .leftJoin('companies', 'companies.id', 'members.company_id')
    .select(['reason as ended_reason', 'ended_at', 'members.id as member_id', ...MEMBER_COLUMNS])
    .where('hash', '=', hash)
    .executeTakeFirst();
  if (!row?.member_id) throw problems.notSignedIn(row?.ended_reason);
  return row;
}

/**
 * Who a request's Authorization header speaks for, or a 401. `member` and `company` are null for a newcomer. `ended`
 * is set once the token has been ended, and its member then counts as not `active`, even if they have been brought back.
 */
export async function findCaller({ db, clock }, authorization = '') {
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  if (!token) throw problems.notSignedIn();
  const row = (await findLiveToken({ db, clock }, digest(token))) ?? (await findDeletedToken(db, digest(token)));

  const { member_id, company_id, role, display_name, deactivated_at, name, timezone, created_at } = row;
  const endedAt = row.ended_at ?? deactivated_at;
  return {
    tokenId: row.id,
    accountId: row.account_id,
    phone: row.phone,
    verifiedAt: row.verified_at,
    ended: endedAt && { at: endedAt, reason: row.ended_reason },
    member: member_id && { id: member_id, company_id, role, display_name, active: !endedAt, deactivated_at },
    company: member_id && { id: company_id, name, timezone, created_at },
  };
}
