import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { companyTime } from '../companyTime';

/**
 * What every block is worded with: the reader, and the company's zone as it was at the time `at`.
 * @param {{company: object, isAdmin: boolean, now: number}} reader
 */
export function wordingContext(reader, at) {
  const { dateTime, zoneLabel } = companyTime(reader.company);
  const zone = zoneLabel(at);
  return {
    ...reader,
    zone,
    /** A time on the other side of a clock change carries its own offset. */
    when: (time) => (zoneLabel(time) === zone ? dateTime(time) : `${dateTime(time)} ${zoneLabel(time)}`),
    /** A company date, given as YYYY-MM-DD. */
    date: (day) => format(parseISO(day), 'd MMM yyyy'),
    /** A block's title, which names its unit where a record has several. */
    ofUnit: (title) => title,
  };
}
