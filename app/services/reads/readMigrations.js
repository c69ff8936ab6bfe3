import { FIRST_REVISION } from '@prestart/domain';
import { hashKey } from '@tanstack/react-query';

import { TEMPLATES_KEY, VEHICLES_KEY } from './fleetQueries';

/** Goes up with each release that changes a read's shape. A kept read of another version is converted or dropped. */
export const READS_VERSION = '2';

const vehicleFromFirstRelease = (vehicle) => ({
  ...vehicle,
  towed: false,
  meter: null,
  faults: vehicle.faults.map((fault) => ({ ...fault, revision: FIRST_REVISION, deferred_until: null })),
  repairs: vehicle.repairs.map((repair) => ({ ...repair, outcome: 'repaired' })),
});

/**
 * By version and read, what brings its data up to date. Only the fleet is worth converting: a driver who updates the
 * app and then has no signal can't work without it. 1.0.0 gave its reads no version.
 */
const CONVERSIONS = {
  '': {
    [hashKey(VEHICLES_KEY)]: (data) => ({ ...data, items: data.items.map(vehicleFromFirstRelease) }),
    [hashKey(TEMPLATES_KEY)]: (templates) => templates,
  },
};

/** A kept read from its stored text, in this version's shape if it can be converted. */
export function parseRead(text) {
  const read = JSON.parse(text);
  const convert = CONVERSIONS[read.buster]?.[read.queryHash];
  return convert ? { ...read, buster: READS_VERSION, state: { ...read.state, data: convert(read.state.data) } } : read;
}
