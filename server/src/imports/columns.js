import { LIMITS, searchKey } from '#domain';

import { FileProblem, tooManyRows } from './sheets.js';

/** "Rego No. (required)" and "rego" name the same column. */
const wordOf = (cell) => searchKey(String(cell ?? '').replace(/\(.*\)/, '')).replace(/(?<=.{3})(numbers?|num|no)$/, '');

/** The columns that a line names, as `{field: index}`. Where several words for a field are there, the first listed wins. */
function columnsNamed(cells, { words }) {
  const named = cells.map(wordOf);
  const places = Object.entries(words).map(([field, list]) => [
    field,
    list.map((word) => named.indexOf(wordOf(word))).find((index) => index >= 0),
  ]);
  return Object.fromEntries(places.filter(([, index]) => index !== undefined));
}

const countOf = ({ columns }) => Object.keys(columns).length;

const bestFirst = (a, b) => countOf(b) - countOf(a) || b.header.cells.length - a.header.cells.length;

/** The line of a table that names the most columns, among them the one that must be there. */
const headerOf = (table, kind) =>
  table.head
    .map((header) => ({ table, header, columns: columnsNamed(header.cells, kind) }))
    .filter(({ columns }) => kind.required in columns)
    .sort((a, b) => countOf(b) - countOf(a))[0];

function refuseTwoOfAColumn({ header: { line, cells }, columns }) {
  const twice = Object.values(columns).find((index) => cells.findLastIndex((cell) => cell === cells[index]) > index);
  if (twice === undefined) return;
  throw new FileProblem(`Two columns are called "${cells[twice]}". Rename or remove one.`, { line });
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
  refuseTwoOfAColumn(best);
  const { table, header, columns } = best;
  const isHeaderAgain = ({ cells }) => Object.values(columns).every((index) => cells[index] === header.cells[index]);
  return {
    columns,
    width: header.cells.length,
    ignored: header.cells.filter((cell, index) => wordOf(cell) && !Object.values(columns).includes(index)).map(String),
    lines: table.lines().filter((each) => each.line > header.line && !isHeaderAgain(each)),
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
