import { MINUTE } from '@prestart/domain';

import { fleetWithTrailers } from '../../../e2e/support/trailers';
import { answerAll, beginCheck, draftsOf, itemOf, saveFault, shiftOf } from '../../test-utils/rig/driving';
import { withRig } from '../../test-utils/rig/rig';

const SPLIT = { severity: 'critical', description: 'Split hose' };
const STIFF = { severity: 'minor', description: 'Stiff handle' };

/** A run over the truck, TRL1 and TRL2, begun with no signal. */
const runTest = (name, story) =>
  test(name, () =>
    withRig(async (rig) => {
      const fleet = await fleetWithTrailers(rig.api);
      const phone = await rig.phone(fleet.driver);
      const [first, second] = fleet.trailers.map(({ id }) => id);
      phone.setSignal(false);
      await beginCheck(phone, { trailerIds: [first, second] });

      /** The office's list, in brief, after a restart and once there is signal. */
      async function officeHas(path, field) {
        await phone.relaunch();
        phone.setSignal(true);
        await rig.pass(MINUTE, 3);
        return (await rig.all(fleet.owner, path)).map((record) => `${record.registration} ${record[field]}`).sort();
      }
      await story({ rig, phone, first, second, officeHas });
    }),
  );

async function submit({ rig, phone }) {
  await answerAll(phone);
  const { settled } = await phone.app.checklist.submit({ locationAvailable: true });
  await rig.pass(MINUTE, 3);
  await settled;
}

runTest("a kill files a trailer's Critical, and keeps the other units' answers", async (run) => {
  const { rig, phone, first, officeHas } = run;
  await answerAll(phone);
  await saveFault(phone, itemOf(phone, 'Air lines', first).id, SPLIT);
  await phone.relaunch();
  await rig.quiet();
  const { draft } = draftsOf(phone);
  expect([draft.left_behind, Object.keys(draft.answers).length]).toEqual([['TRL1'], 6]);

  await submit(run);
  expect(shiftOf(phone).trailers).toMatchObject([{ registration: 'TRL2' }]);
  expect(await officeHas('/prestarts', 'status')).toEqual(['ABC123 passed', 'TRL1 unfit', 'TRL2 passed']);
});

runTest('a trailer that is left behind unfinished still has its faults sent', async (run) => {
  const { phone, second, officeHas } = run;
  await saveFault(phone, itemOf(phone, 'Coupling', second).id, STIFF);
  await phone.app.checklist.leaveBehind(draftsOf(phone).draft.units[2].id);
  await submit(run);
  expect(await officeHas('/defects', 'description')).toEqual(['TRL2 Stiff handle']);
  expect(await officeHas('/prestarts', 'status')).toEqual(['ABC123 passed', 'TRL1 passed']);
});

runTest("an unfit truck ends the run, and its trailers' faults are not lost", async ({ phone, first, officeHas }) => {
  await saveFault(phone, itemOf(phone, 'Coupling', first).id, STIFF);
  await saveFault(phone, itemOf(phone, 'Brakes').id, SPLIT);
  await phone.app.checklist.reportNow();
  expect(draftsOf(phone).draft).toBeNull();
  expect(await officeHas('/defects', 'severity')).toEqual(['ABC123 critical', 'TRL1 minor']);
});
