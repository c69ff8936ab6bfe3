import { setTimeout as sleep } from 'node:timers/promises';

import { backoffMs, DAY, MINUTE, SECOND, toIso } from '#domain';

import { alertsToDeliver, claimDue, recordAttempts } from './deliveries.js';

const AT_ONCE = 64;
/** A busy worker's passes are this far apart, so that its commits are few and leave the disk to submits. */
const GATHER_MS = 40;
const BACKOFF = { first: 2 * SECOND, longest: 5 * MINUTE };
const GIVE_UP_AFTER = DAY;
/** A refusal won't mend itself, and a wrong success test means that each try sends a real text. */
const TRIES_WHEN_REFUSED = 5;
const CLAIM_MARGIN = 5 * SECOND;

/** When to try again, or null to give up. */
function retryTime({ attempts }, outcome, raisedAt, now) {
  if (!outcome.retryable && attempts >= TRIES_WHEN_REFUSED) return null;
  const at = now + Math.max(backoffMs(attempts - 1, BACKOFF), outcome.retryAfterMs);
  return at - Date.parse(raisedAt) <= GIVE_UP_AFTER ? toIso(at) : null;
}

/**
 * Works through one route's stored deliveries. Claiming one only moves its due time past the gateway's time-out, so
 * no other server takes it meanwhile, and if this one dies it simply falls due again. Delivery is thus at least once.
 * @param sender see senders.js
 */
export function createDeliveryWorker({ db, clock, log, jobs }, sender) {
  const underWay = new Set();
  /** @type {import('./deliveries.js').Attempt[]} */
  const unrecorded = [];
  let wasBusy = false;

  async function attempt(delivery) {
    const alerts = await alertsToDeliver(db, delivery);
    const outcome = alerts.length > 0 && (await sender.send(delivery, alerts));
    if (!outcome?.problem) return { delivery, delivered: Boolean(outcome) };

    const [{ id, created_at }] = alerts;
    const retryAt = retryTime(delivery, outcome, created_at, clock.now());
    const facts = { gateway: sender.setting, problem: outcome.problem, alert_id: id, attempts: delivery.attempts };
    if (retryAt) log.warn({ ...facts, due_at: retryAt }, 'delivery will be retried');
    else log.error(facts, 'delivery abandoned');
    return { delivery, retryAt };
  }

  /** Attempts are not awaited by the pass that starts them, so one slow answer holds up no other delivery. */
  function start(delivery) {
    const task = attempt(delivery)
      .then((result) => unrecorded.push(result))
      .catch((err) => log.error({ err }, 'delivery interrupted'))
      .then(() => {
        underWay.delete(task);
        wake();
      });
    underWay.add(task);
  }

  async function recordAndClaim(count) {
    const attempts = [...unrecorded];
    const now = clock.now();
    const claimed = await db.transact(async (tx) => {
      await recordAttempts(tx, attempts, sender.deliveredColumn, now);
      return claimDue(tx, sender.route, { now, count, until: now + sender.gateway.timeoutMs + CLAIM_MARGIN });
    });
    unrecorded.splice(0, attempts.length);
    wasBusy = attempts.length + claimed.length > 0;
    return claimed;
  }

  const wake = jobs.add(`${sender.route} deliveries`, SECOND, async () => {
    if (wasBusy) await sleep(GATHER_MS);
    for (const delivery of await recordAndClaim(AT_ONCE - underWay.size)) start(delivery);
  });

  return {
    route: sender.route,
    wake,

    async settle() {
      do {
        await Promise.all(underWay);
        await wake();
      } while (underWay.size + unrecorded.length > 0);
    },

    /** For after the jobs have stopped. What can't be recorded is sent again after the restart. */
    async finish() {
      await Promise.all(underWay);
      if (unrecorded.length > 0) await recordAndClaim(0).catch((err) => log.error({ err }, 'deliveries not recorded'));
    },
  };
}
