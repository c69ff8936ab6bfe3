import { awaitsReading, correctionSchema, endReadingSchema } from '@prestart/domain';

import { factWork } from './shiftWork';
import { workRecorded } from '../../redux/events';
import { bodyRevised } from '../../redux/outboxSlice';
import { selectActiveShift } from '../../redux/selectors';
import { selectMe } from '../../redux/sessionSlice';
import { mergeShift } from '../../utils/mergeRecords';
import { itemId } from '../outbox/workItems';

/**
 * A driver's ends and corrections. Each takes a shift from the server or from this phone, throws a yup error for a bad
 * reading, and resolves with `{id, saved, shift}` once it is queued.
 */
export function createReadings({ store, save, clock, outbox, newId }) {
  const state = () => store.getState();
  const queued = (id) => state().outbox.find((item) => item.id === id);
  const latest = (record) => mergeShift(state().localRecords.shifts[record.id], record);

  async function queue(shift, item, fact) {
    const work = factWork({ me: selectMe(state()), at: clock.nowIso() }, shift, item, fact);
    store.dispatch(workRecorded(work));
    const saved = await save();
    outbox.drain();
    return { id: shift.id, saved, shift: work.shift };
  }

  function recordEnd(shift, typedOdometer, at, { wasClockSetBack } = {}) {
    const { end_odometer } = endReadingSchema(shift).validateSync(
      { end_odometer: typedOdometer },
      { stripUnknown: true },
    );
    const body = { client_id: newId(), end_at: at, end_odometer, ...(wasClockSetBack && { clock_set_back: true }) };
    const needs = shift.corrections.map(({ id }) => itemId('shift_correction', id));

    // An unsent start carries the end too, so that the server sees a finished shift and not a clash.
    const start = shift.corrections.length === 0 && queued(itemId('shift_start', shift.id));
    if (start) store.dispatch(bodyRevised({ id: start.id, body: { ...start.body, end: body } }));
    const fact = { kind: 'driver_end', at, end_odometer, ...(wasClockSetBack && { flags: ['clock'] }) };
    return queue(shift, { kind: 'shift_end', id: shift.id, body, needs }, fact);
  }

  return {
    /**
     * Ends a shift now, by default the running one. If it was ended elsewhere meanwhile, this end is kept beside that.
     * Resolves with null if there is no shift, or this phone's end of it is already waiting.
     */
    async end(typedOdometer, record = selectActiveShift(state())) {
      if (!record || queued(itemId('shift_end', record.id))) return null;
      return recordEnd(latest(record), typedOdometer, clock.nowIso(), { wasClockSetBack: clock.wasSetBack() });
    },

    /**
     * Gives the end reading of a shift that was closed without one. It goes as an end dated at the shift's own, which
     * changes neither that time nor the status. Resolves with null if it needs no reading.
     */
    async addReading(record, typedOdometer) {
      const shift = latest(record);
      return awaitsReading(shift, clock.now()) ? recordEnd(shift, typedOdometer, shift.end_at) : null;
    },

    /** @param {{start_odometer: string|number, reason: string}} typed */
    async correctStart(record, typed) {
      const shift = latest(record);
      const { start_odometer, reason } = correctionSchema(shift).validateSync(typed);
      const at = clock.nowIso();
      const body = { client_id: newId(), corrected_at: at, start_odometer, reason };
      return queue(shift, { kind: 'shift_correction', body }, { kind: 'correction', at, start_odometer, reason });
    },
  };
}
