import { groupDigits } from '#domain';

import { problems } from '../http/problems.js';

/** How many of each thing a company may have at once. These lists are sent whole, so they must have an end. */
export const CAPS = Object.freeze({ 'active vehicles': 5000, checklists: 200, 'pending invites': 2000 });

/** Call it under the company's lock, after the write, with the query that finds those things. */
export async function refuseOverCap(things, query) {
  const { count } = await query.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst();
  if (count > CAPS[things]) throw problems.full(things, groupDigits(CAPS[things]));
}
