import { attachRefusal, isUnderWay, startRefusal, unitsOf } from '@prestart/domain';

import { isKnownArchived, isKnownInUse, isKnownUnfit } from '../reads/fleetView';

// What the phone decides when the server has not. `known` is `{snapshot, localRecords, account}`, where `snapshot` is the
// last list of vehicles.

function checksOf({ snapshot, localRecords, account }, prestart, at) {
  const shifts = Object.values(localRecords.shifts);
  const { vehicle_id, submitted_at, even_if_in_use } = prestart;
  return {
    at,
    prestart,
    vehicleUnfit: isKnownUnfit(snapshot, localRecords, vehicle_id),
    vehicleArchived: isKnownArchived(snapshot, vehicle_id),
    // The list may be hours old, so a driver who has been warned of this may go on.
    vehicleBusy: !even_if_in_use && isKnownInUse(snapshot, localRecords, account, vehicle_id),
    driverBusy: shifts.some((shift) => shift.account === account && isUnderWay(shift)),
    vehicleDrivenSince: shifts
      .flatMap(unitsOf)
      .some((unit) => unit.vehicle_id === vehicle_id && unit.from > submitted_at),
  };
}

export const startRefusalHere = (known, prestart, at) => startRefusal(checksOf(known, prestart, at));

export const attachRefusalHere = (known, shift, prestart, at) => attachRefusal(shift, checksOf(known, prestart, at));
