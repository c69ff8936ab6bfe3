import { toIso } from '#domain';

import { inCompany } from '../db/locks.js';
import { prepared } from '../db/prepared.js';
import { alertTextAllowances, capNotice, spend } from '../gateways/caps.js';
import { callGateway, sendText } from '../gateways/send.js';
import { isEstablished } from '../gateways/strangers.js';
import { pushFor, textFor } from './messages.js';

// A sender makes one attempt at a delivery. It gives the gateway's outcome, or null when there is no longer
// anything to send. Tokens and numbers are read now, so a device that signed out meanwhile gets nothing.

const findDevice = prepared((db, p) =>
  db.selectFrom('tokens').select(['push_token', 'push_platform']).where('id', '=', p.id),
);

export const pushSender = ({ db, clock, config }) => ({
  route: 'push',
  setting: 'PUSH_URL',
  gateway: config.push,
  deliveredColumn: 'pushed_at',

  async send(delivery, [alert]) {
    const [device] = await findDevice(db, { id: delivery.token_id });
    return device?.push_token ? callGateway(config.push, pushFor(alert, device), clock) : null;
  },
});

export function textSender({ db, clock, config, log }, raise) {
  /** A text counts once against the caps, however often it is retried. */
  async function payFor(tx, delivery, { phone, company_id, severity }) {
    const now = clock.now();
    const sender = { phone, company_id, isEstablished: await isEstablished(tx, config, company_id, now) };
    const spent = await spend(tx, alertTextAllowances(config.caps, sender, severity), now);
    if (!spent) {
      await tx.updateTable('alert_deliveries').set({ paid_for: true }).where('id', '=', delivery.id).execute();
      return true;
    }
    log.warn({ cap: spent.name, company_id }, 'alert text not sent: daily cap reached');
    const alreadyTold = await spend(tx, [capNotice(company_id)], now);
    if (!alreadyTold) await raise(tx, company_id, [{ kind: 'text_cap', occurred_at: toIso(now) }]);
    return false;
  }

  return {
    route: 'text',
    setting: 'SMS_URL',
    gateway: config.sms,
    deliveredColumn: 'texted_at',

    /** The open app always confirms a test, so a test is texted regardless. */
    async send(delivery, alerts) {
      const [worst] = alerts;
      if (!worst.phone || (worst.confirmed_at && worst.kind !== 'test')) return null;
      const paid = delivery.paid_for || (await inCompany(db, worst.company_id, (tx) => payFor(tx, delivery, worst)));
      return paid ? sendText(config.sms, worst.phone, textFor(alerts, clock.now()), clock) : null;
    },
  };
}
