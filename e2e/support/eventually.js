import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = Number(process.env.E2E_TIMEOUT_MS ?? 20_000);

/** Runs `check` until it stops throwing and returns its result, or throws its last error when time is up. */
export async function eventually(check, { timeout = PATIENCE_MS } = {}) {
  const deadline = performance.now() + timeout;
  for (let pause = 5; ; pause = Math.min(pause * 1.5, 60)) {
    const lastTry = performance.now() >= deadline;
    try {
      return await check();
    } catch (error) {
      if (lastTry) throw error;
    }
    await sleep(pause);
  }
}
