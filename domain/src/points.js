import { getDistance } from 'geolib';

import { MINUTE, SECOND } from './limits.js';

/** @typedef {{lat: number, lng: number, accuracy_m: number|null, recorded_at: string}} Point */

export const POINT_RULES = Object.freeze({
  everyMs: MINUTE,
  everyMetres: 100,
  worstAccuracyMetres: 100,
  fastestMetresPerSecond: 70,
  doubtMs: 90 * SECOND,
});

const metresBetween = (a, b) =>
  getDistance({ latitude: a.lat, longitude: a.lng }, { latitude: b.lat, longitude: b.lng });

const msBetween = (a, b) => Date.parse(b.recorded_at) - Date.parse(a.recorded_at);

/**
 * Whether a fix is good enough to move a marker or a route. With no fix, an iPhone gives a negative accuracy, and
 * other receivers give latitude 0, longitude 0.
 */
export function isAccurate(point) {
  const metres = point.accuracy_m ?? 0;
  return metres >= 0 && metres <= POINT_RULES.worstAccuracyMetres && (point.lat !== 0 || point.lng !== 0);
}

/**
 * Whether to record a fix: one every 60 s or 100 m, whichever comes first. A jump that no vehicle could make is
 * ignored, but only for 90 s, so that a wrong previous point can't block the track for good.
 * @param {Point|null} last the last point kept
 * @param {Point} fix
 */
export function shouldKeepPoint(last, fix) {
  if (!isAccurate(fix)) return false;
  if (!last) return true;
  const elapsed = msBetween(last, fix);
  if (elapsed >= POINT_RULES.doubtMs) return true;
  const metres = metresBetween(last, fix);
  if (metres > (elapsed / SECOND) * POINT_RULES.fastestMetresPerSecond) return false;
  return elapsed >= POINT_RULES.everyMs || metres >= POINT_RULES.everyMetres;
}
