import { LIMITS } from '#domain';

import { problems } from '../core/problems.js';
import { isUuid } from './jsonSchemas.js';

const isTime = (text) => /^[12]\d{3}-/.test(text) && new Date(text).toJSON() === text;

/** The date and id of the last row of the page before. */
export function readCursor(cursor) {
  const [at, id] = Buffer.from(cursor, 'base64url').toString().split(' ');
  if (!isTime(at) || !isUuid(id)) throw problems.invalid({ cursor: 'cursor is not one that this list gave.' });
  return { at, id };
}

/** A page from up to one row more than it holds; the extra row shows that another page follows. */
export function pageOf(rows, dateColumn, size = LIMITS.pageSize) {
  const items = rows.slice(0, size);
  const last = items.at(-1);
  const more = rows.length > items.length;
  return { items, next_cursor: more ? Buffer.from(`${last[dateColumn]} ${last.id}`).toString('base64url') : null };
}
