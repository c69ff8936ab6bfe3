import { toIso } from '#domain';

import { prepared } from '../db/prepared.js';

// A route is failing from an attempt that fails until one that works. An outage or a refused login is kept for everyone;
// any other refusal only for its number or device, so that one bad number raises no warning in other companies.

const EVERYONE = 'everyone';

const failingScopes = prepared((db, p) => db.selectFrom('route_failures').select('scope').where('route', '=', p.route));

/**
 * @param {{scope?: string, outcome: object}[]} results oldest first. `scope` is the member's or the token's id
 * @returns {Promise<boolean>} whether anything started or stopped failing
 */
export async function noteResults(tx, route, results, now) {
  if (results.length === 0) return false;
  const problems = new Map();
  for (const { scope, outcome } of results) {
    if (!outcome.problem) problems.set(EVERYONE, null);
    const affected = outcome.affectsAll && outcome.problem ? EVERYONE : scope;
    if (affected) problems.set(affected, outcome.problem);
  }
  const before = new Set((await failingScopes(tx, { route })).map((row) => row.scope));
  // In order, so that two servers can't deadlock.
  for (const scope of [...problems.keys()].sort()) {
    const problem = problems.get(scope);
    if (problem) {
      await tx
        .insertInto('route_failures')
        .values({ route, scope, problem, since: toIso(now) })
        .onConflict((conflict) => conflict.columns(['route', 'scope']).doUpdateSet({ problem }))
        .execute();
    } else if (before.has(scope)) {
      await tx.deleteFrom('route_failures').where('route', '=', route).where('scope', '=', scope).execute();
    }
  }
  return [...problems].some(([scope, problem]) => Boolean(problem) !== before.has(scope));
}

/** @returns {Promise<{problem: string, since: string, scope: string}[]>} what affects any of `scopes`, oldest first */
export const failuresOf = (db, route, scopes) =>
  db
    .selectFrom('route_failures')
    .select(['problem', 'since', 'scope'])
    .where('route', '=', route)
    .where('scope', 'in', [EVERYONE, ...scopes])
    .orderBy('since')
    .execute();
