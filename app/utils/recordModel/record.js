import { companyTime } from '../companyTime';
import { notice, present } from './blocks';
import { checkDetail, checkSummary } from './check';
import { wordingContext } from './context';
import { faultsBlock } from './faults';
import { flagNotices } from './flags';
import { shiftFlagDetails, shiftSummary } from './shift';

function fileName(registration, date) {
  const safe = registration.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-').replace(/^-|-$/g, '');
  return `prestart_${safe || 'vehicle'}_${date}`;
}

function renameNotice(record) {
  const { registration, driver_name, current_registration = registration, current_driver_name = driver_name } = record;
  const changes = present([
    current_registration !== registration && `${registration} is now ${current_registration}.`,
    current_driver_name !== driver_name && `${driver_name} is now ${current_driver_name}.`,
  ]);
  return changes.length > 0 && notice('renamed', 'neutral', { message: changes.join(' ') });
}

const unsentNotice = ({ when, now }) =>
  notice('unsent', 'info', {
    icon: 'cloud-upload-outline',
    message: `As at ${when(now)}, the office has not received all of this record from the driver’s phone.`,
  });

const NOT_WHOLE = notice('not whole', 'warning', {
  message: 'Part of this record could not be loaded, so it may have faults that are not shown.',
});

/**
 * Everything that a pre-start and its shift show, on the screen and in the PDF alike.
 * @param {object} record
 * @param {object} [record.prestart] in the API's detail shape, once it has loaded
 * @param {object|null} record.shift with its `defects`, once they have loaded
 * @param {'prestart'|'shift'} [record.lead] which of the two heads the record
 * @param {boolean} [record.isLoading] a part that it lacks is still on its way
 * @param {{company: object, isAdmin: boolean, now: number}} reader
 * @returns {{fileName: string, head: object, blocks: import('./blocks').Block[], footnotes: string[]}}
 */
export function recordModel({ prestart, shift, lead = 'prestart', isLoading }, reader) {
  const first = lead === 'shift' ? shift : prestart;
  const at = first.submitted_at ?? first.start_at;
  const context = wordingContext(reader, at);
  const parts = present([prestart, shift]);
  const defects = parts.flatMap((part) => part.defects ?? []);
  const isWhole = Boolean(prestart) && !(shift?.received_at && !shift.defects);

  const ofCheck = prestart && checkSummary({ ...prestart, shift }, context);
  const ofShift = shift && shiftSummary(shift, context);
  const faults = (isWhole || defects.length > 0) && faultsBlock(defects, context);
  const { marks } = lead === 'shift' ? ofShift : ofCheck;
  return {
    fileName: fileName(first.registration, companyTime(reader.company).date(at)),
    head: {
      company_name: prestart?.company_name ?? reader.company.name,
      registration: first.registration,
      vehicle_name: first.vehicle_name,
      driver_name: first.driver_name,
      marks,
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
      renameNotice(first),
      // The head wears the pills of whichever leads.
      ...(lead === 'shift'
        ? [{ ...ofShift, marks: [] }, faults, ofCheck]
        : [faults, { ...ofCheck, marks: [] }, ofShift]),
      ...(prestart ? checkDetail(prestart, context) : []),
    ]),
    footnotes: [`Times are in ${context.zone}.`, `Record ${prestart?.id ?? shift.prestart_id}`],
  };
}
