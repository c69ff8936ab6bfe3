import { withShiftFacts } from '@prestart/domain';

// One record from the server's copy and this phone's, of which either may be missing. The server's fields win, and
// the facts that only the phone holds are applied. Fields that only the phone has, such as `sync`, are kept.

/** @param {(remote: object, local: object) => object} overrides the fields that are not simply the server's */
const merging = (overrides) => (remote, local) =>
  remote && local ? { ...local, ...remote, ...overrides(remote, local) } : (remote ?? local);

/** The server's records in their order, then those that only the phone has. */
export function mergeLists(merge, remote = [], local = []) {
  const records = new Map(remote.map((record) => [record.id, record]));
  for (const record of local) records.set(record.id, merge(records.get(record.id), record));
  return [...records.values()];
}

/** A photo that is kept on the phone shows with no signal, and before it is sent. */
export const mergeDefect = merging((_, { kept_photos }) => kept_photos && { photo_paths: kept_photos });

const mergedDefects = (remote, local) =>
  local.defects && { defects: mergeLists(mergeDefect, remote.defects, local.defects) };

/** Whether the phone's copy of a shift holds facts that this copy of the server's lacks. */
export const isAheadOf = (remote, local) => local.facts.some((fact) => !remote.facts.some(({ id }) => id === fact.id));

export const mergeShift = merging((remote, local) => ({
  ...(isAheadOf(remote, local) && withShiftFacts(remote, local.facts)),
  ...mergedDefects(remote, local),
}));

/** The phone knows the answer to its latest request for a shift, and the server only that to the first. */
export const mergePrestart = merging((remote, local) => ({
  shift: mergeShift(remote.shift, local.shift) ?? null,
  shift_refused: local.shift_refused,
  ...mergedDefects(remote, local),
}));
