import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { Platform } from 'react-native';

import { pushFor } from '../../server/src/alerts/messages';
import { fillJson } from '../../server/src/gateways/template';

const manual = readFileSync(resolve(__dirname, '../../docs/alerts.md'), 'utf8');

const payloadUnder = (heading) => JSON.parse(manual.split(`### ${heading}`)[1].match(/```json(.*?)```/s)[1]);

/** Pushes an alert to the phone in hand, in the server's words and in the payload that the manual gives its platform. */
export function relayPush(alert) {
  const { receiveApns, receiveFcm } = require('expo-notifications');
  const values = pushFor(alert, { push_token: 'device-token', push_platform: Platform.OS });
  return Platform.OS === 'ios'
    ? receiveApns(fillJson(payloadUnder("iOS's payload"), values))
    : receiveFcm(fillJson(payloadUnder("Android's payload"), values));
}
