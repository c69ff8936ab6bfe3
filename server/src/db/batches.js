import { setImmediate as nextTurn } from 'node:timers/promises';

import { untilDoneOrSlow } from '../core/queues.js';
import { isLockFailure, isOutage } from './errors.js';
import { inCompany, inFreeCompanies } from './locks.js';

/** None of a batch is answered before all have run, so a backlog is worked off in parts. */
const LARGEST_BATCH = 32;
/** A batch that takes longer, as on a dead connection, no longer keeps the next from starting. */
const SLOW_BATCH_MS = 500;

const ANY_COMPANY = Symbol('any company');

/**
 * Lets writes of one kind that arrive together share a transaction, under their companies' locks. A write on a quiet
 * server is a batch of one, and those that arrive while a batch runs make up the next.
 *
 * All companies share one queue, whose batches never wait for a lock. A company whose lock is taken moves to a queue of
 * its own, which does wait, until that is empty.
 * @param {object} steps
 * @param {(tx: object, items: object[]) => Promise<object[]>} steps.read gives something for each item. It must not write.
 * @param {(tx: object, found: object[]) => Promise<unknown[]>} steps.write gives a result for each of those
 * @returns {(companyId: string, item: object) => Promise<unknown>} the item's result. If its batch failed, nothing was
 *   stored and it is null: the caller writes it alone, so that only the one at fault fails.
 */
export function inBatches({ db, log }, { read, write }) {
  const queues = new Map();

  const readFor = (entries) => (tx) =>
    read(
      tx,
      entries.map((entry) => entry.item),
    );

  /** In the next turn, so that PostgreSQL has begun on the next batch while these answers are sent. */
  const answer = (entries, results) =>
    setImmediate(() => entries.forEach((entry, index) => entry.resolve(results[index])));

  function fail(entries, err) {
    log.debug({ err }, 'a batch failed');
    for (const { resolve, reject } of entries) {
      if (isOutage(err)) reject(err);
      else resolve(null);
    }
  }

  async function runForCompany(companyId, entries) {
    answer(entries, await inCompany(db, companyId, write, readFor(entries)));
  }

  async function runForAny(entries) {
    const companyIds = [...new Set(entries.map((entry) => entry.companyId))];
    async function writeFree(tx, found, free) {
      const isFree = (_, index) => free.includes(entries[index].companyId);
      return { taken: entries.filter(isFree), results: await write(tx, found.filter(isFree)) };
    }
    const { taken, results } = await inFreeCompanies(db, companyIds, writeFree, readFor(entries)).catch((error) =>
      isLockFailure(error) ? { taken: [] } : Promise.reject(error),
    );
    answer(taken, results);
    for (const entry of entries) if (!taken.includes(entry)) enqueue(entry.companyId, entry);
  }

  /**
   * PostgreSQL works while the server reads the next requests. SQLite stops the server, so nothing is lost by first
   * reading all that have come, and a commit costs less for each. A request takes two turns to get here.
   */
  async function gather(waiting) {
    for (let before = 0; before < waiting.length && waiting.length < LARGEST_BATCH;) {
      before = waiting.length;
      await nextTurn();
      await nextTurn();
    }
  }

  const runBatch = (key, entries) =>
    (key === ANY_COMPANY ? runForAny(entries) : runForCompany(key, entries)).catch((error) => fail(entries, error));

  async function drain(key, waiting) {
    await nextTurn();
    while (waiting.length > 0) {
      if (!db.isPostgres) await gather(waiting);
      await untilDoneOrSlow(runBatch(key, waiting.splice(0, LARGEST_BATCH)), SLOW_BATCH_MS);
    }
    queues.delete(key);
  }

  function enqueue(key, entry) {
    if (queues.has(key)) return void queues.get(key).push(entry);
    queues.set(key, [entry]);
    drain(key, queues.get(key));
  }

  return (companyId, item) =>
    new Promise((resolve, reject) =>
      enqueue(queues.has(companyId) ? companyId : ANY_COMPANY, { companyId, item, resolve, reject }),
    );
}
