import { createReadings } from './readings';
import { createStarts } from './starts';
import { createTrailers } from './trailers';

/** All that a driver does to a shift, with or without the server. */
export function createShifts({ store, save, clock, outbox, reads, newId }) {
  const trailers = createTrailers({ store, save, clock, outbox, reads, newId });
  return {
    ...trailers,
    ...createStarts({ store, save, clock, outbox, reads, trailers, newId }),
    ...createReadings({ store, save, clock, outbox, newId }),
  };
}
