import { WORDS } from '@prestart/domain';
import { picker } from 'expo-image-picker';
import { Linking } from 'react-native';

import { beginCheck, describeFault, driverPhone, fail } from '../../../e2e/support/driving';
import { leaveCameraOpen } from '../../../e2e/support/mishaps';
import { scenario } from '../../test-utils/driver/scenario';
import { phoneState } from '../../test-utils/phoneState';

// Every word on a screen is an AppText, so the words that were drawn say which parts were.
const mockDrawn = [];
jest.mock('../../components/common/AppText', () => {
  const AppText = jest.requireActual('../../components/common/AppText').default;
  return function WatchedText(props) {
    mockDrawn.push([props.children].flat().join(''));
    return <AppText {...props} />;
  };
});

// Home stays mounted under the checklist, and would draw "updated 1 min ago" whenever its clock ticked.
jest.mock('../../hooks/common/useNow', () => () => require('react').useState(Date.now)[0]);

const NO_BRAKES = { severity: 'Critical', description: 'No pedal' };

/** At the checklist with no signal, so that no answer from the server draws anything. */
async function atChecklist(world, items) {
  const { driver, owner } = await world.api.fleet({ items });
  const phone = await driverPhone(world, driver);
  await phone.goOffline();
  await phone.see(WORDS.offline);
  await beginCheck(phone);
  return { phone, owner };
}

scenario('an answer draws only its own button and the progress, and gives a haptic', async (world) => {
  const items = Array.from({ length: 20 }, (_, index) => `Item ${index + 1}`);
  const { phone } = await atChecklist(world, items);
  await phone.see('Item 20');

  mockDrawn.length = 0;
  phoneState('haptics', () => []).length = 0;
  await phone.tap('Item 7: Pass');
  await phone.see('5%');

  const row = ['Pass'];
  const progress = ['5%', 'Walk-around · 19', 'Submit', '19 left · Item 1'];
  expect([...mockDrawn].sort()).toEqual([...row, ...progress].sort());
  expect(phoneState('haptics')).toEqual(['heavy']);
});

scenario('typing a fault draws nothing outside its sheet', async (world) => {
  const { phone } = await atChecklist(world);
  await phone.tap('Tyres: Fail');
  await phone.fill('Description', 'C');
  await phone.see('Discard');

  mockDrawn.length = 0;
  await phone.fill('Description', 'Cut');
  expect(mockDrawn).toContain('Save fault');
  expect(mockDrawn.filter((text) => ['Tyres', 'Pass', 'Submit', '0%'].includes(text))).toEqual([]);
});

scenario('leaving the app files a Critical fault, and the screen follows it to the outcome', async (world) => {
  const { phone, owner } = await atChecklist(world);
  await fail(phone, 'Brakes', NO_BRAKES);
  await phone.setAppState('background');
  await phone.setAppState('active');
  await phone.see(/^Do not drive ABC123/);
  await phone.see(WORDS.officeNotTold);

  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await phone.tap('Call Olive Park');
  expect(openURL).toHaveBeenCalledWith(`tel:${owner.phone}`);
});

scenario('a question that was open when its check was filed can no longer change it', async (world) => {
  const { phone } = await atChecklist(world);
  await phone.tap('Tyres: Fail');
  await phone.fill('Description', 'Cut in the');
  await phone.tap('Close');
  await fail(phone, 'Brakes', NO_BRAKES);
  await phone.tap('Tyres: Pass');
  await phone.see('Remove the fault on Tyres?');
  await phone.setAppState('background');
  await phone.setAppState('active');
  await phone.tap('Change to Pass');

  await phone.tap('Done');
  await phone.tap('ABC123, Tyres: Finish the fault');
  expect(await phone.valueOf('Description')).toBe('Cut in the');
});

scenario('leaving the app for a photo does not file it', async (world) => {
  const { phone } = await atChecklist(world);
  await fail(phone, 'Brakes', NO_BRAKES);
  await phone.tap('Tap to edit');
  await leaveCameraOpen(phone);
  await phone.setAppState('active');
  expect(await phone.valueOf('Description')).toBe('No pedal');
});

scenario('a refused camera or a file that is no photo is explained, and costs nothing else', async (world) => {
  const { phone } = await atChecklist(world);
  await phone.tap('Tyres: Fail');
  await describeFault(phone, { severity: 'Minor', description: 'Valve cap missing' });

  picker().camera = 'denied';
  await phone.tap('Take photo');
  await phone.see(/^The camera is turned off/);
  await phone.see('Open Settings');

  picker().next = [{ width: 800, height: 600 }, { text: 'no image' }];
  await phone.tap('Choose photo');
  await phone.see(/^That file isn't a photo/);
  await phone.see('1 of 4');
  expect(await phone.valueOf('Description')).toBe('Valve cap missing');
});
