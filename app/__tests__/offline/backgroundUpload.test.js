import { setOnline } from '@react-native-community/netinfo';
import { build } from 'expo-constants';
import { runTask } from 'expo-task-manager';

import { PASSCODE } from '../../../e2e/support/phone';
import { holdRuntime } from '../../services/sharedRuntime';
import { doCheck } from '../../test-utils/rig/driving';
import { withServer } from '../../test-utils/rig/rig';

const BRAKES = { Brakes: { severity: 'critical', description: 'Pedal goes to the floor' } };

/** Opens the app on the phone in hand, and reports bad brakes with no signal. */
async function findUnfitOffline(world, fleet) {
  build().serverUrl = world.serverUrl();
  const { starting, release } = holdRuntime();
  const app = await starting;
  await app.session.verifyCode(fleet.driver.phone, PASSCODE);
  await app.refresh();
  setOnline(false);
  await doCheck({ app, state: app.store.getState }, { faults: BRAKES });
  await app.save();
  return { app, release };
}

test('a fault found with no signal reaches the office with the app closed', () =>
  withServer(async (world) => {
    const { UPLOAD_TASK } = require('../../services/outbox/backgroundUpload');
    expect(require('expo-background-task').scheduledTasks().get(UPLOAD_TASK)).toEqual({ minimumInterval: 15 });
    const fleet = await world.api.fleet();
    (await findUnfitOffline(world, fleet)).release();

    await runTask(UPLOAD_TASK, {});
    expect((await fleet.owner.get('/alerts')).items).toEqual([]);
    setOnline(true);
    await runTask(UPLOAD_TASK, {});
    expect((await fleet.owner.get('/alerts')).items).toMatchObject([{ body: 'Critical: Pedal goes to the floor' }]);
  }));

test("with the app still running, the task uses the app's own queue and leaves it running", () =>
  withServer(async (world) => {
    const { UPLOAD_TASK } = require('../../services/outbox/backgroundUpload');
    const fleet = await world.api.fleet();
    const { app, release } = await findUnfitOffline(world, fleet);
    setOnline(true);
    await runTask(UPLOAD_TASK, {});
    expect(app.store.getState().outbox).toEqual([]);
    expect(await doCheck({ app, state: app.store.getState })).toMatchObject({ sync: 'sent' });
    release();
  }));
