import { groupDigits } from '#domain';

import { problems } from '../core/problems.js';

/**
 * How many of each thing a company may have at once. These lists are sent whole, and every alert is written for each
 * admin, so they must have an end.
 */
export const CAPS = Object.freeze({
  'active vehicles': 5000,
  'vehicles, counting archived ones': 25_000,
  'active people': 5000,
  'people, counting deactivated ones': 25_000,
  'owners and admins': 200,
  checklists: 200,
  'items on its checklists, counting drafts': 10_000,
  'pending invites': 5000,
});

/** What one person may have. Only `companies` refuses more: in the others, the oldest gives way. */
export const PERSONAL_CAPS = Object.freeze({ companies: 100, invitesShown: 50, tokens: 50, streamsOnAToken: 10 });

export const countOf = async (query) => (await query.select((eb) => eb.fn.countAll().as('count')).execute())[0].count;

/**
 * Call it under the company's lock, with the query that finds those things.
 * @param {number} [toCome] how many are yet to be written
 */
export async function refuseOverCap(things, query, toCome = 0) {
  if ((await countOf(query)) + toCome > CAPS[things]) throw problems.full(things, groupDigits(CAPS[things]));
}
