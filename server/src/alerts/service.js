import { HOUR, SECOND } from '#domain';

import { forgetOldCounts } from '../gateways/caps.js';
import { createCourier } from './courier.js';
import { createHub } from './hub.js';
import { createPeers, NO_PEERS } from './peers.js';
import { planDeliveries } from './planDeliveries.js';
import { writeAlerts } from './raise.js';
import { sendReminders, startReminders, stopReminders } from './reminders.js';
import { pushSender, textSender } from './senders.js';
import { alertTimeline } from './timeline.js';

/** What the rest of the server asks of alerts. docs/alerts.md follows one from its cause to a phone. */
export function createAlerts(deps) {
  const { db, clock, config, log, jobs } = deps;
  const hub = createHub(deps);

  jobs.add('reminders', 5 * SECOND, () => sendReminders(deps, raise));
  jobs.add('stream heartbeats', 15 * SECOND, hub.heartbeat);
  jobs.add('daily counts', HOUR, () => forgetOldCounts(deps));
  const reviewStreams = jobs.add('stream review', 5 * SECOND, hub.reviewAll);

  const couriers = [pushSender(deps), textSender(deps, raise)]
    .filter((sender) => sender.gateway)
    .map((sender) => createCourier(deps, sender));

  function onNotes(notes) {
    for (const { close } of notes) if (close) hub.close(close);
    hub.refresh(notes.flatMap((note) => note.changed ?? []));
  }
  const peers = db.isPostgres ? createPeers({ db, log, onNotes, onConnect: reviewStreams }) : NO_PEERS;

  function announce(companyId, alerts) {
    hub.announce(companyId, alerts);
    peers.tell({ changed: companyId });
  }

  /**
   * Stores the alerts, deliveries and reminders for some events in the transaction of their cause, which must hold
   * the company's lock. Nothing leaves the server until it commits. The faults of one call share a text.
   * @param {import('./kinds.js').AlertEvent[]} events
   */
  async function raise(tx, companyId, events) {
    const now = clock.now();
    const written = await writeAlerts(tx, companyId, events, now);
    await startReminders(tx, companyId, events, now);
    const dueNow = couriers.length > 0 ? await planDeliveries(tx, config, written, now) : [];
    const alerts = written.map((entry) => entry.alert);
    tx.afterCommit(() => {
      announce(companyId, alerts);
      for (const courier of couriers) if (dueNow.includes(courier.route)) courier.wake();
    });
  }

  return {
    raise,
    stopReminders,
    timeline: (rootId) => alertTimeline(db, rootId),
    openStream: hub.open,

    /** Tells a company's admins to reload, after a commit that raised no alert. */
    changed: (companyId) => announce(companyId, []),

    /** @param {import('./hub.js').Whose} whose */
    closeStreams(whose) {
      hub.close(whose);
      peers.tell({ close: whose });
    },

    /** Resolves once no delivery is due or under way. */
    settle: () => Promise.all(couriers.map((courier) => courier.settle())),

    start: peers.start,

    /** Ends the streams, which would otherwise keep the server from closing, and lets deliveries under way finish. */
    async stop() {
      hub.stop();
      await jobs.stop();
      await Promise.all(couriers.map((courier) => courier.finish()));
      await peers.stop();
    },
  };
}
