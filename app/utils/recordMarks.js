import { calendarDay, OUTCOME_LABELS, shownStatus } from '@prestart/domain';

import { counted } from './counted';
import { statusLook } from '../constants/statuses';

// The pills that a record wears, each as `{label, tone, icon}`: its status, then whatever else needs a second look.

/** Hurried checks are pointed out to admins only. */
const flagMarks = ({ flags = [] }, isAdmin) =>
  flags.filter((flag) => isAdmin || flag !== 'rushed').map((flag) => statusLook('flag', flag));

const syncMarks = ({ sync = 'sent' }) => (sync === 'sent' ? [] : [statusLook('sync', sync)]);

export const prestartMarks = (prestart, isAdmin) => [
  statusLook('prestart', prestart.status),
  ...flagMarks(prestart, isAdmin),
  ...syncMarks(prestart),
];

export const shiftMarks = (shift, isAdmin) => [
  statusLook('shift', shownStatus(shift)),
  ...(shift.location_available === false ? [statusLook('flag', 'location_unavailable')] : []),
  ...flagMarks(shift, isAdmin),
  ...syncMarks(shift),
];

/** Why a fault that was acknowledged needs a response again, if it does. */
export const raisedAgainMarks = ({ worsened, overdue }) => [
  ...(worsened ? [{ label: 'Got worse', tone: 'error', icon: 'trending-up' }] : []),
  ...(overdue ? [{ label: 'Deferral ended', tone: 'warning', icon: 'alarm' }] : []),
];

const decisionMarks = ({ deferred_until, outcome }) => [
  ...(deferred_until ? [{ label: `Deferred to ${calendarDay(deferred_until)}`, icon: 'calendar' }] : []),
  ...(outcome && outcome !== 'repaired' ? [{ label: OUTCOME_LABELS[outcome] }] : []),
];

export const defectMarks = (defect, isAdmin) => [
  statusLook('severity', defect.severity),
  statusLook('defect', defect.status),
  ...raisedAgainMarks(defect),
  ...decisionMarks(defect),
  ...(defect.repeat_count > 0 ? [{ label: counted(defect.repeat_count + 1, 'report'), icon: 'repeat' }] : []),
  ...flagMarks(defect, isAdmin),
  ...syncMarks(defect),
];
