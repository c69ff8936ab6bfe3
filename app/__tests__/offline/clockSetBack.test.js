import { HOUR, MINUTE } from '@prestart/domain';

import { doCheck, recordsOf } from '../../test-utils/rig/driving';
import { rigTest } from '../../test-utils/rig/rig';

/** What happens three hours into a shift with no signal, and whether that shift is then flagged. */
const CASES = {
  'the clock goes back an hour': [
    true,
    ({ phone }) => {
      phone.clockError = -HOUR;
    },
  ],
  'it goes back while the app is closed': [
    true,
    async ({ phone }) => {
      phone.setForeground(false);
      await phone.app.save();
      phone.kill();
      phone.clockError = -HOUR;
      await phone.launch();
    },
  ],
  'it goes back, and the app restarts': [
    true,
    async ({ rig, phone }) => {
      phone.clockError = -HOUR;
      await rig.pass(2 * HOUR);
      await phone.relaunch();
    },
  ],
  'it goes back, and the server corrects it before the end': [
    false,
    async ({ rig, phone }) => {
      phone.clockError = -HOUR;
      await rig.pass(5 * MINUTE);
      phone.setSignal(true);
      await rig.quiet();
      await phone.relaunch();
    },
  ],
  'the network trims it by a minute': [
    false,
    ({ phone }) => {
      phone.clockError = -MINUTE;
    },
  ],
};

for (const [what, [isFlagged, happen]] of Object.entries(CASES)) {
  rigTest(`a long shift is ${isFlagged ? '' : 'not '}flagged if ${what}`, async ({ rig, phone, list }) => {
    const flags = isFlagged ? ['clock'] : [];
    phone.setSignal(false);
    await doCheck(phone);
    await rig.pass(3 * HOUR);
    await happen({ rig, phone });
    await rig.pass(4 * HOUR);
    await phone.app.shifts.end(1200);
    expect(recordsOf(phone).shifts).toMatchObject([{ flags }]);
    phone.setSignal(true);
    await rig.pass(MINUTE);
    expect(await list('/shifts')).toMatchObject([{ status: 'ended', flags }]);
  });
}
