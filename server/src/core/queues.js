import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

import pLimit from 'p-limit';

/**
 * Lets so many pieces of work run at once for each key, and queues the rest in order.
 * @returns {<T>(key: string, work: () => Promise<T>) => Promise<T>}
 */
export function limitEach(atOnce) {
  const queues = new Map();
  return async (key, work) => {
    const queue = queues.get(key) ?? { run: pLimit(atOnce), size: 0 };
    queues.set(key, queue);
    queue.size += 1;
    try {
      return await queue.run(work);
    } finally {
      queue.size -= 1;
      if (queue.size === 0) queues.delete(key);
    }
  };
}

/** Waits for `work` to end, well or badly, but with `slowMs` for no longer than that. */
export const untilDoneOrSlow = (work, slowMs) =>
  new Promise((resolve) => {
    const timer = slowMs && setTimeout(resolve, slowMs);
    const done = () => resolve(clearTimeout(timer));
    work.then(done, done);
  });

const TURNS_A_REQUEST = 4;

/** Waits for as many turns of the event loop as a request that has arrived takes to ask for its transaction. */
export async function letRequestsIn() {
  for (let turn = 0; turn < TURNS_A_REQUEST; turn += 1) await nextTurn();
}

const LONGEST_REST_MS = 1000;

/**
 * Runs heavy work one piece at a time. Companies take turns, so one's backlog delays another by one piece at most. After
 * each piece, the server's thread is left to other requests for as long as it was kept busy.
 * @param {{slowMs?: number}} options a piece that takes longer, as behind a lock, then holds up only its own company
 */
export function fairQueue({ slowMs } = {}) {
  const [ofCompany, ofServer] = [limitEach(1), pLimit(1)];
  let restUntil = 0;

  async function afterRest(work) {
    if (restUntil > performance.now()) await sleep(restUntil - performance.now());
    const before = performance.eventLoopUtilization();
    const piece = Promise.resolve().then(work);
    await untilDoneOrSlow(piece, slowMs);
    restUntil = performance.now() + Math.min(performance.eventLoopUtilization(before).active, LONGEST_REST_MS);
    return { piece };
  }
  return (companyId, work) => ofCompany(companyId, async () => (await ofServer(afterRest, work)).piece);
}
