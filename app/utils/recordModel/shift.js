import { groupDigits } from '@prestart/domain';

import { elapsed } from '../durations';
import { shiftMarks } from '../recordMarks';
import { notice, present } from './blocks';

/** A shift's times and readings, and how it ended. */
export function shiftSummary(shift, { when, isAdmin, now }) {
  const { start_at, end_at, start_odometer, end_odometer } = shift;
  return {
    type: 'summary',
    id: shift.id,
    icon: 'speedometer-outline',
    title: 'Shift',
    marks: shiftMarks(shift, isAdmin),
    values: present([
      ['Started', when(start_at)],
      end_at && ['Finished', when(end_at)],
      [end_at ? 'Duration' : 'Running for', elapsed(start_at, end_at ?? now)],
      ['Start odometer', groupDigits(start_odometer)],
      end_at && ['End odometer', end_odometer == null ? 'Not given' : groupDigits(end_odometer)],
      end_odometer != null && ['Distance', groupDigits(end_odometer - start_odometer)],
    ]),
    notices: present([
      shift.ended_by_name &&
        notice('ended', 'neutral', {
          icon: 'stop-circle',
          title: `Ended by ${shift.ended_by_name}`,
          message: shift.end_reason,
        }),
      shift.status === 'auto_closed' &&
        notice('closed', 'warning', {
          icon: 'timer',
          message: 'Nobody ended this shift in time, so it was closed after 16 hours.',
        }),
    ]),
  };
}
