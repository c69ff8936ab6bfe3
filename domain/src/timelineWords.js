import { OUTCOME_LABELS } from './faults.js';
import { calendarDay } from './time.js';
import { SEVERITY_LABELS } from './words.js';

const ROUTES = { app: 'Delivered in the app', push: 'Sent by push', text: 'Sent by text' };
const FAILURES = { push: 'Push failed', text: 'Text failed' };

const TITLES = {
  reported: () => 'Reported',
  repeated: ({ detail, worse }) => (worse ? `Reported worse, as ${SEVERITY_LABELS[detail]}` : 'Still there'),
  passed: () => 'Its item was passed in a pre-start',
  alerted: () => 'Alerted',
  reminded: () => 'Reminded',
  delivered: ({ detail }) => ROUTES[detail],
  delivery_failed: ({ detail }) => FAILURES[detail],
  acknowledged: () => 'Acknowledged',
  noted: () => 'Note',
  regraded: ({ detail }) => `Changed to ${SEVERITY_LABELS[detail]}`,
  merged: ({ detail }) => `A ${SEVERITY_LABELS[detail]} duplicate was merged in`,
  deferred: ({ detail }) => `Deferred until ${calendarDay(detail)}`,
  deferral_ended: () => 'Deferral ended',
  resolved: ({ outcome }) => (outcome ? `Resolved: ${OUTCOME_LABELS[outcome]}` : 'Resolved'),
};

/** What a step of a fault's timeline is called. Undefined for one from a later release. */
export const stepTitle = (step) => TITLES[step.step]?.(step);
