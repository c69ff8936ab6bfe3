import { valueDisk } from 'expo-sqlite/kv-store';

import { beginCheck, driverPhone, pass } from '../../e2e/support/driving';
import { scenario } from '../test-utils/driver/scenario';

scenario('a store that cannot be read halts the app, and opens whole on the next try', async (world) => {
  const phone = await driverPhone(world, (await world.api.fleet()).driver);
  await beginCheck(phone);
  await pass(phone, 'Brakes');
  await phone.kill();

  const disk = await phone.withFakes(valueDisk);
  disk.unreadable = true;
  await phone.see("Can't open this phone's records");
  disk.unreadable = false;
  await phone.tap('Try again');
  await phone.see('1 of 4 answered');
});
