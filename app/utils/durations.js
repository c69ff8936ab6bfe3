import { DAY, HOUR, MINUTE, SECOND } from '@prestart/domain';

/** A length of time: "45 s", "12 min", "3 h 05 min". Never negative, whatever the clocks say. */
export function duration(ms) {
  if (ms < MINUTE) return `${Math.max(Math.floor(ms / SECOND), 0)} s`;
  const minutes = Math.floor((ms % HOUR) / MINUTE);
  return ms < HOUR ? `${minutes} min` : `${Math.floor(ms / HOUR)} h ${String(minutes).padStart(2, '0')} min`;
}

/** The time from one moment to another, each an ISO string or epoch milliseconds. */
export const elapsed = (from, to) => duration(new Date(to) - new Date(from));

/** "just now", "5 min ago", "3 h ago", "2 days ago". */
export function ago(time, now) {
  const ms = now - new Date(time);
  if (ms < MINUTE) return 'just now';
  if (ms < HOUR) return `${Math.floor(ms / MINUTE)} min ago`;
  return ms < 2 * DAY ? `${Math.floor(ms / HOUR)} h ago` : `${Math.floor(ms / DAY)} days ago`;
}
