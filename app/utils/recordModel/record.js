import { everyTrailerOf } from '@prestart/domain';

import { companyTime } from '../companyTime';
import { fileName, notice, present } from './blocks';
import { checkDetail, checkSummary } from './check';
import { wordingContext } from './context';
import { faultsBlock } from './faults';
import { flagNotices } from './flags';
import { shiftFlagDetails, shiftSummary } from './shift';

function renameNotice(parts) {
  const changes = parts
    .flatMap((part) => ['registration', 'driver_name'].map((name) => [part[name], part[`current_${name}`]]))
    .filter(([was, is]) => is && is !== was)
    .map(([was, is]) => `${was} is now ${is}.`);
  return changes.length > 0 && notice('renamed', 'neutral', { message: [...new Set(changes)].join(' ') });
}

const unsentNotice = ({ when, now }) =>
  notice('unsent', 'info', {
    icon: 'cloud-upload-outline',
    message: `As at ${when(now)}, the office has not received all of this record from the driver’s phone.`,
  });

const NOT_WHOLE = notice('not whole', 'warning', {
  message: 'Part of this record could not be loaded, so it may have faults that are not shown.',
});

/** The ids of the pre-starts of a shift's vehicle and of each trailer that it towed. */
export const checkIdsOf = (shift) =>
  shift ? [...new Set([shift, ...shift.trailers].map((unit) => unit.prestart_id))] : [];

/**
 * Everything that a shift and its pre-starts show, on the screen and in the PDF alike.
 * @param {object} record
 * @param {object} [record.prestart] the one that the record is about, once it has loaded. It has no `answers` while
 *   it is known only from a list.
 * @param {object[]} [record.otherChecks] those of the shift's other units that have loaded
 * @param {object|null} record.shift with its `defects`, once they have loaded
 * @param {'prestart'|'shift'} [record.lead] which of the two heads the record
 * @param {boolean} [record.isLoading] a part that it lacks is still on its way
 * @param {{company: object, isAdmin: boolean, now: number}} reader
 * @returns {{fileName: string, head: object, blocks: import('./blocks').Block[], footnotes: string[]}}
 */
export function recordModel({ prestart, otherChecks = [], shift, lead = 'prestart', isLoading }, reader) {
  const first = lead === 'shift' ? shift : prestart;
  const at = first.submitted_at ?? first.start_at;
  const trailers = shift ? everyTrailerOf(shift) : [];
  const context = wordingContext({ ...reader, namesUnits: trailers.length > 0 }, at);
  const checks = present([prestart, ...otherChecks]);
  const parts = present([...checks, shift]);
  const defects = parts.flatMap((part) => part.defects ?? []);
  const isWhole =
    checks.filter((check) => check.answers).length >= Math.max(checkIdsOf(shift).length, 1) &&
    !(shift?.received_at && !shift.defects) &&
    !shift?.unlisted_defects;

  const ofCheck = prestart && checkSummary({ ...prestart, shift }, context);
  const ofShift = shift && shiftSummary(shift, context);
  const faults = (isWhole || defects.length > 0) && faultsBlock(defects, context);
  return {
    fileName: fileName('prestart', first.registration, companyTime(reader.company).date(at)),
    head: {
      company_name: prestart?.company_name ?? reader.company.name,
      registration: first.registration,
      vehicle_name: first.vehicle_name,
      towing: first.vehicle_id === shift?.vehicle_id ? trailers.map((trailer) => trailer.registration).join(', ') : '',
      driver_name: first.driver_name,
      marks: (lead === 'shift' ? ofShift : ofCheck).marks,
      at,
      date: context.when(at),
    },
    blocks: present([
      !isWhole && !isLoading && NOT_WHOLE,
      parts.some((part) => !part.received_at) && unsentNotice(context),
      ...flagNotices(
        parts.flatMap((part) => part.flags ?? []),
        shift ? shiftFlagDetails(shift, context) : {},
      ),
      renameNotice(parts),
      // The head wears the pills of whichever leads.
      ...(lead === 'shift'
        ? [{ ...ofShift, marks: [] }, faults, ofCheck]
        : [faults, { ...ofCheck, marks: [] }, ofShift]),
      ...(prestart?.answers ? checkDetail(prestart, context) : []),
      ...otherChecks.flatMap((check) => [checkSummary({ ...check, shift }, context), ...checkDetail(check, context)]),
    ]),
    footnotes: [`Times are in ${context.zone}.`, `Record ${prestart?.id ?? shift.prestart_id}`],
  };
}
