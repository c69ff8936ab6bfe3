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

/** Runs heavy work one piece at a time. Companies take turns, so one's backlog delays another by one piece at most. */
export function fairQueue() {
  const [ofCompany, ofServer] = [limitEach(1), pLimit(1)];
  return (companyId, work) => ofCompany(companyId, () => ofServer(work));
}
