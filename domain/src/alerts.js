import { severityRank } from './faults.js';
import { MINUTE } from './limits.js';

export const ALERT_GROUPS = Object.freeze(['faults', 'shifts']);

const fault = (more) => ({ group: 'faults', ...more });
const shift = (more) => ({ group: 'shifts', ...more });
const look = (tone, icon) => ({ tone, icon });

const GRADED = { priority: 'severity' };
const STOP = { priority: 'critical', ...look('error', 'hand-left') };
const GOOD = look('success', 'checkmark-circle');

/**
 * Every kind of alert that a person can get.
 * - `group`: its chip in the list.
 * - `tone` and `icon`: its look. A kind with none takes its severity's.
 * - `priority`: the severity that it ranks as, or `severity` for its own. A kind with none ranks below every fault.
 * - `routine`: it is left out of the bell, folded in lists, and not sent to admins who want only exceptions.
 */
export const ALERT_KINDS = Object.freeze({
  fault: fault(GRADED),
  fault_reminder: fault(GRADED),
  deferral_ended: fault(GRADED),
  vehicle_unfit: fault(STOP),
  fault_regraded: fault(look('info', 'swap-vertical')),
  fault_acknowledged: fault(look('info', 'eye')),
  fault_deferred: fault(look('info', 'calendar')),
  fault_resolved: fault(GOOD),
  vehicle_returned: fault(GOOD),
  vehicle_fit: fault(GOOD),
  text_cap: fault(look('warning', 'chatbubble-ellipses')),
  test: fault(look('info', 'notifications')),

  shift_start: shift({ routine: true, ...look('accent', 'play') }),
  shift_end: shift({ routine: true, ...look('neutral', 'flag') }),
  shift_unfit_vehicle: shift(STOP),
  shift_conflict: shift({ priority: 'minor', ...look('error', 'git-compare') }),
  shift_conflict_cleared: shift(look('success', 'git-compare')),
  shift_archived_vehicle: shift({ priority: 'minor', ...look('warning', 'archive') }),
  auto_close: shift({ priority: 'minor', ...look('warning', 'timer') }),
  shift_closed: shift({ priority: 'minor', ...look('warning', 'timer') }),
  checks_missing: shift({ priority: 'minor', ...look('warning', 'clipboard') }),
});

/** A newer server may send a kind that this build doesn't know. It is taken for news of a fault. */
export const alertKind = ({ kind }) => ALERT_KINDS[kind] ?? ALERT_KINDS.fault;

export const isRoutineAlert = (alert) => Boolean(alertKind(alert).routine);

/** How badly somebody needs to know, on the scale of `severityRank`. */
export function alertPriority(alert) {
  const { priority = null } = alertKind(alert);
  return severityRank(priority === 'severity' ? alert.severity : priority);
}

/** The Android channel that an alert rings on, whether it is pushed or shown by the app. */
export function alertChannel(alert) {
  const { group, priority } = alertKind(alert);
  return priority === 'critical' ? 'faults' : group;
}

/** Whether it may break through an iPhone's Focus. A test does, so that it shows what a serious fault would do. */
export const isTimeSensitive = (alert) => alert.kind === 'test' || alertPriority(alert) >= severityRank('major');

/** Whether it is told so long after the event, as from a phone with no signal, that it must say when that was. */
export const isDelayed = (occurredAt, toldAt) => new Date(toldAt) - new Date(occurredAt) >= 5 * MINUTE;

/**
 * A list's rows: each run of two or more routine alerts that arrived on one day is one `{id, run}`.
 * @param {(time: string) => string} dateOf the company's date at a time
 */
export function foldRoutineAlerts(alerts, dateOf) {
  const isSameRun = (a, b) => isRoutineAlert(a) && isRoutineAlert(b) && dateOf(a.created_at) === dateOf(b.created_at);
  const runs = [];
  for (const alert of alerts) {
    const last = runs.at(-1)?.at(-1);
    if (last && isSameRun(last, alert)) runs.at(-1).push(alert);
    else runs.push([alert]);
  }
  return runs.map((run) => (run.length === 1 ? run[0] : { id: `run-${run.at(-1).id}`, run }));
}
