import { isUnsent } from '../../utils/isUnsent';
import { mergeLists, mergePrestart, mergeShift } from '../../utils/mergeRecords';

/** The time beyond which a list has records that aren't loaded yet. */
const edgeOf = ({ items, hasMore }, field) =>
  hasMore && items.length > 0 ? Date.parse(items.at(-1)[field]) : -Infinity;

/**
 * One member's pre-starts and shifts, from the server and this phone, newest first. It stops where either list's
 * loaded pages do, so that the next page never puts rows among those already shown; unsent records always show.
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
    ...mergeLists(mergeShift, remote.shifts.items, local.shifts).map(entry('shift', 'start_at')),
    ...mergeLists(mergePrestart, remote.prestarts.items, local.prestarts).map(entry('prestart', 'submitted_at')),
  ]
    .filter(({ at, record }) => at >= edge || isUnsent(record))
    .sort((a, b) => b.at - a.at);
}
