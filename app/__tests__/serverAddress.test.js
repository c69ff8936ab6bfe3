import { lens } from 'expo-camera';
import { build } from 'expo-constants';

import { driverPhone } from '../../e2e/support/driving';
import { stallStorage } from '../../e2e/support/mishaps';
import { trackingOrder } from '../services/location/trackingOrder';
import { scenario } from '../test-utils/driver/scenario';
import { readServerAddress } from '../utils/serverAddress';

test.each([
  [' Fleet.Example.com ', 'https://fleet.example.com'],
  ['https://fleet.example.com/app/', 'https://fleet.example.com'],
  ['HTTPS://example.com:8443/prestart/app/?from=mail#top', 'https://example.com:8443/prestart'],
  ['192.168.1.20:4000', 'http://192.168.1.20:4000'],
  ['depot.local:4000/', 'http://depot.local:4000'],
  ['10.example.com', 'https://10.example.com'],
  ['https://fleet.example.com@other.example', null],
  ['https://flеet.example.com', null],
  ['ftp://example.com', null],
  ['two words', null],
  ['', null],
])('the address %j reads as %j', (typed, address) => {
  expect(readServerAddress(typed)).toBe(address);
});

/** A phone whose build names no server, at the screen that asks for one. */
async function phoneWithNoServer(world) {
  const phone = await world.phone();
  await phone.kill();
  await phone.withFakes(() => delete build().serverUrl);
  await phone.tap('Set server address');
  // The first launch, which still had a server, may have asked after it.
  phone.link.requests.length = 0;
  return phone;
}

scenario('a typed address is checked, shown and agreed to before it is used', async (world) => {
  const phone = await phoneWithNoServer(world);
  await phone.fill('Server address', 'not an address');
  await phone.tap('Use this server');
  await phone.see('Server address must look like fleet.example.com.');

  await phone.fill('Server address', `${phone.link.url.replace('http://', '')}/app/`);
  await phone.tap('Use this server');
  await phone.see(new RegExp(`^${phone.link.url} Your phone number`));
  await phone.tap('Cancel');
  expect(phone.link.requests).toEqual([]);

  phone.link.cut();
  await phone.tap('Use this server');
  await phone.tap('Connect');
  await phone.see(/No pre-start server answered/);

  phone.link.restore();
  await phone.tap('Use this server');
  await phone.tap('Connect');
  await phone.see('Send code');
  await phone.relaunch();
  await phone.signIn(world.api.newNumber());
  await phone.see('Join or create');
});

scenario('a scanned code sets the address, and any other code is turned down', async (world) => {
  const phone = await phoneWithNoServer(world);
  await phone.withFakes(() => Object.assign(lens(), { allowed: false }));
  await phone.tap('Scan QR code');
  await phone.see('Open phone settings');
  await phone.tap('Close');

  await phone.withFakes(() => Object.assign(lens(), { allowed: true, facing: 'WIFI:S:Depot;;' }));
  await phone.tap('Scan QR code');
  await phone.see(/not a server address/);

  await phone.withFakes(() => Object.assign(lens(), { facing: phone.link.url }));
  await phone.tap('Scan QR code');
  await phone.tap('Connect');
  await phone.see(`Server: ${phone.link.url}`);
});

scenario("while a move to another server is saved, a shift's tracking stays with its own", async (world) => {
  const fleet = await world.api.fleet();
  await world.api.prestart(fleet);
  const phone = await driverPhone(world, fleet.driver);
  await world.eventually(async () => expect((await trackingOrder.read()).server).toBe(phone.link.url));
  await phone.tap('Settings');
  await phone.tap('Server');
  await phone.fill('Server address', world.serverUrl());
  await phone.tap('Use this server');

  const stall = await stallStorage(phone);
  await phone.tap('Switch server');
  await stall.reached();
  await phone.untilWritten();
  expect((await trackingOrder.read()).server).toBe(phone.link.url);
  await stall.end();
  await world.eventually(async () => expect(await trackingOrder.read()).toBeNull());
});
