import { backoffMs, HOUR, LIMITS, SECOND } from '@prestart/domain';

const BACKOFF = { first: 2.5 * SECOND, jitter: 0.4 };

const RESTORED = "The office's records went back to a backup, and it can't take this again.";

const askedWait = (failure) => (failure.retryAfterS ?? 0) * SECOND;

/**
 * What a failed attempt does to a queue entry.
 * @returns {{failures: number, problem: object|null, waitMs?: number}} a `problem` means "Needs attention"
 */
export function afterFailure({ failures: earlier = 0, resent }, failure) {
  // Nothing that the driver can do would help, so it waits for room as it would for signal.
  if (failure.code === 'storage_full') return { failures: 1, problem: null, waitMs: askedWait(failure) };
  const failures = earlier + 1;
  if (failure.refused) {
    const message = resent ? `${RESTORED} ${failure.message}` : failure.message;
    return { failures, problem: { message, retryable: false, status: failure.status } };
  }
  if (failures > LIMITS.uploadRetries) return { failures, problem: { message: failure.message, retryable: true } };
  const waitMs = Math.max(backoffMs(earlier, BACKOFF), askedWait(failure));
  return { failures, problem: null, waitMs: Math.min(waitMs, HOUR) };
}

export const NO_FAILURES = Object.freeze({ failures: 0, problem: null });

/** One try, after which it needs attention again. */
export const ONE_MORE_TRY = Object.freeze({ failures: LIMITS.uploadRetries, problem: null });

/** A deactivated driver may have been brought back, and what the server didn't find may have arrived since. */
export const mayPassNow = ({ problem }) =>
  Boolean(problem) && (problem.retryable || [403, 404].includes(problem.status));
