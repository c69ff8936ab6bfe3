import { withShiftFacts } from '@prestart/domain';

import { timeline } from '../../services/reads/timeline';

const at = (hour) => `2027-01-06T${String(hour).padStart(2, '0')}:00:00.000Z`;
const prestart = (hour, fields) => ({ id: `p${hour}`, submitted_at: at(hour), ...fields });
const shift = (hour, fields) => withShiftFacts({ id: `s${hour}`, start_at: at(hour), flags: [], facts: [], ...fields });
const ENDED = { facts: [{ id: 'end', kind: 'driver_end', at: at(8), end_odometer: 1200 }] };

const pages = (items, hasMore = false) => ({ items, hasMore });
const NOTHING = { prestarts: [], shifts: [] };
const idsOf = (entries) => entries.map(({ record }) => record.id);

test('a record on both the phone and the server shows once, with a shift above its pre-start', () => {
  const remote = { prestarts: pages([prestart(5)]), shifts: pages([shift(5)]) };
  const local = { prestarts: [prestart(9, { sync: 'pending' }), prestart(5, { sync: 'sent' })], shifts: [] };
  expect(idsOf(timeline(remote, local))).toEqual(['p9', 's5', 'p5']);
});

test('it stops where a list has more to load, but never hides an unsent record', () => {
  const remote = { prestarts: pages([prestart(9), prestart(7)], true), shifts: pages([shift(8), shift(3)]) };
  expect(idsOf(timeline(remote, NOTHING))).toEqual(['p9', 's8', 'p7']);
  expect(idsOf(timeline(remote, { ...NOTHING, prestarts: [prestart(1, { sync: 'attention' })] }))).toContain('p1');
});

test.each([
  ['the phone', shift(5), shift(5, { ...ENDED, sync: 'sent' })],
  ['the server', shift(5, ENDED), shift(5, { sync: 'sent' })],
])('a shift is ended when only %s has heard of it', (_, theirs, mine) => {
  const [{ record }] = timeline({ prestarts: pages([]), shifts: pages([theirs]) }, { ...NOTHING, shifts: [mine] });
  expect(record.status).toBe('ended');
});
