import { WORDS } from '#domain';
import { scenario } from '#scenario';

import { driverPhone } from '../support/driving.js';
import { BRAKES, reportFault } from '../support/office.js';

scenario('Home that was left scrolled down brings "Vehicle unfit" into view', async (world) => {
  const fleet = await world.api.fleet();
  await world.api.prestart(fleet);
  const phone = await driverPhone(world, fleet.driver, { viewport: { width: 320, height: 568 } });
  await phone.see('End shift');
  const page = phone.page();
  await page.getByText(/^Vehicles and faults updated/).scrollIntoViewIfNeeded();

  await reportFault(world, { ...fleet, driver: await world.api.member(fleet.owner, { name: 'Kim Ray' }) }, BRAKES);
  await phone.see(WORDS.vehicleUnfit);
  const warning = await page.getByText(/^Stop ABC123 as soon/).elementHandle();
  await page.waitForFunction((text) => text.getBoundingClientRect().top > 0, warning);
});
