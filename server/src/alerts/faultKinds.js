import { SEVERITY_LABELS, calendarDay, faultAlertWords } from '#domain';

const toAdmins = (admins) => ({ toggles: ['notify_fault'], admins });

const raisedAgain = (why) =>
  toAdmins((event) => {
    const { title, body } = faultAlertWords(event);
    return { title: `${title} (${why})`, body };
  });

const decided = (verb, bodyOf) => ({
  member: (event) => ({ title: `Fault ${verb}: ${event.registration}`, body: `${event.by_name} ${bodyOf(event)}` }),
});

const RESOLVED_AS = { repaired: '', no_repair_needed: ' with no repair needed', duplicate: ' as a duplicate' };

const backInService = ({ registration, by_name }) => ({
  title: `Back in service: ${registration}`,
  body: `${by_name} cleared its last Critical fault.`,
});

/** Whether an event or alert is one that is texted, and that waits for an admin to answer its fault. */
export const asksForResponse = ({ kind, quiet }) =>
  ['fault', 'fault_reminder', 'deferral_ended'].includes(kind) && !quiet;

/** The entries of kinds.js that are about faults. */
export const FAULT_KINDS = {
  fault: toAdmins(faultAlertWords),
  fault_reminder: raisedAgain('not acknowledged'),
  deferral_ended: raisedAgain('deferral ended'),
  vehicle_returned: toAdmins(backInService),
  vehicle_fit: { member: backInService },
  vehicle_unfit: {
    member: (event) => ({
      title: `Vehicle unfit: ${event.registration}`,
      body: `Stop when it is safe and contact admin. ${faultAlertWords(event).body}`,
    }),
  },
  fault_acknowledged: decided('acknowledged', ({ description }) => `has seen your report: ${description}`),
  fault_regraded: decided(
    'regraded',
    ({ description, severity, note }) => `changed "${description}" to ${SEVERITY_LABELS[severity]}: ${note}`,
  ),
  fault_deferred: decided(
    'deferred',
    ({ description, until, note }) => `deferred "${description}" until ${calendarDay(until)}: ${note}`,
  ),
  fault_resolved: decided(
    'resolved',
    ({ description, outcome, note }) => `resolved "${description}"${RESOLVED_AS[outcome]}: ${note}`,
  ),
};
