import { createReadings } from './readings';
import { createStarts } from './starts';

export { vehicleOf } from './shiftWork';

/** All that a driver does to a shift, with or without the server. */
export function createShifts({ store, save, clock, outbox, reads, newId }) {
  return {
    ...createStarts({ store, save, clock, outbox, reads, newId }),
    ...createReadings({ store, save, clock, outbox, newId }),
  };
}
