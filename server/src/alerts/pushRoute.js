import { callGateway } from '../gateways/send.js';
import { WEB_PUSH } from '../gateways/webPush.js';
import { toEachDevice } from './devices.js';
import { pushFor } from './messages.js';

const isRelayed = (device) => device.push_platform !== WEB_PUSH;

/** Pushes through the operator's relay. */
export const pushRoute = ({ db, clock, config }) =>
  config.push && {
    name: 'push',
    timeoutMs: config.push.timeoutMs,
    ...toEachDevice(db, isRelayed, (alert, device) => callGateway(config.push, pushFor(alert, device), clock)),
  };
