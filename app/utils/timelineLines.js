import { calendarDay, isDelayed, OUTCOME_LABELS, SEVERITY_LABELS } from '@prestart/domain';

const ROUTES = { app: 'Delivered in the app', push: 'Sent by push', text: 'Sent by text' };
const FAILURES = { push: 'Push failed', text: 'Text failed' };

const look = (title, icon, tone) => ({ title, icon, tone });

const STEPS = {
  reported: () => look('Reported', 'create', 'warning'),
  repeated: ({ detail, worse }) =>
    worse
      ? look(`Reported worse, as ${SEVERITY_LABELS[detail]}`, 'trending-up', 'error')
      : look('Still there', 'repeat', 'warning'),
  passed: () => look('Its item was passed in a pre-start', 'checkmark', 'neutral'),
  alerted: () => look('Alerted', 'notifications', 'neutral'),
  reminded: () => look('Reminded', 'alarm', 'neutral'),
  delivered: ({ detail }) => look(ROUTES[detail], 'checkmark-done', 'neutral'),
  delivery_failed: ({ detail }) => look(FAILURES[detail], 'alert-circle', 'error'),
  acknowledged: () => look('Acknowledged', 'eye', 'info'),
  noted: () => look('Note', 'chatbubble-ellipses', 'info'),
  regraded: ({ detail }) => look(`Changed to ${SEVERITY_LABELS[detail]}`, 'swap-vertical', 'info'),
  merged: ({ detail }) => look(`A ${SEVERITY_LABELS[detail]} duplicate was merged in`, 'git-merge', 'info'),
  deferred: ({ detail }) => look(`Deferred until ${calendarDay(detail)}`, 'calendar', 'info'),
  deferral_ended: () => look('Deferral ended', 'alarm', 'warning'),
  resolved: ({ outcome }) =>
    look(
      outcome ? `Resolved: ${OUTCOME_LABELS[outcome]}` : 'Resolved',
      'checkmark-circle',
      outcome === 'repaired' ? 'success' : 'neutral',
    ),
};

export const stepTitle = (step) => STEPS[step.step](step).title;

const minuteOf = (at) => at.slice(0, 16);

/** A report's words are shown with the reports, and on the timeline only where they changed the fault's. */
const noteOf = ({ step, worse, note }) => (['reported', 'repeated'].includes(step) && !worse ? null : note);

/** A defect's timeline in words. The same delivery to several admins in one minute makes one line. */
export function timelineLines(steps) {
  const lines = [];
  for (const step of steps.filter((each) => each.step in STEPS)) {
    const { id, at, who, received_at, photo_paths } = step;
    const arrivedAt = received_at && isDelayed(at, received_at) ? received_at : null;
    const line = { ...STEPS[step.step](step), at, arrivedAt, note: noteOf(step), photo_paths, people: new Set([who]) };
    const before = lines.at(-1);
    if (!id && before?.title === line.title && minuteOf(before.at) === minuteOf(at)) before.people.add(who);
    else lines.push(line);
  }
  return lines.map(({ people, ...line }) => ({ ...line, who: [...people].join(', ') }));
}
