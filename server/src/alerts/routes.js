import { pushRoute } from './pushRoute.js';
import { textRoute } from './textRoute.js';
import { webPushRoute } from './webPushRoute.js';

/**
 * A way for alerts to leave the server.
 * @typedef {object} Route
 * @property {string} name stored with its deliveries
 * @property {'push'|'text'} shownAs what admins know it as. Several routes may share one
 * @property {number} timeoutMs the longest that `send` takes
 * @property {number} [delayMs] how long a new delivery waits
 * @property {number} [mostTimeouts] a delivery is given up after so many
 * @property {(db: object, memberIds: string[]) => Promise<Target[]>|Target[]} targets where it reaches some members
 * @property {(alerts: object[]) => object[][]} batches one member's alerts of one cause, as one list for each delivery
 * @property {(delivery: object, alerts: object[]) => Promise<Outcome|null>} send makes one attempt, with the alerts that
 *   are still true, worded as of now (see current.js). It gives null when there is nothing to send
 *
 * @typedef {{member_id: string, token_id: string|null, isInert?: boolean}} Target `isInert`: it can't wake a phone
 *
 * @typedef {object} Outcome as from gateways/send.js
 * @property {string|null} problem
 * @property {boolean} retryable
 * @property {number} retryAfterMs
 * @property {boolean} [affectsAll] the whole route is failing, not only this number or device
 * @property {boolean} [timedOut]
 * @property {boolean} [isCapped] a daily cap stopped it, so it was not tried and will not be
 * @property {object[]} [carried] the alerts that it held, if not all
 */

/** Each takes the server's `deps` and `raise`, and gives a Route, or null when the operator has not turned it on. */
const ROUTES = [pushRoute, webPushRoute, textRoute];

/** Where an alert keeps the time that it first went by each kind of route, and first failed to. */
export const ROUTE_COLUMNS = {
  push: { delivered: 'pushed_at', failed: 'push_failed_at' },
  text: { delivered: 'texted_at', failed: 'text_failed_at' },
};

/** @returns {Route[]} */
export const openRoutes = (deps, raise) => ROUTES.map((open) => open(deps, raise)).filter(Boolean);
