import { toIso } from '#domain';

import { inCompany } from '../db/locks.js';
import { alertTextAllowances, capNotice, spend } from '../gateways/caps.js';
import { callGateway, sendText } from '../gateways/send.js';
import { pushFor, textFor } from './messages.js';

// A sender makes one attempt at a delivery. It gives the gateway's outcome, or null when there is no longer
// anything to send. Tokens and numbers are read now, so a device that signed out meanwhile gets nothing.

export const pushSender = ({ db, clock, config }) => ({
  route: 'push',
  setting: 'PUSH_URL',
  gateway: config.push,
  deliveredColumn: 'pushed_at',

  async send(delivery, member, [alert]) {
    const device = await db
      .selectFrom('tokens')
      .select(['push_token', 'push_platform'])
      .where('id', '=', delivery.token_id)
      .executeTakeFirst();
    return device?.push_token ? callGateway(config.push, pushFor(alert, device), clock) : null;
  },
});

export function textSender({ db, clock, config, log }, raise) {
  /** A text counts once against the caps, however often it is retried. */
  async function payFor(tx, delivery, member, severity) {
    const now = clock.now();
    const spent = await spend(tx, alertTextAllowances(config.caps, member, severity), now);
    if (!spent) {
      await tx.updateTable('alert_deliveries').set({ paid_for: true }).where('id', '=', delivery.id).execute();
      return true;
    }
    log.warn({ cap: spent.name, company_id: member.company_id }, 'alert text not sent: daily cap reached');
    const alreadyTold = await spend(tx, [capNotice(member.company_id)], now);
    if (!alreadyTold) await raise(tx, member.company_id, [{ kind: 'text_cap', occurred_at: toIso(now) }]);
    return false;
  }

  return {
    route: 'text',
    setting: 'SMS_URL',
    gateway: config.sms,
    deliveredColumn: 'texted_at',

    /** The open app always confirms a test, so a test is texted regardless. */
    async send(delivery, member, alerts) {
      const [worst] = alerts;
      if (!member.phone || (worst.confirmed_at && worst.kind !== 'test')) return null;
      const paid =
        delivery.paid_for ||
        (await inCompany(db, member.company_id, (tx) => payFor(tx, delivery, member, worst.severity)));
      return paid ? sendText(config.sms, member.phone, textFor(alerts, clock.now()), clock) : null;
    },
  };
}
