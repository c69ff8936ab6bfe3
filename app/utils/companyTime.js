import { UTCDate } from '@date-fns/utc';
import { DAY, localDate, offsetAt, wallClock } from '@prestart/domain';
import { format } from 'date-fns/format';

/** Formatters for a company's time zone, on the company date `today`. Each takes an ISO string or epoch milliseconds. */
export function companyTime({ timezone, utc_offsets: offsets }, today) {
  const formatter = (pattern) => (time) => format(new UTCDate(wallClock(offsets, time)), pattern);
  const date = (time) => localDate(offsets, time);

  return {
    /** 04:30 */
    time: formatter('HH:mm'),
    /** 6 Jan 2027, 04:30 */
    dateTime: formatter('d MMM yyyy, HH:mm'),
    /** 2027-01-06 */
    date,
    /** Today, Yesterday, or Mon 4 Jan 2027 */
    day(time) {
      const daysAgo = (Date.parse(today) - Date.parse(date(time))) / DAY;
      return ['Today', 'Yesterday'][daysAgo] ?? formatter('EEE d MMM yyyy')(time);
    },
    /** Australia/Sydney (UTC+11:00) */
    zoneLabel(time) {
      const minutes = offsetAt(offsets, time);
      const size = format(new UTCDate(Math.abs(minutes) * 60_000), 'HH:mm');
      return `${timezone} (UTC${minutes < 0 ? '-' : '+'}${size})`;
    },
  };
}
