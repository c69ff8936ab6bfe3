import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import { checkpoint } from '../db/checkpoints.js';
import { isAnyOf } from '../db/prepared.js';
import { readTables } from '../db/schema.js';
import { zeroPageGaps } from './pageGaps.js';

/** A step is sized to take about this long, and is followed by a rest as long, in which others write. */
const STEP_MS = 20;
const FIRST_BATCH = 8;
const LARGEST_BATCH = 2000;
/** Rows with children are listed in the statements that find those. */
const LARGEST_BATCH_OF_PARENTS = 250;

/** SQL for rows whose `columns` equal the `sourceColumns` of one of `rows`. */
function matching(db, columns, rows, sourceColumns) {
  const tuples = rows.map((row) => sourceColumns.map((column) => row[column]));
  if (columns.length === 1) return isAnyOf(db, columns[0], tuples.flat());
  const equals = (tuple) => Object.fromEntries(columns.map((column, at) => [column, tuple[at]]));
  return (eb) => eb.or(tuples.map((tuple) => eb.and(equals(tuple))));
}

/**
 * Does what `on delete cascade` would, in many short transactions, children first. Stopped at any point, it leaves
 * no orphan, and can simply be run again.
 */
function stepwiseDelete(db, tables, isStopped) {
  const batches = new Map();
  const batchOf = (table) => batches.get(table) ?? FIRST_BATCH;

  const childrenOf = (table) =>
    tables.flatMap((child) =>
      child.references
        .filter(({ parent, cascades }) => cascades && parent === table.name && child !== table)
        .map((reference) => ({ child, ...reference })),
    );

  /** Gives how many rows went. */
  async function step(table, which, largest) {
    const started = performance.now();
    const { numDeletedRows } = await db.transact((tx) => tx.deleteFrom(table.name).where(which).executeTakeFirst());
    const [count, took] = [Number(numDeletedRows), performance.now() - started];
    if (took > STEP_MS) batches.set(table, Math.max(FIRST_BATCH, Math.ceil(batchOf(table) * 0.7)));
    else if (count === batchOf(table)) batches.set(table, Math.min(count * 2, largest));
    await sleep(Math.min(took, STEP_MS));
    await checkpoint(db);
    return count;
  }

  async function removeChildren(table, rows) {
    for (const { child, columns, parentColumns } of childrenOf(table)) {
      await remove(child, matching(db, columns, rows, parentColumns));
    }
  }

  async function remove(table, which) {
    const children = childrenOf(table);
    const primaryKey = table.key.length > 0 ? table.key : [db.isPostgres ? 'ctid' : 'rowid'];
    const key = [...new Set([...primaryKey, ...children.flatMap((child) => child.parentColumns)])];
    const next = (limit) => db.selectFrom(table.name).select(key).where(which).limit(limit);
    while (!isStopped()) {
      const rows = await next(children.length > 0 ? batchOf(table) : 1).execute();
      if (rows.length === 0) return;
      if (children.length === 0) {
        await step(table, sql`(${sql.join(key.map(sql.ref))}) in ${next(batchOf(table))}`, LARGEST_BATCH);
        continue;
      }
      await removeChildren(table, rows);
      if (!isStopped()) await step(table, matching(db, primaryKey, rows, primaryKey), LARGEST_BATCH_OF_PARENTS);
    }
  }

  return { remove, removeChildren };
}

const IS_DELETED = sql`deleted_at is not null`;

/**
 * Removes every company that has been marked as deleted. Its own row goes last, so that a restart resumes the work.
 * @returns {Promise<boolean>} if there was one
 */
export async function removeDeletedCompanies(db, isStopped = () => false) {
  const deleted = await db.selectFrom('companies').select('id').where(IS_DELETED).execute();
  if (deleted.length === 0) return false;
  const tables = await readTables(db);
  const companies = tables.find(({ name }) => name === 'companies');
  const { remove, removeChildren } = stepwiseDelete(db, tables, isStopped);
  await removeChildren(companies, deleted);
  if (db.sqlite?.memory === false) await zeroPageGaps(db, isStopped);
  await remove(companies, matching(db, ['id'], deleted, ['id']));
  return true;
}
