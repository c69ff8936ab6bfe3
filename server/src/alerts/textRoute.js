import { MINUTE, SECOND, severityRank, toIso } from '#domain';

import { inCompany } from '../db/locks.js';
import { alertTextAllowances, capNotice, isSpent, refund, spend, transactToSpend } from '../gateways/caps.js';
import { sendText } from '../gateways/send.js';
import { isTrustedRecipient } from '../gateways/strangers.js';
import { asksForResponse } from './faultKinds.js';
import { textFor } from './texts.js';

const CAPPED = { problem: 'reached a daily limit', isCapped: true };

/** A failure that may have sent the text counts against the caps, so a long run of them slows down to spare the day's. */
const DOUBTFUL = { afterTries: 12, waitMs: 30 * MINUTE };

/** A text stands for only the worst of a cause's faults, as each is read again before it is sent. */
const MOST_ALERTS = 30;

const isTest = (alert) => alert.kind === 'test';
const worstFirst = (a, b) => severityRank(b.severity) - severityRank(a.severity);
const isWanted = (alert) => isTest(alert) || severityRank(alert.severity) >= severityRank(alert.text_min_severity);

/** One text for the faults of each cause, to each admin whose devices have not confirmed the worst of them. */
export function textRoute({ db, clock, config, log }, raise) {
  async function tellOfCap(companyId, now) {
    if (await isSpent(db, capNotice(companyId), now)) return;
    await inCompany(db, companyId, async (tx) => {
      const alreadyTold = await spend(tx, [capNotice(companyId)], now);
      if (!alreadyTold) await raise(tx, companyId, [{ kind: 'text_cap', occurred_at: toIso(now) }]);
    });
  }

  /**
   * Counts one attempt against the caps. Gives the allowances that it took from, or null if one has run out. It may wait
   * for other senders, so it must not hold the company's lock.
   */
  async function pay({ phone, company_id, severity }, now) {
    const isTrusted = await isTrustedRecipient(db, config, { phone, company_id }, now);
    const allowances = alertTextAllowances(config.caps, { phone, company_id, isTrusted }, severity);
    const spent = await transactToSpend(db, 'alert', (tx) => spend(tx, allowances, now));
    if (!spent) return allowances;
    log.warn({ cap: spent.name, company_id }, 'alert text not sent: daily cap reached');
    await tellOfCap(company_id, now);
    return null;
  }

  async function send(delivery, current) {
    const alerts = current.filter(isWanted).sort(worstFirst);
    const [worst] = alerts;
    // The open app always confirms a test.
    if (!worst?.phone || (worst.confirmed_at && !isTest(worst))) return null;
    const now = clock.now();
    const allowances = await pay(worst, now);
    if (!allowances) return CAPPED;
    const mayBeMore = delivery.alert_ids.length === MOST_ALERTS;
    const { text, carried } = textFor(alerts, { now, publicUrl: config.publicUrl, mayBeMore });
    const outcome = await sendText(config.sms, worst.phone, text, clock);
    // Otherwise an outage would use up the day's texts, and none would go when it ended.
    if (!outcome.mayHaveSent) await db.transact((tx) => refund(tx, allowances, now));
    const leastWait = outcome.mayHaveSent && delivery.attempts >= DOUBTFUL.afterTries ? DOUBTFUL.waitMs : 0;
    return { ...outcome, retryAfterMs: Math.max(outcome.retryAfterMs, leastWait), carried };
  }

  return (
    config.sms && {
      name: 'text',
      shownAs: 'text',
      timeoutMs: config.sms.timeoutMs,
      delayMs: 10 * SECOND,
      mostTimeouts: 3,
      targets: (tx, memberIds) => memberIds.map((member_id) => ({ member_id, token_id: null })),
      batches(alerts) {
        const texted = alerts.filter((alert) => isTest(alert) || asksForResponse(alert));
        return texted.length > 0 ? [texted.sort(worstFirst).slice(0, MOST_ALERTS)] : [];
      },
      send,
    }
  );
}
