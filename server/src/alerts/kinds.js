import { faultAlertWords, shiftAlertWords } from '#domain';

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
 * @property {string} [reason]
 */

const aboutShift = (event) => shiftAlertWords(event.kind, event);

const shiftClosed = ({ registration, by_name, reason }) => ({
  kind: 'shift_closed',
  title: 'Your shift was closed',
  body: by_name
    ? `${by_name} ended your shift on ${registration}${reason ? `: ${reason}` : ''}`
    : `Your shift on ${registration} was closed after 16 hours`,
});

/**
 * For each kind: `admins` words it for owners and admins who have any of `toggles` on (all of them, if it names no
 * toggles), and `member` words it for the event's `driver_id`.
 */
export const KINDS = {
  fault: { toggles: ['notify_fault'], admins: faultAlertWords },
  fault_reminder: {
    toggles: ['notify_fault'],
    admins: (event) => {
      const { title, body } = faultAlertWords(event);
      return { title: `${title} (not acknowledged)`, body };
    },
  },
  shift_start: { toggles: ['notify_shift'], admins: aboutShift },
  shift_end: { toggles: ['notify_shift'], admins: aboutShift },
  auto_close: { toggles: ['notify_shift'], admins: aboutShift, member: shiftClosed },
  shift_conflict: {
    toggles: ['notify_shift'],
    admins: aboutShift,
    member: ({ registration }) => ({
      title: 'Shifts clash',
      body: `Your shift on ${registration} overlaps another. It is recorded; contact admin.`,
    }),
  },
  shift_unfit_vehicle: {
    toggles: ['notify_shift', 'notify_fault'],
    admins: aboutShift,
    member: ({ registration }) => ({
      title: `Vehicle unfit: ${registration}`,
      body: 'It had a Critical fault when your shift started. Stop when it is safe and contact admin.',
    }),
  },
  text_cap: {
    admins: () => ({
      title: 'Text limit reached',
      body: 'Some fault texts were not sent today. Alerts still arrive in the app. The limit resets at midnight UTC.',
    }),
  },
  vehicle_unfit: {
    member: (event) => ({
      title: `Vehicle unfit: ${event.registration}`,
      body: `Stop when it is safe and contact admin. ${faultAlertWords(event).body}`,
    }),
  },
  fault_acknowledged: {
    member: ({ registration, by_name, description }) => ({
      title: `Fault acknowledged: ${registration}`,
      body: `${by_name} has seen your report: ${description}`,
    }),
  },
  fault_resolved: {
    member: ({ registration, by_name, description, note }) => ({
      title: `Fault resolved: ${registration}`,
      body: `${by_name} resolved "${description}": ${note}`,
    }),
  },
  shift_closed: { member: shiftClosed },
  test: { member: () => ({ title: 'Test alert', body: 'Fault and shift alerts will reach you this way.' }) },
};

/** @param {{notify_fault: boolean, notify_shift: boolean}} toggles */
export function reachesAdmin(toggles, { kind }) {
  const rule = KINDS[kind];
  return Boolean(rule.admins) && (rule.toggles?.some((toggle) => toggles[toggle]) ?? true);
}
