/**
 * `Promise.all` for steps of one transaction. On PostgreSQL, statements that are started together share a round trip,
 * and run in the order that they were started. If a step fails, the others are still waited for, so that none is left
 * running when the transaction is undone.
 */
export async function together(steps) {
  try {
    return await Promise.all(steps);
  } catch (error) {
    await Promise.allSettled(steps);
    throw error;
  }
}

/**
 * Runs `step(item)` for items that don't depend on each other. On PostgreSQL they share their round trips. On SQLite
 * they take turns, since a full disk ends the transaction at once and nothing may be written after that.
 */
export async function forEachTogether(tx, items, step) {
  if (tx.isPostgres) return together(items.map(step));
  const results = [];
  for (const item of items) results.push(await step(item));
  return results;
}
