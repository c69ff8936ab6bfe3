import { scenario } from '#scenario';

import { beginCheck, driverPhone, pass } from '../support/driving.js';

scenario('a second tab takes over with the draft, and the first can take it back', async (world) => {
  const phone = await driverPhone(world, (await world.api.fleet()).driver);
  await beginCheck(phone);
  await pass(phone, 'Brakes');
  await phone.untilWritten();

  const second = await phone.page().context().newPage();
  await second.goto(phone.page().url());
  await second.getByText('25%').waitFor();
  await phone.page().bringToFront();
  await phone.see('Open in another tab');

  await phone.tap('Use it here');
  await phone.see('25%');
  await second.getByText('Open in another tab').waitFor();

  // A tab that reloads out of sight, as one does to update itself, leaves the app where it is being used.
  await second.addInitScript(() => Object.defineProperty(document, 'hidden', { value: true }));
  await second.reload();
  await second.getByText('Open in another tab').waitFor();
  await pass(phone, 'Lights');
  await phone.see('50%');
});
