import { withShiftFacts } from '@prestart/domain';

import { modelOf, samplePrestart } from './samplePrestart';

const at = (time) => new Date(`2026-03-04T${time}:00+10:00`).toISOString();

function eventfulCheck() {
  const prestart = samplePrestart({ items: 12, faults: 1, photosPerFault: 2 });
  const [tread, lights, air, load] = prestart.answers;
  const [fault] = prestart.defects;
  Object.assign(tread, { kind: 'number', unit: 'mm', min: 1.5, reading: 1.2 });
  Object.assign(lights, { note: 'Wiped them down', photo_count: 2, photo_paths: ['/prestarts/1/answers/2/photos/3'] });
  Object.assign(air, { kind: 'number', unit: 'kPa', min: 650, max: 850 });
  Object.assign(load, { photo_required: true });
  const resolved = { status: 'resolved', resolved_at: at('14:00'), resolved_by_name: 'Pat Owner' };
  prestart.defects.push({
    ...fault,
    ...resolved,
    id: 'second',
    description: 'Second crack, on the right',
    outcome: 'no_repair_needed',
    resolution_note: 'Only dirt',
  });
  return {
    ...prestart,
    flags: ['incomplete'],
    meter: 'km',
    current_registration: 'XYZ789',
    repairs_signed: true,
    repairs_seen: [
      { id: 'horn', item_label: 'Horn', description: 'Silent', outcome: 'repaired', resolution_note: 'New relay' },
    ],
  };
}

/** The model of a record with one of everything that a record can hold. */
export function eventfulRecord() {
  const prestart = eventfulCheck();
  const onTheRoad = { item_id: null, item_label: null, prestart_id: null, shift_id: 'shift', created_at: at('11:00') };
  Object.assign(prestart.shift, {
    flags: ['conflict'],
    meter: 'km',
    clashes: [{ id: 'other', driver_name: 'Kim Wu', registration: 'ABC123', start_at: at('15:00'), end_at: null }],
    defects: [
      {
        ...prestart.defects[0],
        ...onTheRoad,
        id: 'brakes',
        severity: 'critical',
        description: 'Brake pedal went to the floor',
      },
    ],
  });
  const byPat = { by_id: 'pat', by_name: 'Pat Owner' };
  const trailer = { vehicle_id: 'trailer', registration: 'TRL1', prestart_id: 'trailer check' };
  const shift = withShiftFacts(prestart.shift, [
    { id: 'on', kind: 'attach', at: at('06:01'), ...trailer },
    { id: 'off', kind: 'detach', at: at('12:00'), ...trailer },
    { id: 'a', kind: 'admin_end', at: at('15:30'), ...byPat, reason: 'Left it running' },
    { id: 'b', kind: 'driver_end', at: at('16:10'), by_name: 'Sam Lee', end_odometer: 1846310 },
    { id: 'c', kind: 'correction', at: at('17:00'), ...byPat, end_odometer: 184631, reason: 'One digit too many' },
  ]);
  const ofTrailer = {
    ...samplePrestart({ items: 5 }),
    ...trailer,
    id: trailer.prestart_id,
    meter: 'none',
    odometer: null,
  };
  Object.assign(ofTrailer.defects[0], {
    ...trailer,
    id: 'legs',
    photo_count: 0,
    photo_paths: [],
    current_severity: 'minor',
  });
  Object.assign(ofTrailer.defects[0], {
    status: 'acknowledged',
    deferred_until: '2026-03-20',
    deferral_note: 'Parts on order',
  });
  return modelOf({ ...prestart, shift }, { otherChecks: [ofTrailer] });
}
