import { alertPriority, SECOND } from '@prestart/domain';

import { mostUrgentFirst, summaryOf } from './priority';

const TOAST_LASTS = 6 * SECOND;
/** A toast counts as seen, which cancels its text, only once it has been on screen this long. */
const SEEN_AFTER = 2 * SECOND;

/**
 * There is room for one toast. An alert takes it from one no more urgent, and otherwise waits, so that "shift started"
 * never hides the fault that came with it. Those that waited, or were replaced unseen, follow as one toast.
 * @param {(alert: object) => () => boolean} options.showToast gives whether that toast is still the latest
 */
export function createToastQueue({ timers, isInFront, showToast, onSeen }) {
  let onScreen = null;
  let unseen = [];
  let waiting = [];

  function show(alerts) {
    const alert = alerts.length === 1 ? alerts[0] : summaryOf(alerts);
    const isLatest = showToast(alert);
    onScreen = alert;
    unseen = alerts;
    timers.after('toast', TOAST_LASTS, next);
    timers.after('toast seen', SEEN_AFTER, () => {
      if (!isInFront() || !isLatest()) return;
      unseen = [];
      if (!alert.isSummary) onSeen(alert);
    });
  }

  function next() {
    const rest = [...unseen, ...waiting];
    [onScreen, unseen, waiting] = [null, [], []];
    if (rest.length > 0 && isInFront()) show(rest);
  }

  return {
    add(alerts) {
      const [first, ...others] = mostUrgentFirst(alerts);
      const takesOver = !onScreen || alertPriority(first) >= alertPriority(onScreen);
      waiting.push(...(takesOver ? [...unseen, ...others] : alerts));
      if (takesOver) show([first]);
    },
  };
}
