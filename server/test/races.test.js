import { test } from 'node:test';

import { startFleet } from './support/fleet.js';
import { RACES } from './support/races.js';

for (const [name, race] of Object.entries(RACES)) {
  test(name, async (t) => {
    const fleet = await startFleet(t);
    await race(fleet, [fleet.server]);
  });
}
