import { DAY, MINUTE, SECOND, toIso } from '#domain';
import { sql } from 'kysely';

import { inCompany } from '../db/locks.js';
import { maySee } from './inbox.js';

const AT_ONCE = 32;
const FIRST_WAIT = 2 * SECOND;
const LONGEST_WAIT = 5 * MINUTE;
const GIVE_UP_AFTER = DAY;
/** A refusal won't mend itself, and a wrong success test means that each try sends a real text. */
const TRIES_WHEN_REFUSED = 5;
const CLAIM_MARGIN = 5 * SECOND;

/** When to try again, or null to give up. */
function retryTime({ attempts }, outcome, raisedAt, now) {
  if (!outcome.passing && attempts >= TRIES_WHEN_REFUSED) return null;
  const backoff = Math.min(FIRST_WAIT * 2 ** (attempts - 1), LONGEST_WAIT) * (0.75 + Math.random() / 4);
  const at = now + Math.max(backoff, outcome.retryAfterMs);
  return at - Date.parse(raisedAt) <= GIVE_UP_AFTER ? toIso(at) : null;
}

/**
 * Works through one route's stored deliveries. Claiming one only moves its due time past the gateway's time-out, so
 * no other server takes it meanwhile, and if this one dies it simply falls due again. Delivery is thus at least once.
 * @param sender see senders.js
 */
export function createCourier({ db, clock, log, jobs }, sender) {
  const { route, gateway } = sender;
  const underWay = new Set();
  let backlog = false;

  function claim(count) {
    const now = clock.now();
    const due = db
      .selectFrom('alert_deliveries')
      .select('id')
      .where('route', '=', route)
      .where('due_at', '<=', toIso(now))
      .orderBy('due_at')
      .limit(count)
      .$if(db.isPostgres, (query) => query.forUpdate().skipLocked());
    return db
      .updateTable('alert_deliveries')
      .set({ due_at: toIso(now + gateway.timeoutMs + CLAIM_MARGIN), attempts: sql`attempts + 1` })
      .where('id', 'in', due)
      .returningAll()
      .execute();
  }

  async function load({ member_id, alert_ids }) {
    const member = await db
      .selectFrom('members')
      .select(['company_id', 'role', 'active', 'phone'])
      .where('id', '=', member_id)
      .executeTakeFirst();
    if (!member?.active) return { alerts: [] };
    const rows = await db.selectFrom('alerts').selectAll().where('id', 'in', alert_ids).execute();
    rows.sort((a, b) => alert_ids.indexOf(a.id) - alert_ids.indexOf(b.id));
    return { member, alerts: rows.filter((alert) => maySee(member, alert)) };
  }

  const drop = (executor, { id }) => executor.deleteFrom('alert_deliveries').where('id', '=', id).execute();

  async function recordSuccess(tx, delivery) {
    await tx
      .updateTable('alerts')
      .set(sender.deliveredColumn, toIso(clock.now()))
      .where('id', 'in', delivery.alert_ids)
      .where(sender.deliveredColumn, 'is', null)
      .execute();
    await drop(tx, delivery);
  }

  async function attempt(delivery) {
    const { member, alerts } = await load(delivery);
    const outcome = alerts.length > 0 && (await sender.send(delivery, member, alerts));
    if (!outcome) return drop(db, delivery);
    if (!outcome.problem) return inCompany(db, member.company_id, (tx) => recordSuccess(tx, delivery));

    const due_at = retryTime(delivery, outcome, alerts[0].created_at, clock.now());
    const facts = {
      gateway: sender.setting,
      problem: outcome.problem,
      alert_id: alerts[0].id,
      attempts: delivery.attempts,
    };
    if (!due_at) {
      log.error(facts, 'delivery abandoned');
      return drop(db, delivery);
    }
    log.warn({ ...facts, due_at }, 'delivery will be retried');
    return db.updateTable('alert_deliveries').set({ due_at }).where('id', '=', delivery.id).execute();
  }

  /** Attempts are not awaited here, so one slow answer holds up no other delivery. */
  const wake = jobs.add(`${route} deliveries`, SECOND, async () => {
    const room = AT_ONCE - underWay.size;
    const claimed = room > 0 ? await claim(room) : [];
    backlog = claimed.length === room;
    for (const delivery of claimed) {
      const task = attempt(delivery)
        .catch((err) => log.error({ err }, 'delivery interrupted'))
        .then(() => {
          underWay.delete(task);
          if (backlog) wake();
        });
      underWay.add(task);
    }
  });

  return {
    wake,

    /** Resolves once nothing is due or under way. */
    async settle() {
      do {
        await Promise.all(underWay);
        await wake();
      } while (underWay.size > 0);
    },
  };
}
