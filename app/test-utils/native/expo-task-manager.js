const definitions = new Map();

export const defineTask = (name, executor) => void definitions.set(name, executor);

/** Runs a task as the system does, and says whether it was defined. A task's own failure is only logged. */
export async function runTask(taskName, { data = null, error = null }) {
  const executor = definitions.get(taskName);
  try {
    await executor?.({ data, error, executionInfo: { eventId: 'event', taskName } });
  } catch (failure) {
    console.error(`TaskManager: Task "${taskName}" failed:`, failure);
  }
  return Boolean(executor);
}
