import { formatReading, hasMeter, meterName, shiftNotes } from '@prestart/domain';

import { elapsed } from '../durations';
import { shiftMarks } from '../recordMarks';
import { notice, present } from './blocks';
import { titleFor } from './context';

const hours = (from, until, when) => (until ? `${when(from)} to ${when(until)}` : `since ${when(from)}`);

function trailerSpell({ registration, attached_at, detached_at }, shift, when) {
  const isWhole = attached_at === shift.start_at && detached_at === shift.end_at;
  const whole = shift.end_at ? 'Whole shift' : 'Since the start';
  return [`Trailer ${registration}`, isWhole ? whole : hours(attached_at, detached_at, when)];
}

function readings({ meter, start_odometer, end_odometer, end_at }) {
  const reading = (value) => (value == null ? 'Not given' : formatReading(value, meter));
  if (!hasMeter(meter)) return [];
  return [
    [meterName(meter, 'Start'), reading(start_odometer)],
    end_at && [meterName(meter, 'End'), reading(end_odometer)],
    start_odometer != null &&
      end_odometer != null && [meter === 'hours' ? 'Hours run' : 'Distance', reading(end_odometer - start_odometer)],
  ];
}

/** A shift's times, readings and trailers, and how it ended. */
export function shiftSummary(shift, context) {
  const { when, isAdmin, now } = context;
  const { start_at, end_at } = shift;
  return {
    type: 'summary',
    id: shift.id,
    icon: 'speedometer-outline',
    title: titleFor('Shift', shift, context),
    marks: shiftMarks(shift, isAdmin),
    values: present([
      ['Started', when(start_at)],
      end_at && ['Finished', when(end_at)],
      [end_at ? 'Duration' : 'Running for', elapsed(start_at, end_at ?? now)],
      ...readings(shift),
      ...shift.trailers.map((spell) => trailerSpell(spell, shift, when)),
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

/** What a shift's flags are about, to add to their notices. */
export function shiftFlagDetails(shift, { when }) {
  const { clashes = [], unfit_vehicle_ids = [], trailers } = shift;
  const unfit = [shift, ...trailers].filter(({ vehicle_id }) => unfit_vehicle_ids.includes(vehicle_id));
  const names = [...new Set(unfit.map((unit) => unit.registration))];
  return {
    conflict: {
      links: clashes.map((other) => ({
        shiftId: other.id,
        label: `${other.driver_name} on ${other.registration}, ${hours(other.start_at, other.end_at, when)}`,
      })),
    },
    unfit_vehicle: names.length > 0 && { title: `Unfit when it set off: ${names.join(', ')}` },
  };
}
