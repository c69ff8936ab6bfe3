import { oneAtATime, SECOND } from '@prestart/domain';

import { mostUrgentFirst, isSerious, summaryOf } from './priority';
import { createToastQueue } from './toastQueue';

/** Long enough for the rest of a backlog to arrive. */
const GATHER_FOR = 400;
/** Of alerts that are told together, more than this become the most urgent few and a summary. */
const MOST_AT_ONCE = 6;
const MOST_URGENT_FEW = 3;
/** After this many notifications in so long, only serious faults notify until it has passed. */
const BURST = { count: 10, within: 10 * SECOND };

/**
 * Tells the person of each alert once, in the tray and, when the app is in front, as a toast.
 * `onSeen(alert)` is called only for one whose own words stayed on the screen or reached the tray, and `onIdle()` when none is
 * left untold.
 */
export function createAnnouncer({ gateway, memory, timers, isInFront, showToast, onSeen, onIdle, report }) {
  /** Every alert taken and not yet told, by id. */
  const untold = new Map();
  let due = [];
  let held = [];
  let missed = [];
  let burstCount = 0;
  let stopped = false;

  const toasts = createToastQueue({ timers, isInFront, showToast, onSeen });

  async function notify(alert) {
    if (stopped) return false;
    if (!timers.isPending('burst')) timers.after('burst', BURST.within, endBurst);
    burstCount += 1;
    const shown = await gateway.show(alert).catch((error) => void report(error));
    if (shown && !alert.isSummary) onSeen(alert);
    return Boolean(shown);
  }

  /** @returns {Promise<boolean>} whether the tray took any */
  async function notifyAll(alerts) {
    const few = alerts.length > MOST_AT_ONCE ? mostUrgentFirst(alerts).slice(0, MOST_URGENT_FEW) : alerts;
    const rest = alerts.filter((alert) => !few.includes(alert));
    let shown = false;
    for (const alert of rest.length > 0 ? [...few, summaryOf(rest)] : few) shown = (await notify(alert)) || shown;
    return shown;
  }

  const tell = oneAtATime(async () => {
    // Alerts that came in one piece of the stream are told together.
    await Promise.resolve();
    const alerts = due;
    due = [];
    if (alerts.length === 0 || stopped) return;
    const toasted = isInFront();
    if (toasted) toasts.add(alerts);
    const notified = await notifyAll(alerts.filter((alert) => !alert.wasNotified));
    if (!toasted && !notified) return void missed.push(...alerts);
    for (const { id } of alerts) {
      untold.delete(id);
      memory.noteShown(id);
    }
    if (untold.size === 0) onIdle();
  });

  function release() {
    due.push(...held);
    held = [];
    tell();
  }

  function endBurst() {
    burstCount = 0;
    release();
  }

  return {
    isIdle: () => untold.size === 0,

    /**
     * A live alert needs no timer, since Android stops them behind other apps.
     * @param {{late?: boolean}} [how] `late`: it is part of a backlog, so more may be right behind it
     */
    take(alert, { late } = {}) {
      if (alert.read_at || untold.has(alert.id) || memory.wasShown(alert.id)) return;
      untold.set(alert.id, alert);
      const waits = late || (burstCount >= BURST.count && !isSerious(alert));
      (waits ? held : due).push(alert);
      if (late) timers.after('gather', GATHER_FOR, release);
      else if (!waits) tell();
    },

    /** For when the app comes to the front: tells what had nowhere to show. */
    tellMissed() {
      held.push(...missed);
      missed = [];
      release();
    },

    stop() {
      stopped = true;
    },
  };
}
