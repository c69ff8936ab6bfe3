import { recordModel } from '../utils/recordModel/record';

const SECTIONS = ['Cab', 'Brakes and air', 'Lights', 'Tyres and wheels', 'Body and load'];
const CHECKS = ['Mirrors clean and secure', 'No air leaks with the brake held', 'Indicators work', 'Wheel nuts tight'];
const ID = '7d0c1f0e-52f4-4a53-9a55-3f1c2b8e6a10';

export const sampleCompany = {
  name: 'Test Haulage',
  timezone: 'Australia/Brisbane',
  utc_offsets: [{ from: '2025-01-01T00:00:00.000Z', minutes: 600 }],
};

/** A pre-start in the API's detail shape, submitted on 4 March in Brisbane, when it was still 3 March in UTC. */
export function samplePrestart({ items = 20, faults = 1, photosPerFault = 4 } = {}) {
  const answers = Array.from({ length: items }, (_, index) => ({
    item_id: `item-${index}`,
    position: index,
    section: SECTIONS[Math.floor((index * SECTIONS.length) / items)],
    label: `${CHECKS[index % CHECKS.length]} (${index + 1})`,
    value: index < faults ? 'fail' : index % 7 === 6 ? 'na' : 'pass',
    note: null,
  }));
  const defects = answers.slice(0, faults).map(({ item_id, label }, index) => ({
    id: `defect-${index}`,
    item_id,
    item_label: label,
    prestart_id: ID,
    registration: 'ABC123',
    driver_name: 'Sam Lee',
    description: 'Left mirror cracked across the lower half',
    severity: index % 2 ? 'minor' : 'major',
    status: 'open',
    created_at: '2026-03-03T19:58:00.000Z',
    photo_count: photosPerFault,
    photo_paths: Array.from({ length: photosPerFault }, (__, photo) => `/defects/defect-${index}/photos/${photo}`),
  }));
  return {
    id: ID,
    status: faults > 0 ? 'failed' : 'passed',
    flags: [],
    driver_name: 'Sam Lee',
    registration: 'ABC123',
    vehicle_name: 'Kenworth T410',
    template_name: 'Heavy truck',
    template_version: 3,
    odometer: 184220,
    started_at: '2026-03-03T19:52:00.000Z',
    submitted_at: '2026-03-03T20:01:00.000Z',
    received_at: '2026-03-03T20:01:01.000Z',
    duration_ms: 9 * 60_000,
    declared: true,
    shift_refused: null,
    shift: {
      id: 'shift',
      prestart_id: ID,
      registration: 'ABC123',
      status: 'ended',
      flags: [],
      facts: [],
      trailers: [],
      defects: [],
      received_at: '2026-03-03T20:01:01.000Z',
      start_odometer: 184220,
      start_at: '2026-03-03T20:01:00.000Z',
      end_at: '2026-03-04T05:30:00.000Z',
      end_odometer: 184631,
    },
    answers,
    unanswered: [],
    defects,
    repairs_seen: [],
  };
}

/** The model of a pre-start and its shift, as an admin reads it the next day. */
export const modelOf = (prestart, { company = sampleCompany, ...more } = {}) =>
  recordModel(
    { prestart, shift: prestart.shift, ...more },
    { company, isAdmin: true, now: Date.parse('2026-03-05T00:00:00Z') },
  );
