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
