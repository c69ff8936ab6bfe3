import { SECOND } from '@prestart/domain';

import { mostUrgentFirst, priorityOf, summaryOf } from './priority';

const TOAST_LASTS = 6 * SECOND;

/**
 * There is room for one toast. An alert takes it from one no graver, and otherwise waits, so that "shift started"
 * never hides the fault that came with it. Those that waited follow as one toast.
 */
export function createToastLine({ timers, isInFront, showToast }) {
  let onScreen = null;
  let waiting = [];

  function show(alert) {
    onScreen = alert;
    showToast(alert);
    timers.after('toast', TOAST_LASTS, next);
  }

  function next() {
    const rest = waiting;
    onScreen = null;
    waiting = [];
    if (rest.length > 0 && isInFront()) show(rest.length === 1 ? rest[0] : summaryOf(rest));
  }

  return {
    add(alerts) {
      const [first, ...others] = mostUrgentFirst(alerts);
      const takesOver = !onScreen || priorityOf(first) >= priorityOf(onScreen);
      waiting.push(...(takesOver ? others : alerts));
      if (takesOver) show(first);
    },
  };
}
