import { trackingDatabase } from './database';

/**
 * @typedef {object} TrackingOrder All that recording needs to know, so that it can go on without the app.
 * @property {string} shiftId
 * @property {string} account
 * @property {string} server
 * @property {number} clockOffset milliseconds to add to the phone's clock
 * @property {number} startAt corrected epoch milliseconds
 * @property {number} stopAt likewise: the 16-hour limit
 * @property {{from: number, failures: number}} [uploadPause] set by the task after a failed upload, on the phone's clock
 * @property {boolean} [reminded] set by the task once it has asked the driver to open the app
 */

export const trackingOrder = {
  /** @returns {Promise<TrackingOrder|null>} */
  async read() {
    const row = await (await trackingDatabase()).getFirstAsync('SELECT body FROM tracking_order');
    return row && JSON.parse(row.body);
  },

  /** @param {TrackingOrder|null} order */
  async write(order) {
    const db = await trackingDatabase();
    await db.runAsync('REPLACE INTO tracking_order (id, body) VALUES (1, ?)', [JSON.stringify(order)]);
  },
};
