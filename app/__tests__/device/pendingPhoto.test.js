import { MINUTE } from '@prestart/domain';
import { picker } from 'expo-image-picker';
import { Platform } from 'react-native';

import { beginCheck, draftsOf, itemOf, saveFault, typeFault } from '../../test-utils/rig/driving';
import { rigTest } from '../../test-utils/rig/rig';

// Only Android kills an app behind its camera, and keeps the photo for it.
const KEPT = Platform.OS === 'android' ? 1 : 0;

async function killBehindCamera(phone, place, pending = [{ width: 400, height: 300 }]) {
  await new Promise((opened) => phone.app.faults.addPhotos(place, () => new Promise(() => opened())));
  picker().pending = pending;
  await phone.relaunch();
  await phone.app.faults.adoptPendingPhotos();
}

rigTest('a photo taken after the app was killed joins its form or its answer, once', async ({ phone }) => {
  await beginCheck(phone);
  const [brakes, lights] = ['Brakes', 'Lights'].map((label) => itemOf(phone, label).id);
  await typeFault(phone, lights, { photos: 1 });
  await killBehindCamera(phone, lights);
  await killBehindCamera(phone, { answer_id: brakes });
  await killBehindCamera(phone, lights, []);

  const { draft, forms, pickingFor } = draftsOf(phone);
  expect(forms[lights].photos).toHaveLength(1 + KEPT);
  expect(draft.inputs[brakes]?.photos ?? []).toHaveLength(KEPT);
  expect(pickingFor).toBeUndefined();
});

rigTest('a Critical that is filed at launch takes that photo with it', async ({ rig, phone, list }) => {
  await beginCheck(phone);
  const brakes = itemOf(phone, 'Brakes');
  await saveFault(phone, brakes.id, { severity: 'critical', description: 'Pedal goes to the floor' });
  phone.app.faults.openSaved(brakes, draftsOf(phone).draft.answers[brakes.id].faults[0]);
  await killBehindCamera(phone, draftsOf(phone).openForm);
  await rig.pass(MINUTE);

  expect(await list('/defects')).toMatchObject([{ severity: 'critical', photo_paths: { length: KEPT } }]);
});
