import { isAnyOf, prepared } from '../db/prepared.js';

const devices = (db) =>
  db
    .selectFrom('tokens')
    .select(['id as token_id', 'member_id', 'push_token', 'push_platform'])
    .where('push_token', 'is not', null);

const devicesOf = prepared((db, p) => devices(db).where(isAnyOf(db, 'member_id', p.memberIds)));
const deviceById = prepared((db, p) => devices(db).where('id', '=', p.id));

/**
 * The parts of a Route that sends one message for each alert to each device that it `reaches`. The device is read again
 * at each attempt, so one that signed out meanwhile gets nothing.
 * @param {(alert: object, device: object) => Promise<import('./routes.js').Outcome|null>} sendTo
 */
export const toEachDevice = (db, reaches, sendTo) => ({
  shownAs: 'push',

  targets: async (tx, memberIds) =>
    (await devicesOf(tx, { memberIds }))
      .filter(reaches)
      .map((device) => ({ ...device, isInert: device.push_platform === 'install' })),

  batches: (alerts) => alerts.map((alert) => [alert]),

  async send(delivery, [alert]) {
    const device = (await deviceById(db, { id: delivery.token_id })).find(reaches);
    return device ? sendTo(alert, device) : null;
  },
});
