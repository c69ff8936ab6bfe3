import { CsvError, parse } from 'csv-parse/sync';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';

import { groupDigits, LIMITS } from '#domain';

// A file's bytes as tables of lines, `{line, cells}`, without the empty ones. `line` is a spreadsheet's row number.

/** Something wrong with a whole file, or with `line` and so with all that follows. */
export class FileProblem extends Error {
  constructor(message, { line = null, tooLarge = false } = {}) {
    super(message);
    Object.assign(this, { line, tooLarge });
  }
}

export const tooManyRows = () =>
  new FileProblem(`An import takes at most ${groupDigits(LIMITS.importRows)} rows. Split it.`, { tooLarge: true });

/** How far down the columns' names are looked for. */
export const HEAD_LINES = 30;

const SEPARATORS = ['\t', ',', ';', '|'];
const UNPACK_STEP = 4096;

/** A spreadsheet that was formatted to its last row saves a million lines of separators. */
const MOST_WITH_EMPTY = 7 * LIMITS.importRows;
const MOSTLY_EMPTY = 'This file has a great many empty rows. Copy just the filled ones, and paste them.';

/** A rule of dashes is as empty as a blank line. */
const isFilled = (cells) => cells.some((cell) => /[^\s`=_|,;-]/.test(cell ?? ''));

const openQuote = (line) => new FileProblem('A quotation mark here is not closed. Close it or remove it.', { line });

/** An open quotation mark takes in the lines up to the next one, and the parser then keeps both marks. */
const hasTakenLines = (cell) => /^".*[\r\n]/s.test(cell) && cell.split('"').length % 2 === 0;

/** @param {number} most reading stops at this many lines */
function textLines(bytes, delimiter, most) {
  const lines = [];
  let records = 0;
  let problem;
  const options = {
    delimiter,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: delimiter !== '\t',
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    to: most,
    on_record(cells, { empty_lines }) {
      records += 1;
      if (records > MOST_WITH_EMPTY) throw new FileProblem(MOSTLY_EMPTY, { tooLarge: true });
      if (!isFilled(cells)) return null;
      if (cells.some(hasTakenLines)) problem ??= openQuote(records + empty_lines);
      lines.push({ line: records + empty_lines, cells });
      if (lines.length > LIMITS.importRows + HEAD_LINES) throw tooManyRows();
      return null;
    },
  };
  try {
    parse(bytes, options);
    return { lines, problem };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { lines, problem: problem ?? openQuote(records + error.empty_lines + 1) };
  }
}

/** A workbook's files, each as its name and chunks. It counts what they really unpack to, which their own sizes may understate. */
function unpack(bytes) {
  const files = [];
  let size = 0;
  const unzip = new Unzip((entry) => {
    const chunks = [];
    files.push([entry.name, chunks]);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += UNPACK_STEP) {
    unzip.push(bytes.subarray(at, at + UNPACK_STEP), at + UNPACK_STEP >= bytes.length);
    if (size <= LIMITS.importUnpackedBytes) continue;
    const message = `This workbook unpacks to more than ${LIMITS.importUnpackedBytes / 2 ** 20} MB. Save the sheet as CSV UTF-8.`;
    throw new FileProblem(message, { tooLarge: true });
  }
  return files;
}

const ERROR_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt=["'])e(?=["'])/g;

/** The reader takes a failed formula for an empty cell. Marked as text, it reads as #N/A or the like, as in a CSV file. */
function withErrorsAsText(files) {
  const marked = (chunks) =>
    Buffer.from(Buffer.concat(chunks).toString('latin1').replace(ERROR_TYPE, '$1str'), 'latin1');
  return Buffer.from(zipSync(Object.fromEntries(files.map(([name, chunks]) => [name, marked(chunks)])), { level: 0 }));
}

async function workbookTables(bytes) {
  try {
    return (await readWorkbook(withErrorsAsText(unpack(bytes)))).map(({ sheet, data }) => {
      const lines = data.map((cells, index) => ({ line: index + 1, cells })).filter(({ cells }) => isFilled(cells));
      return { sheet, head: lines.slice(0, HEAD_LINES), lines: () => lines };
    });
  } catch (error) {
    if (error instanceof FileProblem) throw error;
    throw new FileProblem('This file is damaged, or is not an Excel workbook. Save it again as xlsx or CSV UTF-8.');
  }
}

const textTables = (bytes) =>
  SEPARATORS.map((separator) => ({
    head: textLines(bytes, separator, 10 * HEAD_LINES).lines.slice(0, HEAD_LINES),
    lines() {
      const { lines, problem } = textLines(bytes, separator);
      if (problem) throw problem;
      return lines;
    },
  }));

const beginsWith = (bytes, hex) => bytes.toString('hex', 0, hex.length / 2) === hex;

/**
 * Each table that a file may hold: a workbook's sheets, or a text as read with each separator.
 * @returns {Promise<{sheet?: string, head: object[], lines: () => object[]}[]>} `head` is its first few lines
 */
export async function tablesIn(bytes) {
  if (beginsWith(bytes, 'd0cf11e0')) {
    throw new FileProblem('This is an old xls workbook, or one with a password. Save it as xlsx or CSV UTF-8.');
  }
  return beginsWith(bytes, '504b0304') ? workbookTables(bytes) : textTables(bytes);
}
