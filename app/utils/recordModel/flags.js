import { notice } from './blocks';
import { statusLook } from '../../constants/statuses';

const MEANINGS = {
  conflict: 'This shift overlaps another of the same driver, vehicle or trailer.',
  unfit_vehicle: 'This shift set off with a vehicle that had an unresolved Critical fault.',
  archived_vehicle: 'This shift set off with a vehicle that had been archived.',
  clock: 'The phone’s clock was wrong or was set back, so a time on this record may not be when it happened.',
  after_deactivation: 'This reached the office after the driver was deactivated.',
  incomplete: 'This check lacks a reading or a photo that its checklist asks for.',
};

/** Explains the flags whose pill can't say it all. `details` holds more of a notice, by its flag. */
export const flagNotices = (flags, details = {}) =>
  Object.keys(MEANINGS)
    .filter((flag) => flags.includes(flag))
    .map((flag) => {
      const { tone, icon } = statusLook('flag', flag);
      return notice(flag, tone, { icon, message: MEANINGS[flag], ...details[flag] });
    });
