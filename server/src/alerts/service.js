import { HOUR, SECOND, toIso } from '#domain';

import { asCaller } from '../db/locks.js';
import { forgetOldCounts } from '../gateways/caps.js';
import { createDeliveryWorker } from './deliveryWorker.js';
import { createHub } from './hub.js';
import { createPeers, NO_PEERS } from './peers.js';
import { planDeliveries } from './planDeliveries.js';
import { sendReminders, startReminders, stopReminders } from './reminders.js';
import { openRoutes } from './routes.js';
import { describeRoutes, testResults } from './routeStatus.js';
import { withWords, writeAlerts } from './write.js';

const ofRoute = (route, deliveries) => deliveries.filter((delivery) => delivery.route === route.name);

/** What the rest of the server asks of alerts. docs/alerts.md follows one from its cause to a phone. */
export function createAlerts(deps) {
  const { db, clock, log, jobs } = deps;
  const hub = createHub(deps);

  jobs.add('reminders', 5 * SECOND, () => sendReminders(deps, raise));
  jobs.add('stream heartbeats', 15 * SECOND, hub.heartbeat);
  jobs.add('daily counts', HOUR, () => forgetOldCounts(deps));
  const reviewStreams = jobs.add('stream review', 5 * SECOND, hub.reviewAll);

  const routes = openRoutes(deps, raise);
  const workers = routes.map((route) => createDeliveryWorker(deps, route, (companyId) => announce(companyId, [])));

  function onNotes(notes) {
    for (const { close } of notes) if (close) hub.close(close);
    hub.refresh(notes.flatMap((note) => note.changed ?? []));
  }
  const peers = db.isPostgres ? createPeers({ db, log, onNotes, onConnect: reviewStreams }) : NO_PEERS;

  function announce(companyId, alerts) {
    hub.announce(companyId, alerts);
    peers.tell({ changed: companyId });
  }

  /** Numbers and stores the alerts of some causes, with their deliveries. Nothing leaves the server until the commit. */
  async function write(tx, causes, admins) {
    if (causes.length === 0) return [];
    const now = clock.now();
    const written = await writeAlerts(tx, causes, now, admins);
    // A transaction that numbers several companies' alerts belongs to none of them.
    if (!tx.companyId) causes.forEach(({ company_id }, index) => tx.countStored(written[index], company_id));
    const deliveries = await planDeliveries(tx, routes, written, now);
    tx.afterCommit(() => {
      causes.forEach(({ company_id }, index) => announce(company_id, written[index]));
      for (const { route, wake } of workers) if (!route.delayMs && ofRoute(route, deliveries).length > 0) wake();
    });
    return deliveries;
  }

  /** `raise` for several causes, each a `{company_id, events}`, in their order. For `admins`, see writeAlerts. */
  async function raiseAll(tx, causes, admins) {
    startReminders(tx, causes, clock.now());
    await write(
      tx,
      causes.map(({ company_id, events }) => ({ company_id, events: events.map(withWords) })),
      admins,
    );
  }

  /**
   * Stores the alerts of some events in the transaction of their cause, under its company's lock, so that a crash loses
   * neither without the other. The faults of one call share a text.
   * @param {import('./kinds.js').AlertEvent[]} events
   */
  async function raise(tx, companyId, events) {
    if (events.length === 0) tx.afterCommit(() => announce(companyId, []));
    else await raiseAll(tx, [{ company_id: companyId, events }]);
  }

  /** Sends the caller a test alert by every route, and gives each one's first result. Retries go on as usual. */
  async function sendTest(caller) {
    const event = withWords({ kind: 'test', occurred_at: toIso(clock.now()), driver_id: caller.member.id });
    const deliveries = await asCaller(db, caller, (tx) =>
      write(tx, [{ company_id: caller.company.id, events: [event] }]),
    );
    return testResults(
      await Promise.all(workers.map(({ route, attemptNow }) => attemptNow(ofRoute(route, deliveries)))),
    );
  }

  return {
    raise,
    raiseAll,
    sendTest,
    describeRoutes: (companyId) => describeRoutes(deps, routes, companyId),
    stopReminders,
    openStream: hub.open,

    /** Tells a company's admins to reload, after a commit that raised no alert. */
    changed: (companyId) => announce(companyId, []),

    /** @param {import('./hub.js').Whose} whose */
    closeStreams(whose) {
      hub.close(whose);
      peers.tell({ close: whose });
    },

    /** Resolves once no delivery is due or under way. */
    settle: () => Promise.all(workers.map((worker) => worker.settle())),

    start: peers.start,

    /** Ends the streams, which would otherwise keep the server from closing, and lets deliveries under way finish. */
    async stop() {
      hub.stop();
      await jobs.stop();
      await Promise.all(workers.map((worker) => worker.finish()));
      await peers.stop();
    },
  };
}
