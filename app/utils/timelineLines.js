import { SEVERITY_LABELS } from '@prestart/domain';

const ROUTES = { app: 'Delivered in the app', push: 'Sent by push', text: 'Sent by text' };

const STEPS = {
  reported: () => ({ title: 'Reported', icon: 'create', tone: 'warning' }),
  repeated: (severity) => ({
    title: `Reported again as ${SEVERITY_LABELS[severity]}`,
    icon: 'repeat',
    tone: 'warning',
  }),
  alerted: () => ({ title: 'Alerted', icon: 'notifications', tone: 'neutral' }),
  reminded: () => ({ title: 'Reminded', icon: 'alarm', tone: 'neutral' }),
  delivered: (route) => ({ title: ROUTES[route], icon: 'checkmark-done', tone: 'neutral' }),
  acknowledged: () => ({ title: 'Acknowledged', icon: 'eye', tone: 'info' }),
  resolved: () => ({ title: 'Resolved', icon: 'checkmark-circle', tone: 'success' }),
};

const minuteOf = (at) => at.slice(0, 16);

/** A defect's timeline in words. The same thing happening to several admins in one minute makes one line. */
export function timelineLines(steps) {
  const lines = [];
  for (const { step, at, who, detail } of steps.filter((each) => each.step in STEPS)) {
    const line = { ...STEPS[step](detail), at, people: new Set([who]) };
    const before = lines.at(-1);
    if (before?.title === line.title && minuteOf(before.at) === minuteOf(at)) before.people.add(who);
    else lines.push(line);
  }
  return lines.map(({ people, ...line }) => ({ ...line, who: [...people].join(', ') }));
}
