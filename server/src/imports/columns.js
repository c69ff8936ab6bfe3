import { isDeepStrictEqual } from 'node:util';

import { LIMITS, searchKey } from '#domain';

import { FileProblem, tooManyRows } from './sheets.js';

/** "Rego (required)" and "rego" name the same column, as do "Rego #" and "Rego No.". */
const wordOf = (cell) =>
  searchKey(
    String(cell ?? '')
      .replace(/\(.*\)/, '')
      .replace('#', 'no'),
  );

/** "Rego No." is a registration, but "Driver No." is not a name, nor "Item No." an item. */
const wordFor = (field, cell, { numbered }) =>
  numbered.includes(field) ? wordOf(cell).replace(/(?<=.{3})(numbers?|num|no)$/, '') : wordOf(cell);

/** The columns that a line names, as `{field: index}`. Where several words for a field are there, the first listed wins. */
function columnsNamed(cells, kind) {
  const places = Object.entries(kind.words).map(([field, list]) => {
    const named = cells.map((cell) => wordFor(field, cell, kind));
    return [field, list.map((word) => named.indexOf(wordFor(field, word, kind))).find((index) => index >= 0)];
  });
  return Object.fromEntries(places.filter(([, index]) => index !== undefined));
}

const countOf = ({ columns }) => Object.keys(columns).length;

const bestFirst = (a, b) => countOf(b) - countOf(a) || b.header.cells.length - a.header.cells.length;

/** Those of some lines that name the column that must be there, each with all the columns that it names. */
function headersAmong(lines, kind) {
  const wordIn = (cell) => wordFor(kind.required, cell, kind);
  const words = new Set(kind.words[kind.required].map(wordIn));
  return lines
    .filter(({ cells }) => cells.some((cell) => cell && words.has(wordIn(cell))))
    .map((header) => ({ header, columns: columnsNamed(header.cells, kind) }));
}

/** The line of a table that names the most columns. */
function headerOf(table, kind) {
  const [best] = headersAmong(table.head, kind).sort((a, b) => countOf(b) - countOf(a));
  return best && { table, ...best };
}

function refuseTwoOfAColumn({ header: { line, cells }, columns }, kind) {
  for (const [field, index] of Object.entries(columns)) {
    const alike = cells.filter((cell) => wordFor(field, cell, kind) === wordFor(field, cells[index], kind));
    if (alike.length === 1) continue;
    throw new FileProblem(`Two columns could be meant: "${alike[0]}" and "${alike[1]}". Rename or remove one.`, {
      line,
    });
  }
}

/** In a list of free text, a line such as "Checks" is no reason to take all that is above it for a title. */
function refuseHeaderInList({ table, header }, kind) {
  const above = table.head.filter(({ line }) => line < header.line);
  if (!kind.freeText || above.length < 2 || header.cells.filter(wordOf).length > 1) return;
  throw new FileProblem(
    `"${header.cells.find(wordOf)}" reads as a column's name, which would leave out the lines above it. Reword it, or remove them.`,
    { line: header.line },
  );
}

/** The lines under a header. It may come again, as on each printed page, but a table with other columns may not. */
function linesUnder({ table, header, columns }, kind) {
  const lines = table.lines();
  const headers = headersAmong(lines, kind);
  const isAgain = (each) => isDeepStrictEqual(each.columns, columns);
  const other = headers.find((each) => countOf(each) > 1 && !isAgain(each));
  if (other) {
    const message = `Line ${header.line} names other columns than this one does. Import each table on its own.`;
    throw new FileProblem(message, { line: other.header.line });
  }
  const again = new Set(headers.filter(isAgain).map((each) => each.header));
  return lines.filter((each) => each.line > header.line && !again.has(each));
}

function withHeader(tables, kind) {
  const found = tables.map((table) => headerOf(table, kind)).filter(Boolean);
  const sheets = found.map(({ table }) => table.sheet).filter(Boolean);
  if (sheets.length > 1) {
    throw new FileProblem(
      `More than one sheet could be meant: ${sheets.join(', ')}. Import each as a file of its own.`,
    );
  }
  if (found.length === 0) return null;
  const [best] = found.sort(bestFirst);
  refuseTwoOfAColumn(best, kind);
  refuseHeaderInList(best, kind);
  const { header, columns } = best;
  return {
    columns,
    width: header.cells.length,
    ignored: header.cells.filter((cell, index) => wordOf(cell) && !Object.values(columns).includes(index)).map(String),
    lines: linesUnder(best, kind),
  };
}

/** Rows that were pasted without their header are taken only where their cells show what they are. */
function withoutHeader(tables, kind) {
  const filled = tables.filter(({ head }) => head.length > 0);
  const namesOthers = filled.some(({ head }) => countOf({ columns: columnsNamed(head[0].cells, kind) }) > 1);
  const hasManySheets = filled.length > 1 && Boolean(filled[0].sheet);
  for (const table of namesOthers || hasManySheets ? [] : filled) {
    const columns = kind.columnsOf(table.head.map(({ cells }) => cells.map((cell) => String(cell ?? '').trim())));
    if (columns) return { columns, width: countOf({ columns }), ignored: [], lines: table.lines() };
  }
  // An open quotation mark may have taken in the header, and then this names it.
  const isEmpty = tables.every((table) => table.lines().length === 0);
  throw new FileProblem(isEmpty ? 'There is nothing in this.' : kind.headerNeeded, { line: filled[0]?.head[0].line });
}

/**
 * Finds a kind of import's columns in one of a file's tables.
 * @returns {{columns: Record<string, number>, width: number, ignored: string[], lines: object[]}} `ignored` names the
 *   columns that mean nothing here
 */
export function findColumns(tables, kind) {
  const found = withHeader(tables, kind) ?? withoutHeader(tables, kind);
  if (found.lines.length > LIMITS.importRows) throw tooManyRows();
  return found;
}
