import { createHash } from 'node:crypto';

import { DAY, toIso } from '#domain';
import { sql } from 'kysely';

import { limitEach } from '../core/queues.js';

// Texts cost money and anyone can create a company, so each one is counted against several daily allowances.

/** An allowance less its last fifth, which is kept for when it matters most, such as a Critical fault. */
const routineShare = (limit) => Math.ceil(limit * 0.8);

const dayOf = (now) => toIso(now).slice(0, 10);
const hashed = (text) => createHash('sha256').update(text).digest('base64url').slice(0, 22);

export const secondsUntilReset = (now) => Math.ceil((DAY - (now % DAY)) / 1000);

/** @typedef {{name: string, of?: string, limit: number}} Allowance `name` is the setting that gives `limit` */

const scopeOf = ({ name, of = '' }) => `${name}:${hashed(of)}`;

/** Only the passcodes of members and invited people may dip into the reserve, so a flood of anything else can't lock them out. */
const serverAllowance = (caps, useReserve) => ({
  name: 'TEXTS_PER_DAY',
  limit: caps.textsPerServer - (useReserve ? 0 : caps.memberReserve),
});

/** One pool for all but established companies (see strangers.js). Its last twentieth is kept for Critical faults. */
const strangersAllowance = ({ textsForStrangers: limit }, isCritical) => ({
  name: 'TEXTS_FOR_STRANGERS',
  limit: isCritical ? limit : Math.ceil(limit * 0.95),
});

export function alertTextAllowances(caps, { phone, company_id, isTrusted }, severity) {
  const share = (limit) => (severity === 'critical' ? limit : routineShare(limit));
  return [
    { name: 'TEXTS_PER_NUMBER', of: phone, limit: share(caps.textsPerNumber) },
    { name: 'TEXTS_PER_COMPANY', of: company_id, limit: share(caps.textsPerCompany) },
    ...(isTrusted ? [] : [strangersAllowance(caps, severity === 'critical')]),
    serverAllowance(caps, false),
  ];
}

/** One address gets only a share of a number's passcodes, so a stranger there can't use them all up. */
export const numberPasscodes = ({ passcodesPerNumber: limit }, { phone, address }) => [
  { name: 'PASSCODES_PER_NUMBER', of: phone, limit },
  { name: 'PASSCODES_PER_NUMBER, from one address', of: `${phone} ${address}`, limit: routineShare(limit) },
];

const NO_LIMIT = 2 ** 31 - 1;

const NEW_NUMBER_CODES = 10;
const OWN_CODES = 3;
const SPONSORED_CODES = 20;

/**
 * The ways in which a passcode can stay out of the strangers' allowance: any one list will do. Anyone can ask for a
 * number's passcodes, so only its first few do, and then the one that it is owed each hour.
 * @returns {Allowance[][]}
 */
export function ownPasscodes({ phone, isOwed, isTrusted, sponsors }) {
  const own = { name: 'OWN_CODES', of: phone, limit: isOwed ? NO_LIMIT : OWN_CODES };
  const sponsored = ({ phone: of, people }) => ({
    name: 'SPONSORED_CODES',
    of,
    limit: Math.max(SPONSORED_CODES, people),
  });
  return isTrusted ? [[own]] : sponsors.map((sponsor) => [own, sponsored(sponsor)]);
}

/**
 * With `isOwed`, the number's own allowances count this passcode but can't refuse it. `askedBy` is the present number of
 * a member who is moving to this one. With `isOwn`, one of `ownPasscodes` has paid for it.
 */
export const passcodeAllowances = (caps, { phone, address, askedBy, isKnown, isOwn, isOwed }) => [
  ...(askedBy ? [{ name: 'NEW_NUMBER_CODES', of: askedBy, limit: NEW_NUMBER_CODES }] : []),
  ...numberPasscodes(caps, { phone, address }).map((each) => (isOwed ? { ...each, limit: NO_LIMIT } : each)),
  { name: 'PASSCODES_PER_ADDRESS', of: address, limit: caps.passcodesPerAddress },
  ...(isKnown ? [] : [{ name: 'PASSCODES_TO_NEWCOMERS', limit: caps.passcodesToNewcomers }]),
  ...(isOwn ? [] : [strangersAllowance(caps, false)]),
  serverAllowance(caps, isKnown),
];

/** Spent by the one alert a day that tells a company of a cap. */
export const capNotice = (companyId) => ({ name: 'CAP_NOTICE', of: companyId, limit: 1 });

const countOf = (query, allowance, now) => query.where('day', '=', dayOf(now)).where('scope', '=', scopeOf(allowance));

/**
 * Takes one from every allowance, or from none. Each count stays locked until `tx` ends, so parallel senders can't
 * overshoot; every list takes them in the same order, so they can't deadlock.
 * @returns {Promise<Allowance|null>} the allowance that has run out
 */
export async function spend(tx, allowances, now) {
  for (const [index, allowance] of allowances.entries()) {
    const taken = await tx
      .insertInto('daily_counts')
      .values({ day: dayOf(now), scope: scopeOf(allowance), used: 1 })
      .onConflict((conflict) =>
        conflict
          .columns(['day', 'scope'])
          .doUpdateSet({ used: sql`daily_counts.used + 1` })
          .where('daily_counts.used', '<', allowance.limit),
      )
      .returning('used')
      .executeTakeFirst();
    if (!taken) {
      await refund(tx, allowances.slice(0, index), now);
      return allowance;
    }
  }
  return null;
}

const fewAtOnce = limitEach(2);

/**
 * A transaction in which to `spend`. All count against the same caps, so on PostgreSQL a flood of them would wait there
 * with every connection.
 * @param {'passcode'|'alert'} kind neither waits behind the other
 */
export const transactToSpend = (db, kind, work) =>
  db.isPostgres ? fewAtOnce(kind, () => db.transact(work)) : db.transact(work);

export async function refund(tx, allowances, now) {
  for (const allowance of allowances) {
    await countOf(tx.updateTable('daily_counts'), allowance, now)
      .set({ used: sql`used - 1` })
      .execute();
  }
}

export async function isSpent(db, allowance, now) {
  const count = await countOf(db.selectFrom('daily_counts'), allowance, now).select('used').executeTakeFirst();
  return count?.used >= allowance.limit;
}

export const forgetOldCounts = ({ db, clock }) =>
  db.deleteFrom('daily_counts').where('day', '<', dayOf(clock.now())).execute();
