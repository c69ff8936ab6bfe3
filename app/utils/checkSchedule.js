/** The server numbers them from 1, for Monday. */
export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
  (name, index) => ({ day: index + 1, name, short: name.slice(0, 3) }),
);

/** "Alerts at 07:00 on Mon, Tue", or that there is no alert. */
export function scheduleInWords({ weekdays, time }) {
  const days = WEEKDAYS.filter(({ day }) => weekdays.includes(day)).map(({ short }) => short);
  if (days.length === 0) return 'No alert set';
  return `Alerts at ${time} ${days.length === WEEKDAYS.length ? 'every day' : `on ${days.join(', ')}`}`;
}
