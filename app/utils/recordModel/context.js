import { companyTime } from '../companyTime';

/**
 * What every block is worded with: the reader, and the company's zone as it was at the time `at`.
 * @param {{company: object, isAdmin: boolean, now: number, namesUnits?: boolean}} reader `namesUnits` is for a record of
 *   several vehicles
 */
export function wordingContext(reader, at) {
  const { dateTime, zoneLabel } = companyTime(reader.company);
  const zone = zoneLabel(at);
  return {
    ...reader,
    zone,
    /** A time on the other side of a clock change carries its own offset. */
    when: (time) => (zoneLabel(time) === zone ? dateTime(time) : `${dateTime(time)} ${zoneLabel(time)}`),
  };
}

/** The title of a block about one check or shift, with its vehicle if the record has several. */
export const titleFor = (title, record, { namesUnits }) => (namesUnits ? `${title}: ${record.registration}` : title);
