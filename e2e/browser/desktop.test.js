import assert from 'node:assert/strict';

import { scenario } from '#scenario';

import { axeFindings } from '../support/browser/axe.js';
import { BRAKES, officePhone, openList } from '../support/office.js';
import { DEPOT } from '../support/world.js';

const DESKTOP = { width: 1440, height: 900 };

/** 34 drivers at the depot and one on the road, and five vehicles with a Critical fault. */
async function largeFleet({ api }) {
  const fleet = await api.fleet();
  for (let number = 1; number <= 40; number += 1) {
    const vehicle = await api.vehicle(fleet.owner, { registration: `T${100 + number}` });
    if (number > 35) {
      await api.prestart({ ...fleet, vehicle }, { faults: BRAKES, shift: false });
      continue;
    }
    const driver = await api.member(fleet.owner, { name: `Driver ${number}` });
    const { shift } = await api.prestart({ ...fleet, driver, vehicle });
    await api.point(driver, shift, DEPOT.lat + (number === 35 ? 0.2 : number / 1e5), DEPOT.lng);
  }
  return fleet;
}

scenario('at desktop width, the tabs are at the side, the dashboard fits, and lists show 12 rows', async (world) => {
  const office = await officePhone(world, (await largeFleet(world)).owner, { viewport: DESKTOP });
  const page = office.page();
  const button = (name) => page.getByRole('button', { name });
  const boxesOf = async (things) => Promise.all((await things.all()).map((thing) => thing.boundingBox()));
  const tabs = () => boxesOf(page.getByRole('tab'));

  /** Counts the rows that nothing cuts off: not the window, nor a list's edge, nor a docked button. */
  const rowsInView = (name) =>
    button(name).evaluateAll(
      (rows) =>
        rows.filter((row) => {
          const { x, top, bottom, width } = row.getBoundingClientRect();
          return [top + 1, bottom - 1].every((y) => row.contains(document.elementFromPoint(x + width / 2, y)));
        }).length,
    );
  const showsAtLeast = (name, least) =>
    world.eventually(async () => {
      const count = await rowsInView(name);
      assert.ok(count >= least, `${count} of ${name} in view`);
    });

  await showsAtLeast(/^Not acknowledged · /, 3);
  await showsAtLeast(/^Vehicle · /, 5);
  await showsAtLeast(/^Shift · /, 3);
  await showsAtLeast(/^(Show more faults|See all 41 vehicles|Show more drivers)$/, 3);
  assert.deepEqual(await axeFindings(office), []);

  await office.see(/, on the map$/, { times: 2 });
  await office.tap(/^34 drivers, /);
  await office.see('34 drivers in this area');
  await office.tap('Driver 7');
  await office.see('Export PDF');
  const sideTabs = await tabs();
  assert.equal(sideTabs.length, 5);
  assert.ok(sideTabs.every(({ x, width }) => x + width <= 200));

  await openList(office, 'Shifts');
  await showsAtLeast(/^Shift · /, 12);
  await office.tap('Pre-starts');
  await showsAtLeast(/^Pre-start · /, 12);
  for (const [list, row] of [
    ['Vehicles', /T1\d\d/],
    ['People', /Driver \d/],
  ]) {
    await office.tap('Manage');
    await office.tap(list);
    await showsAtLeast(row, 12);
  }
  await office.tap('Dashboard');
  await office.tap(/^Open defects/);
  await page.getByRole('tab', { name: 'Records', selected: true }).waitFor();
  await office.tap('Dashboard');
  await office.tap('See all 41 vehicles');
  await showsAtLeast(/^Vehicle · /, 12);

  await page.setViewportSize({ width: 390, height: 844 });
  await office.back();
  await world.eventually(async () =>
    assert.deepEqual(
      (await tabs()).map(({ y }) => y > 760),
      Array(5).fill(true),
    ),
  );
});
