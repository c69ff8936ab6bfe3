import fc from 'fast-check';

import {
  comparedWithOutline,
  itemsOf,
  moveItem,
  moveSection,
  outlineOf,
  putItem,
  putSection,
  withItems,
} from '../utils/checklistOutline';

const item = (section, label) => ({
  id: label,
  key: `key ${label}`,
  section,
  label,
  hint: null,
  required: true,
  allow_na: false,
});
const ITEMS = [item('Cab', 'Horn'), item('Cab', 'Belts'), item('Outside', 'Tyres'), item('Load', 'Straps')];
const outline = outlineOf(ITEMS);
const [cab, outside] = outline;
const order = (edited) => itemsOf(edited).map(({ section, label }) => `${section}/${label}`);

test('an item crosses into the next section at the edge of its own', () => {
  expect(order(moveItem(outline, 'Belts', 1))).toEqual(['Cab/Horn', 'Outside/Belts', 'Outside/Tyres', 'Load/Straps']);
  expect(order(moveItem(outline, 'Tyres', -1))).toEqual(['Cab/Horn', 'Cab/Belts', 'Cab/Tyres', 'Load/Straps']);
});

test('nothing moves past either end', () => {
  expect(moveItem(outline, 'Horn', -1)).toBe(outline);
  expect(moveItem(outline, 'Straps', 1)).toBe(outline);
  expect(moveSection(outline, cab.id, -1)).toBe(outline);
});

test('an item keeps its key when it is reworded, moved or its section is renamed', () => {
  const edited = putSection(putItem(outline, outside.id, { ...ITEMS[0], label: 'Air horn' }), {
    id: outside.id,
    name: 'Yard',
  });
  expect(itemsOf(edited)[2]).toMatchObject({ key: 'key Horn', section: 'Yard', label: 'Air horn' });
});

test('no run of moves loses, doubles or copies an item', () => {
  const move = fc.tuple(fc.constantFrom(...ITEMS), fc.constantFrom(-1, 1));
  const holds = fc.property(fc.array(move), (moves) => {
    const moved = moves.reduce((before, [{ id }, step]) => moveItem(before, id, step), outline);
    const after = moved.flatMap((section) => section.items);
    return after.length === ITEMS.length && ITEMS.every((original) => after.includes(original));
  });
  fc.assert(holds, { seed: 1 });
});

test('imported items join their sections, and those already there or past the limit are pointed out', () => {
  const rows = [item('CAB', 'horn'), item('cab', 'Wipers'), item('Rear', 'Horn')];
  const fresh = comparedWithOutline(outline, { rows, problems: [] }).rows.filter((row) => !row.existing);
  expect(order(withItems(outline.slice(0, 1), fresh))).toEqual(['Cab/Horn', 'Cab/Belts', 'Cab/Wipers', 'Rear/Horn']);

  const many = Array.from({ length: 497 }, (_, index) => ({ ...item('Cab', `Item ${index}`), line: index + 1 }));
  const { problems } = comparedWithOutline(outline, { rows: many, problems: [] });
  expect(problems).toEqual([{ line: 497, message: expect.stringContaining('at most 500 items') }]);
});
