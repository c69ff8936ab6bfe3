import { backoffMs, HOUR, LIMITS, SECOND } from '@prestart/domain';

const BACKOFF = { first: 2.5 * SECOND, jitter: 0.4 };

/**
 * What a failed attempt does to a queue entry.
 * @returns {{failures: number, problem: object|null, waitMs?: number}} a `problem` means "Needs attention"
 */
export function afterFailure({ failures: earlier = 0 }, failure) {
  const failures = earlier + 1;
  if (failure.refused || failures > LIMITS.uploadRetries) {
    return { failures, problem: { message: failure.message, retryable: !failure.refused } };
  }
  const waitMs = Math.max(backoffMs(earlier, BACKOFF), (failure.retryAfterS ?? 0) * SECOND);
  return { failures, problem: null, waitMs: Math.min(waitMs, HOUR) };
}

export const NO_FAILURES = Object.freeze({ failures: 0, problem: null });

/** One try, after which it needs attention again. */
export const ONE_MORE_TRY = Object.freeze({ failures: LIMITS.uploadRetries, problem: null });
