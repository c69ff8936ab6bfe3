import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { stringify } from 'csv-stringify/sync';

import { toIso, wallClock } from '#domain';

import { utcOffsets } from '../core/zones.js';

/** Few enough to read and word in a few milliseconds, between other requests. */
const BATCH = 200;

/** Excel spills what is over 32,767 characters into other cells. */
const LONGEST_CELL = 32_000;

const shortened = (text) =>
  text.length > LONGEST_CELL ? `${text.slice(0, LONGEST_CELL)}… (the rest is in the app)` : text;

const FORMAT = {
  record_delimiter: 'windows',
  quoted_string: true,
  escape_formulas: true,
  cast: { string: shortened, number: (number) => ({ value: String(number), escape_formulas: false }) },
};

async function* linesOf({ db, clock }, caller, { read, withDetails, columns }, filters) {
  const { company } = caller;
  const offsets = utcOffsets(company, clock.now());
  const when = (time) => time && toIso(wallClock(offsets, time)).slice(0, 16).replace('T', ' ');
  const cells = Object.values(columns);
  // The byte order mark tells Excel that this is UTF-8.
  yield stringify([[...Object.keys(columns), 'Time zone', 'Record']], { ...FORMAT, bom: true });
  const rowOf = (record) => [...cells.map((cell) => cell(record, when)), company.timezone, record.id];
  let cursor;
  do {
    const page = await read(db, caller, { ...filters, cursor }, BATCH);
    for await (const records of withDetails(db, page.items)) {
      yield stringify(records.map(rowOf), FORMAT);
      await nextTurn();
    }
    cursor = page.next_cursor;
  } while (cursor);
}

/** Every record of one of lists.js that matches, newest first. A batch is read only once the last has been sent. */
export const csvOf = (deps, caller, list, filters) =>
  Readable.from(linesOf(deps, caller, list, filters), { objectMode: false });
