import { Linking } from 'react-native';

import { reportFault } from '../../e2e/support/office';
import { scenario } from '../test-utils/driver/scenario';

scenario('a link launches the app on its fault, once an admin has signed in', async (world) => {
  const fleet = await world.api.fleet();
  const fault = await reportFault(world, fleet);
  Linking.getInitialURL.mockResolvedValueOnce(`prestart://app/defects/${fault.id}`);
  const phone = await world.phone();
  await phone.signIn(fleet.owner.phone);
  await phone.see('Resolve');
});

scenario('the server’s link to a fault opens it in the running app', async (world) => {
  const fleet = await world.api.fleet();
  const fault = await reportFault(world, fleet);
  const phone = await world.phone();
  await phone.signIn(fleet.owner.phone);
  await phone.see(/^Active shifts/);
  const [, onLink] = Linking.addEventListener.mock.calls.findLast(([event]) => event === 'url');
  onLink({ url: `https://fleet.example.com/app/defects/${fault.id}` });
  await phone.see('Resolve');
});
