// What to send next. There are two lanes, so that an alert never waits for a photo. In both, `isLive(entry)` says
// that an entry can be sent without anybody's help, and `isDue(entry)` that it isn't resting after a failure.

/** This many points cost no more to send than one, and are the normal state of a shift rather than a backlog. */
export const FEW_POINTS = 10;

/** Ids of the live items whose needs are all live or already sent. The rest are stuck. */
function movingIds(items, isLive) {
  const stuck = new Set();
  for (const item of items) if (!isLive(item) || item.needs.some((id) => stuck.has(id))) stuck.add(item.id);
  return new Set(items.map((item) => item.id).filter((id) => !stuck.has(id)));
}

const sharesDriverOrVehicle = (a, b) => a.account === b.account || a.vehicle.id === b.vehicle.id;

/** An unsent end that would make a later start look like a clash. */
export const endInTheWay = (items, start) =>
  items.find((item) => item.kind === 'shift_end' && sharesDriverOrVehicle(item, start));

const movesTrailer = ({ kind }) => ['trailer_attach', 'trailer_detach'].includes(kind);

/** The server takes a trailer's move that is dated before its last for a clock set back, so they go in order. */
const moveInTheWay = (items, move) => items.some((item) => movesTrailer(item) && item.vehicle.id === move.vehicle.id);

function readyItems(items, { isLive, isDue }) {
  const queued = new Set(items.map((item) => item.id));
  return items.filter((item) => isLive(item) && isDue(item) && !item.needs.some((id) => queued.has(id)));
}

/** Pre-starts, faults, and shift starts and ends, as they happened. */
export function nextEvent(items, tests) {
  const moving = movingIds(items, tests.isLive);
  const earlierThan = (item) => items.slice(0, items.indexOf(item)).filter(({ id }) => moving.has(id));
  const mustWait = (item) =>
    item.kind === 'shift_start'
      ? endInTheWay(earlierThan(item), item)
      : movesTrailer(item) && moveInTheWay(earlierThan(item), item);
  return readyItems(items, tests).find((item) => item.kind !== 'photo' && !mustWait(item));
}

/** Once no event can go: a running shift's newest point, then photos, then older points. */
export function nextBulk(items, tracks, { wantsNewest, ...tests }) {
  if (nextEvent(items, tests)) return undefined;
  const unstarted = new Set(items.filter((item) => item.kind === 'shift_start').map((item) => item.subject));
  const readyTracks = tracks.filter(
    (track) => tests.isLive(track) && tests.isDue(track) && !unstarted.has(track.subject),
  );
  const running = readyTracks.find(wantsNewest);
  if (running) return { ...running, newestOnly: running.count > FEW_POINTS };
  return readyItems(items, tests).find((item) => item.kind === 'photo') ?? readyTracks[0];
}

/** An item and everything that needs it. */
export function withDependants(items, id) {
  const moving = movingIds(items, (item) => item.id !== id);
  return items.filter((item) => !moving.has(item.id));
}
