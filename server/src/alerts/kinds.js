import { isRoutineAlert } from '#domain';

import { FAULT_KINDS } from './faultKinds.js';
import { SHIFT_KINDS } from './shiftKinds.js';

/**
 * Something that happened, as the operation that caused it tells it. Which fields count depends on `kind`.
 * @typedef {object} AlertEvent
 * @property {string} kind
 * @property {string} occurred_at
 * @property {string} [registration]
 * @property {string} [vehicle_id]
 * @property {string} [prestart_id]
 * @property {string} [shift_id]
 * @property {string} [defect_id]
 * @property {string} [root_id] the first report of the same fault
 * @property {string} [severity]
 * @property {string} [description]
 * @property {boolean} [quiet] a fault that is no news, so it causes no text or reminder
 * @property {string} [driver_id] who is told, for the kinds that go to one member
 * @property {string} [driver_name]
 * @property {string} [by_name] the admin who acted
 * @property {string} [note]
 * @property {string} [outcome] how a fault was resolved
 * @property {string} [until] the date that a fault was deferred to
 * @property {string} [reason]
 * @property {string[]} [missing] the registrations with no check by `time`, out of `due_count`
 */

/**
 * For each kind: `admins` words it for owners and admins who have any of `toggles` on (all of them, if it names no
 * toggles), and `member` words it for the event's `driver_id`. Its group, look and priority are in domain's
 * ALERT_KINDS.
 */
export const KINDS = {
  ...FAULT_KINDS,
  ...SHIFT_KINDS,
  text_cap: {
    admins: () => ({
      title: 'Text limit reached',
      body: 'Some fault texts were not sent today. Alerts still arrive in the app. The limit resets at midnight UTC.',
    }),
  },
  test: { member: () => ({ title: 'Test alert', body: 'This is the test that you asked for in Settings.' }) },
};

/** @param {{notify_fault: boolean, notify_shift: boolean, shift_exceptions_only: boolean}} admin */
export function reachesAdmin(admin, event) {
  const rule = KINDS[event.kind];
  if (!rule.admins || (admin.shift_exceptions_only && isRoutineAlert(event))) return false;
  return rule.toggles?.some((toggle) => admin[toggle]) ?? true;
}
