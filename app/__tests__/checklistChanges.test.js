import { checklistChanges } from '../utils/checklistChanges';

const item = (key) => ({ key, section: 'Cab', label: key, hint: null, required: true, allow_na: false });
const [horn, seat, radio] = ['Horn', 'Seat', 'Radio'].map(item);
const before = { name: 'Daily', vehicle_type: 'Van', items: [horn, seat, radio] };

test.each([
  [{}, []],
  [{ name: 'Yard', vehicle_type: null }, ['Renamed the checklist to Yard', 'Set the vehicle type to any vehicle']],
  [{ items: [item('Belt'), horn, radio] }, ['Added Belt', 'Removed Seat']],
  [
    { items: [{ ...horn, label: 'Air horn' }, { ...seat, allow_na: true }, radio] },
    ['Renamed Horn to Air horn', 'Edited Seat'],
  ],
  [{ items: [seat, horn, radio] }, ['Reordered the items']],
])('says what another admin changed: %#', (changes, lines) => {
  expect(checklistChanges(before, { ...before, ...changes })).toEqual(lines);
});
