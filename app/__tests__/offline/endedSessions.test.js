import { MINUTE } from '@prestart/domain';

import { doCheck } from '../../test-utils/rig/driving';
import { rigTest } from '../../test-utils/rig/rig';

const BRAKES = { Brakes: { severity: 'critical', description: 'Pedal goes to the floor', photos: 1 } };

rigTest(
  'a phone that was signed out from afar sends its earlier work, and keeps later work for the next sign-in',
  async ({ rig, fleet, phone, list }) => {
    phone.setSignal(false);
    await doCheck(phone, { faults: BRAKES });
    await rig.pass(MINUTE);
    await fleet.owner.post(`/members/${fleet.driver.member.id}/sign-out`, {});
    await rig.pass(MINUTE);
    await doCheck(phone);
    phone.setSignal(true);
    await rig.pass(MINUTE);
    expect(phone.state().session).toMatchObject({ current: null, notice: expect.stringMatching(/was signed out/) });
    expect(await list('/prestarts')).toMatchObject([{ status: 'unfit' }]);

    await rig.signIn(phone, fleet.driver);
    await rig.pass(MINUTE);
    expect(await list('/prestarts')).toHaveLength(2);
    expect(await list('/defects')).toMatchObject([{ photo_paths: [expect.any(String)] }]);
    expect(phone.state().outbox).toEqual([]);
  },
);

rigTest("a deleted company's work leaves the phone, which says so", async ({ rig, fleet, phone }) => {
  await doCheck(phone, { faults: BRAKES });
  phone.setSignal(false);
  await doCheck(phone, { faults: BRAKES });
  await fleet.owner.delete(`/companies/${fleet.owner.member.company_id}`, { name: 'Test Haulage' });
  phone.setSignal(true);
  await rig.pass(MINUTE);
  expect(phone.state().session.notice).toMatch(/^This company was deleted.* not sent from this phone is deleted/);
  expect([...phone.disk.values, ...phone.disk.secrets].join()).not.toContain(fleet.driver.member.id);
});
