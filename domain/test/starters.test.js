import assert from 'node:assert/strict';
import { test } from 'node:test';

import { STARTER_CHECKLISTS, templateSchema } from '../src/index.js';

const ON_THE_ROAD = [
  'brakes',
  'steering',
  'horn',
  'warning lamps',
  'belts',
  'mirrors',
  'wipers',
  'lights',
  'tyres',
  'wheel nuts',
  'leaks',
  'body',
  'emergency gear',
];

const TOPICS = {
  Truck: [...ON_THE_ROAD, 'air', 'couplings', 'load restraint'],
  Van: [...ON_THE_ROAD, 'load restraint'],
  Trailer: ['kingpin or drawbar', 'lines', 'legs', 'tyres', 'tread', 'lights', 'brakes', 'load restraint'],
  Bus: [...ON_THE_ROAD, 'doors', 'exits', 'steps', 'lift'],
  Forklift: ['forks', 'mast', 'chains', 'hydraulics', 'guard', 'brakes', 'steering', 'horn'],
};

for (const [type, topics] of Object.entries(TOPICS)) {
  test(`the ${type} starter is a valid checklist that covers its topics, with a hint on every item`, () => {
    const starter = STARTER_CHECKLISTS.find(({ vehicle_type }) => vehicle_type === type);
    const labels = starter.items.map(({ label }) => label.toLowerCase());
    assert.deepEqual(templateSchema.validateSync(starter), starter);
    assert.ok(starter.items.every(({ hint }) => hint));
    assert.equal(new Set(labels).size, labels.length);
    assert.deepEqual(
      topics.filter((topic) => !labels.some((label) => label.includes(topic))),
      [],
    );
  });
}

test('no starter lets failed brakes or steering be filed as Minor', () => {
  const items = STARTER_CHECKLISTS.flatMap((starter) => starter.items).filter(({ label }) =>
    /brake|steering/i.test(label),
  );
  assert.deepEqual([...new Set(items.map((item) => item.min_severity))].sort(), ['critical', 'major']);
});
