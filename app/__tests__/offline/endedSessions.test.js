import { DAY, MINUTE, SECOND } from '@prestart/domain';

import { doCheck, vehiclesOn } from '../../test-utils/rig/driving';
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

const holdsNothingOf = (phone, person) =>
  expect([...phone.disk.values, ...phone.disk.secrets].join()).not.toContain(person.member.id);

rigTest(
  'an account that is deleted from another device sends its work, and then leaves the phone',
  async ({ rig, fleet, phone, list }) => {
    phone.setSignal(false);
    await doCheck(phone, { faults: BRAKES });
    await rig.pass(MINUTE);
    await fleet.driver.delete('/me');
    phone.setSignal(true);
    await rig.pass(MINUTE);
    expect(phone.state().session.notice).toMatch(
      /^This account was deleted.* still sends the work that you did before/,
    );
    expect(await list('/defects')).toMatchObject([{ severity: 'critical', photo_paths: [expect.any(String)] }]);
    holdsNothingOf(phone, fleet.driver);
  },
);

for (const [when, wait] of Object.entries({ 'after the deletion': MINUTE, 'too long after it': 3 * DAY })) {
  rigTest(
    `a Critical that comes ${when} keeps its truck unfit, until the next driver passes it on`,
    async ({ rig, fleet, phone, list }) => {
      phone.setSignal(false);
      await fleet.driver.delete('/me');
      await rig.pass(wait);
      await doCheck(phone, { faults: BRAKES });
      phone.setSignal(true);
      await rig.pass(MINUTE);
      holdsNothingOf(phone, fleet.driver);

      await rig.signIn(phone, await rig.api.member(fleet.owner, { name: 'Ana Diaz' }));
      expect(await doCheck(phone)).toMatchObject({ shift: null, shift_refused: 'vehicle_unfit' });
      const [vehicle] = vehiclesOn(phone);
      await phone.app.faults.stillThere(vehicle.faults[0], { vehicle });
      await rig.quiet();
      expect(await list('/defects')).toMatchObject([{ severity: 'critical', description: 'Pedal goes to the floor' }]);
      expect(Object.values(phone.state().localRecords.defects)).toMatchObject([{ driver_name: 'Ana Diaz' }]);
    },
  );
}

rigTest(
  'a check that was refused after a deactivation goes by itself once its driver is back',
  async ({ rig, fleet, phone, list }) => {
    const setActive = (active) => fleet.owner.patch(`/members/${fleet.driver.member.id}`, { active });
    phone.setSignal(false);
    await setActive(false);
    await rig.pass(MINUTE);
    await doCheck(phone, { faults: BRAKES });
    phone.setSignal(true);
    await rig.pass(MINUTE);
    expect(phone.state().outbox[0].problem).toMatchObject({ status: 403 });

    await setActive(true);
    await phone.app.refresh();
    await rig.signIn(phone, fleet.driver);
    expect(await list('/defects')).toMatchObject([{ severity: 'critical', photo_paths: [expect.any(String)] }]);
  },
);

rigTest('a 401 that still allows uploads is waited out like any other failure', async ({ rig, fleet, phone, list }) => {
  const { deliver } = rig.wire;
  const tries = () => phone.line.log.filter(({ line, fate }) => line === 'POST /prestarts' && !fate).length;
  phone.setSignal(false);
  await doCheck(phone, { faults: BRAKES });
  await rig.pass(MINUTE);
  await fleet.owner.post(`/members/${fleet.driver.member.id}/sign-out`, {});
  // The server gives that answer on every route but the uploads.
  rig.wire.deliver = (config, send) =>
    send(Object.assign(config, { url: config.url.replace('prestarts', 'vehicles') }));
  phone.setSignal(true);
  await rig.pass(SECOND);
  expect([tries(), phone.state().outbox[0].failures]).toEqual([1, 1]);

  rig.wire.deliver = deliver;
  await rig.pass(MINUTE);
  expect([tries(), await list('/prestarts')]).toMatchObject([2, [{ status: 'unfit' }]]);
});
