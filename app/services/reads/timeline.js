import { isUnsent } from '../../utils/isUnsent';

// One member's records from the server and from this phone, as one list. The phone's copy stands for what the server
// lacks or may not have caught up with.

function merge(remote, local, combine) {
  const records = new Map(remote.map((record) => [record.id, record]));
  for (const mine of local) records.set(mine.id, records.has(mine.id) ? combine(records.get(mine.id), mine) : mine);
  return [...records.values()];
}

const ofPrestart = (theirs, mine) => ({ ...theirs, ...mine, flags: theirs.flags, shift: mine.shift ?? theirs.shift });

/** Whether the phone's copy of a shift has an end, or an end reading, that an older read of the server's lacks. */
export const endsFurther = (mine, theirs) =>
  ['end_at', 'end_odometer'].some((field) => mine[field] != null && theirs[field] == null);

const ofShift = (theirs, mine) => (isUnsent(mine) || endsFurther(mine, theirs) ? mine : theirs);

export const mergeDefects = (remote, local) =>
  merge(remote, local, (theirs, { photos_pending }) => ({ ...theirs, photos_pending })).sort(
    (a, b) => Date.parse(b.created_at) - Date.parse(a.created_at),
  );

/** The time beyond which a list has records that aren't loaded yet. */
const edgeOf = ({ items, hasMore }, field) =>
  hasMore && items.length > 0 ? Date.parse(items.at(-1)[field]) : -Infinity;

/**
 * Pre-starts and shifts, newest first. It stops where either list's loaded pages do, so that the next page never puts
 * rows among those already shown; unsent records always show.
 * @param {Record<'prestarts'|'shifts', {items: object[], hasMore: boolean}>} remote
 * @returns {{id: string, kind: 'prestart'|'shift', at: number, record: object}[]}
 */
export function timeline(remote, local) {
  const entry = (kind, field) => (record) => ({
    id: `${kind}:${record.id}`,
    kind,
    at: Date.parse(record[field]),
    record,
  });
  const edge = Math.max(edgeOf(remote.prestarts, 'submitted_at'), edgeOf(remote.shifts, 'start_at'));
  return [
    // A shift starts at its pre-start's own time, and belongs above it.
    ...merge(remote.shifts.items, local.shifts, ofShift).map(entry('shift', 'start_at')),
    ...merge(remote.prestarts.items, local.prestarts, ofPrestart).map(entry('prestart', 'submitted_at')),
  ]
    .filter(({ at, record }) => at >= edge || isUnsent(record))
    .sort((a, b) => b.at - a.at);
}
