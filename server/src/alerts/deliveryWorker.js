import { setTimeout as sleep } from 'node:timers/promises';

import { backoffMs, DAY, MINUTE, SECOND, toIso } from '#domain';

import { noteResults } from '../gateways/failures.js';
import { currentAlerts } from './current.js';
import { claimDue, recordAttempts, timeoutsAfter } from './deliveries.js';
import { scopeOf } from './routeStatus.js';

const AT_ONCE = 64;
/** A busy worker's passes are this far apart, so that its commits are few and leave the disk to submits. */
const GATHER_MS = 40;
const BACKOFF = { first: 2 * SECOND, longest: 5 * MINUTE };
const GIVE_UP_AFTER = DAY;
/** A refusal won't mend itself, and a wrong success test means that each try sends a real text. */
const TRIES_WHEN_REFUSED = 5;

/** When to try again, or null to give up. */
function retryTime(route, attempt, now) {
  const { delivery, alerts, outcome } = attempt;
  if (outcome.isCapped || timeoutsAfter(attempt) >= route.mostTimeouts) return null;
  if (!outcome.retryable && delivery.attempts >= TRIES_WHEN_REFUSED) return null;
  const at = now + Math.max(backoffMs(delivery.attempts - 1, BACKOFF), outcome.retryAfterMs);
  return at - Date.parse(alerts[0].created_at) <= GIVE_UP_AFTER ? toIso(at) : null;
}

/**
 * Works through one route's stored deliveries. Claiming one only moves its due time past the gateway's time-out, so
 * no other server takes it meanwhile, and if this one dies it simply falls due again. Delivery is thus at least once.
 * @param {import('./routes.js').Route} route
 * @param {(companyId: string) => void} onChange the route has started or stopped failing for a company
 */
export function createDeliveryWorker({ db, clock, log, jobs }, route, onChange) {
  const underWay = new Set();
  /** @type {import('./deliveries.js').Attempt[]} */
  const unrecorded = [];
  let wasBusy = false;

  async function attempt(delivery) {
    const alerts = await currentAlerts(db, delivery, clock.now() - (route.delayMs ?? 0));
    const made = { delivery, alerts, outcome: alerts.length > 0 ? await route.send(delivery, alerts) : null };
    if (!made.outcome?.problem) return made;

    const retryAt = retryTime(route, made, clock.now());
    const { attempts } = delivery;
    const facts = { route: route.name, problem: made.outcome.problem, alert_id: alerts[0].id, attempts };
    if (retryAt) log.warn({ ...facts, due_at: retryAt }, 'delivery will be retried');
    else if (!made.outcome.isCapped) log.error(facts, 'delivery abandoned');
    return { ...made, retryAt };
  }

  /** Attempts are not awaited by the pass that starts them, so one slow answer holds up no other delivery. */
  function start(delivery) {
    const made = attempt(delivery);
    const task = made
      .then((result) => unrecorded.push(result))
      .catch((err) => log.error({ err }, 'delivery interrupted'))
      .then(() => {
        underWay.delete(task);
        wake();
      });
    underWay.add(task);
    return made;
  }

  async function record(tx, attempts, now) {
    await recordAttempts(tx, route, attempts, now);
    const tried = attempts.filter(({ outcome }) => outcome && !outcome.isCapped);
    const results = tried.map(({ delivery, outcome }) => ({ scope: scopeOf(delivery), outcome }));
    if (!(await noteResults(tx, route.name, results, now))) return;
    tx.afterCommit(() => new Set(tried.map(({ alerts }) => alerts[0].company_id)).forEach((id) => onChange(id)));
  }

  async function recordAndClaim(count) {
    const attempts = [...unrecorded];
    const now = clock.now();
    const claimed = await db.transact(async (tx) => {
      await record(tx, attempts, now);
      return claimDue(tx, route, { now, count });
    });
    unrecorded.splice(0, attempts.length);
    wasBusy = attempts.length + claimed.length > 0;
    return claimed;
  }

  const wake = jobs.add(`${route.name} deliveries`, SECOND, async () => {
    if (wasBusy) await sleep(GATHER_MS);
    for (const delivery of await recordAndClaim(Math.max(0, AT_ONCE - underWay.size))) start(delivery);
  });

  return {
    route,
    wake,

    /** Attempts deliveries that were stored as claimed, and gives how each went once that is recorded. */
    async attemptNow(deliveries) {
      const attempts = await Promise.all(deliveries.map(start));
      await wake();
      return { route, attempts };
    },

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
