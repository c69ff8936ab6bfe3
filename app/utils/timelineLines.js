import { isDelayed, stepTitle } from '@prestart/domain';

const look = (icon, tone) => ({ icon, tone });

const STEPS = {
  reported: () => look('create', 'warning'),
  repeated: ({ worse }) => (worse ? look('trending-up', 'error') : look('repeat', 'warning')),
  passed: () => look('checkmark', 'neutral'),
  alerted: () => look('notifications', 'neutral'),
  reminded: () => look('alarm', 'neutral'),
  delivered: () => look('checkmark-done', 'neutral'),
  delivery_failed: () => look('alert-circle', 'error'),
  acknowledged: () => look('eye', 'info'),
  noted: () => look('chatbubble-ellipses', 'info'),
  regraded: () => look('swap-vertical', 'info'),
  merged: () => look('git-merge', 'info'),
  deferred: () => look('calendar', 'info'),
  deferral_ended: () => look('alarm', 'warning'),
  resolved: ({ outcome }) => look('checkmark-circle', outcome === 'repaired' ? 'success' : 'neutral'),
};

const minuteOf = (at) => at.slice(0, 16);

/** A report's words are shown with the reports, and on the timeline only where they changed the fault's. */
const noteOf = ({ step, worse, note }) => (['reported', 'repeated'].includes(step) && !worse ? null : note);

/** A defect's timeline in words. The same delivery to several admins in one minute makes one line. */
export function timelineLines(steps) {
  const lines = [];
  for (const step of steps.filter((each) => each.step in STEPS)) {
    const { id, at, who, received_at, photo_paths } = step;
    const arrivedAt = received_at && isDelayed(at, received_at) ? received_at : null;
    const line = {
      ...STEPS[step.step](step),
      title: stepTitle(step),
      at,
      arrivedAt,
      note: noteOf(step),
      photo_paths,
      people: new Set([who]),
    };
    const before = lines.at(-1);
    if (!id && before?.title === line.title && minuteOf(before.at) === minuteOf(at)) before.people.add(who);
    else lines.push(line);
  }
  return lines.map(({ people, ...line }) => ({ ...line, who: [...people].join(', ') }));
}
