import { groupDigits, shiftNotes } from '@prestart/domain';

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
      (shift.ended_by_name || shift.end_reason) &&
        notice('ended', 'neutral', {
          icon: 'stop-circle',
          title: shift.ended_by_name ? `Ended by ${shift.ended_by_name}` : 'Ended for the driver',
          message: shift.end_reason,
        }),
      shift.status === 'auto_closed' &&
        notice('closed', 'warning', {
          icon: 'timer',
          message: 'Nobody ended this shift in time, so it was closed after 16 hours.',
        }),
      ...shiftNotes(shift).map(({ id, at, text }) => notice(id, 'neutral', { title: when(at), message: text })),
    ]),
  };
}

const hours = ({ start_at, end_at }, when) =>
  end_at ? `${when(start_at)} to ${when(end_at)}` : `since ${when(start_at)}`;

/** What a shift's flags are about, to add to their notices. */
export function shiftFlagDetails(shift, { when }) {
  const { clashes = [], unfit_vehicle_ids = [], trailers } = shift;
  const unfit = [shift, ...trailers].filter(({ vehicle_id }) => unfit_vehicle_ids.includes(vehicle_id));
  const names = [...new Set(unfit.map((unit) => unit.registration))];
  return {
    conflict: {
      links: clashes.map((other) => ({
        shiftId: other.id,
        label: `${other.driver_name} on ${other.registration}, ${hours(other, when)}`,
      })),
    },
    unfit_vehicle: names.length > 0 && { title: `Unfit when it set off: ${names.join(', ')}` },
  };
}
