import { isAnyOf, prepared } from '../db/prepared.js';
import { callGateway } from '../gateways/send.js';
import { pushFor } from './messages.js';

const devices = (db) =>
  db
    .selectFrom('tokens')
    .select(['id as token_id', 'member_id', 'push_token', 'push_platform'])
    .where('push_token', 'is not', null);

const devicesOf = prepared((db, p) => devices(db).where(isAnyOf(db, 'member_id', p.memberIds)));
const findDevice = prepared((db, p) => devices(db).where('id', '=', p.id));

/** One push for each alert and device, through the operator's relay. */
export const pushRoute = ({ db, clock, config }) =>
  config.push && {
    name: 'push',
    shownAs: 'push',
    timeoutMs: config.push.timeoutMs,

    targets: async (tx, memberIds) =>
      (await devicesOf(tx, { memberIds })).map((device) => ({
        ...device,
        isInert: device.push_platform === 'install',
      })),

    batches: (alerts) => alerts.map((alert) => [alert]),

    /** The device is read now, so one that signed out meanwhile gets nothing. */
    async send(delivery, [alert]) {
      const [device] = await findDevice(db, { id: delivery.token_id });
      return device ? callGateway(config.push, pushFor(alert, device), clock) : null;
    },
  };
