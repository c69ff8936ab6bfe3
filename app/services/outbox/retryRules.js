import { HOUR, LIMITS, SECOND } from '@prestart/domain';

const FIRST_REST = 2 * SECOND;

/**
 * What a failed attempt does to a queue entry.
 * @returns {{failures: number, problem: object|null, restMs?: number}} a `problem` means "Needs attention"
 */
export function afterFailure({ failures: earlier = 0 }, failure) {
  const failures = earlier + 1;
  if (failure.refused || failures > LIMITS.uploadRetries) {
    return { failures, problem: { message: failure.message, retryable: !failure.refused } };
  }
  const backoff = FIRST_REST * 2 ** earlier * (0.75 + Math.random() / 2);
  return { failures, problem: null, restMs: Math.min(Math.max(backoff, (failure.retryAfterS ?? 0) * SECOND), HOUR) };
}

export const FRESH_START = Object.freeze({ failures: 0, problem: null });

/** One try, after which it needs attention again. */
export const ONE_MORE_TRY = Object.freeze({ failures: LIMITS.uploadRetries, problem: null });
