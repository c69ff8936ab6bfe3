import { isDeepStrictEqual } from 'node:util';

import { Problem } from '../core/problems.js';
import { refuseRow, textOf } from './cells.js';
import { findColumns } from './columns.js';
import { KINDS } from './kinds.js';
import { FileProblem, tablesIn } from './sheets.js';

const TOTAL = /^(grand )?totals?\b[\s:\d]*(vehicles|people|drivers|items)?[\s:\d]*$/i;
const FOOTER = /^(page \d+( of \d+)?|\d+ (vehicles|people|drivers|items))$/i;

const isBlank = (cell) => String(cell ?? '').trim() === '';

function isTotal({ cells }) {
  const first = String(cells.find((cell) => !isBlank(cell))).trim();
  return TOTAL.test(first) || FOOTER.test(first);
}

function cellsByField(cells, { columns, width }) {
  if (!cells.slice(width).every(isBlank)) {
    refuseRow('This line has more cells than there are columns. Put quotation marks around any text with a comma.');
  }
  return Object.fromEntries(Object.entries(columns).map(([field, index]) => [field, textOf(cells[index])]));
}

/** A row that is there twice counts once, unless the two differ. */
function rowsOf(table, kind, context) {
  const [byKey, problems] = [new Map(), []];
  for (const { line, cells } of table.lines.filter((each) => !isTotal(each))) {
    try {
      const row = kind.rowOf(cellsByField(cells, table), context);
      if (!row) continue;
      const first = byKey.get(kind.keyOf(row));
      if (!first) byKey.set(kind.keyOf(row), { line, ...row });
      else if (!isDeepStrictEqual(first, { line: first.line, ...row })) {
        refuseRow(`${row[kind.required]} is also on line ${first.line}, with other details. Remove one.`);
      }
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      problems.push(...Object.values(error.extra.fields).map((message) => ({ line, message })));
    }
  }
  if (byKey.size + problems.length === 0) throw new FileProblem('There is nothing under the names of the columns.');
  return { rows: [...byKey.values()], problems, ignored_columns: table.ignored };
}

/**
 * A file's rows, each with its `line`, and its problems. It runs on a thread of its own (see readFile.js).
 * @param {{kind: string, bytes: Uint8Array, context: object}} task
 * @returns {Promise<{rows: object[], problems: object[], ignored_columns: string[]}|{tooLarge: string}>}
 */
export default async function readRows({ kind, bytes, context }) {
  try {
    return rowsOf(findColumns(await tablesIn(Buffer.from(bytes)), KINDS[kind]), KINDS[kind], { ...context });
  } catch (error) {
    if (!(error instanceof FileProblem)) throw error;
    const { line, message, tooLarge } = error;
    return tooLarge ? { tooLarge: message } : { rows: [], problems: [{ line, message }], ignored_columns: [] };
  }
}
