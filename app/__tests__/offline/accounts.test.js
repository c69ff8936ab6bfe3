import { DAY, MINUTE, SECOND } from '@prestart/domain';

import { selectMyItems } from '../../redux/selectors';
import { beginCheck, draftsOf, doCheck, recordsOf, vehiclesOn } from '../../test-utils/rig/driving';
import { rigTest } from '../../test-utils/rig/rig';

const BRAKES = { Brakes: { severity: 'critical', description: 'Pedal goes to the floor', photos: 1 } };
const refuseSubmits = (line) => (line === 'POST /prestarts' ? 503 : undefined);
const revoke = (rig, token) => rig.wire.post('/auth/sign-out', { authorization: `Bearer ${token}` });

rigTest(
  "B sees none of A's work, it goes as A, and A's unfit truck is unfit for B",
  async ({ rig, fleet, phone, list }) => {
    const ana = await rig.api.member(fleet.owner, { name: 'Ana Diaz' });
    const samsToken = await phone.app.token();
    phone.line.fate = (line, { headers }) =>
      headers.Authorization?.endsWith(samsToken) ? refuseSubmits(line) : undefined;
    await doCheck(phone, { faults: BRAKES });
    await beginCheck(phone);
    await phone.app.session.signOut();
    await rig.signIn(phone, ana);

    expect(recordsOf(phone)).toEqual({ prestarts: [], shifts: [], defects: [] });
    expect([draftsOf(phone).draft, selectMyItems(phone.state())]).toEqual([null, []]);
    expect([...phone.disk.values.keys()].filter((key) => key.includes(fleet.driver.member.id))).toEqual([]);
    expect(vehiclesOn(phone)[0].condition).toBe('unfit');
    expect(await doCheck(phone)).toMatchObject({ sync: 'sent', shift: null, shift_refused: 'vehicle_unfit' });

    phone.line.fate = () => undefined;
    await rig.pass(MINUTE);
    expect(await list('/defects')).toMatchObject([{ driver_name: 'Sam Lee', photo_paths: [expect.any(String)] }]);
    expect(await list('/shifts')).toEqual([]);
    expect([...phone.disk.secrets.keys()]).toEqual([`token.${ana.member.id}`]);
    expect((await revoke(rig, samsToken)).status).toBe(401);

    await phone.app.session.signOut();
    await rig.signIn(phone, fleet.driver);
    expect(draftsOf(phone).draft).not.toBeNull();
  },
);

rigTest(
  "A's work keeps being tried while B is signed in, however long it fails",
  async ({ rig, fleet, phone, list }) => {
    phone.line.fate = refuseSubmits;
    await doCheck(phone, { faults: BRAKES });
    await phone.app.session.signOut();
    await rig.signIn(phone, await rig.api.member(fleet.owner, { name: 'Ana Diaz' }));
    await rig.pass(10 * MINUTE, 10);
    expect(phone.state().outbox[0].problem).toMatchObject({ retryable: true });

    phone.line.fate = () => undefined;
    await rig.pass(MINUTE);
    expect(await list('/defects')).toMatchObject([{ driver_name: 'Sam Lee', photo_paths: [expect.any(String)] }]);
  },
);

rigTest('after a 401 the queue waits for the same member', async ({ rig, fleet, phone, list }) => {
  phone.setSignal(false);
  await doCheck(phone);
  await revoke(rig, await phone.app.token());
  phone.setSignal(true);
  await rig.quiet();
  expect(phone.state().session).toMatchObject({ current: null, notice: expect.stringMatching(/signed out/) });

  await rig.signIn(phone, fleet.owner);
  await rig.pass(DAY, 3);
  expect(await list('/prestarts')).toEqual([]);
  await rig.signIn(phone, fleet.driver);
  expect(await list('/prestarts')).toMatchObject([{ driver_name: 'Sam Lee' }]);
});

rigTest("a deactivated driver's earlier work still reaches the office", async ({ rig, fleet, phone, list }) => {
  phone.setSignal(false);
  await doCheck(phone, { faults: BRAKES });
  await rig.pass(MINUTE);
  await fleet.owner.patch(`/members/${fleet.driver.member.id}`, { active: false });
  phone.setSignal(true);
  await rig.pass(MINUTE);
  expect(await list('/prestarts')).toMatchObject([
    { status: 'unfit', flags: expect.arrayContaining(['after_deactivation']) },
  ]);
  expect(phone.state()).toMatchObject({
    outbox: [],
    session: { accounts: { [fleet.driver.member.id]: { state: 'deactivated' } } },
  });
});

rigTest('a keychain that fails is not a sign-out', async ({ rig, fleet, phone, list }) => {
  phone.setSignal(false);
  await doCheck(phone);
  phone.kill();
  phone.disk.keychain.unreadable = true;
  phone.setSignal(true);
  await phone.launch();
  await rig.pass(3 * SECOND);
  expect(phone.state().session.current).toBe(fleet.driver.member.id);
  phone.disk.keychain.unreadable = false;
  await rig.pass(MINUTE);
  expect(await list('/shifts')).toHaveLength(1);
});

rigTest('the token is in secure storage and nowhere else', async ({ phone }) => {
  await doCheck(phone);
  const token = await phone.app.token();
  expect([...phone.disk.secrets.values()]).toEqual([token]);
  expect([...phone.disk.values.values()].join()).not.toContain(token);
});

rigTest('a token and its queue never follow the phone to another server', async ({ rig, phone }) => {
  const elsewhere = rig.wire.connect();
  phone.line.fate = refuseSubmits;
  await doCheck(phone);
  await phone.app.session.changeServer(elsewhere.address);
  await rig.signIn(phone, await rig.api.company({ name: 'Other Freight' }));
  phone.line.fate = () => undefined;
  await rig.pass(MINUTE);
  const tokensOf = ({ log }) => log.map(({ token }) => token).filter(Boolean);
  expect(tokensOf(elsewhere).filter((token) => tokensOf(phone.line).includes(token))).toEqual([]);
  expect(elsewhere.log.map(({ line }) => line)).not.toContain('POST /prestarts');
  expect(phone.state().outbox).toEqual([]);
});

rigTest(
  'an account with unsent work cannot be deleted, and then leaves nothing behind',
  async ({ rig, fleet, phone }) => {
    phone.line.fate = refuseSubmits;
    await doCheck(phone, { faults: BRAKES });
    await expect(phone.app.session.deleteAccount()).rejects.toThrow(/not reached the office/);
    phone.line.fate = () => undefined;
    await rig.pass(MINUTE);
    await phone.app.session.deleteAccount();
    await rig.quiet();
    expect([...phone.disk.values, ...phone.disk.secrets].join()).not.toContain(fleet.driver.member.id);
  },
);

rigTest('a newcomer whose company was made, with the answer lost, becomes its owner', async ({ rig }) => {
  const phone = await rig.phone({ phone: rig.api.newNumber() });
  phone.line.fate = (line) => (line === 'POST /companies' ? 'lose' : undefined);
  await expect(phone.app.session.createCompany({ name: 'Second Freight', timezone: 'UTC' })).rejects.toThrow(/reach/);
  await phone.app.refresh();
  const { current, accounts } = phone.state().session;
  expect(accounts[current].me.member).toMatchObject({ id: current, role: 'owner' });
});

rigTest('unsent work in another company also holds back deleting the account', async ({ rig, fleet, phone }) => {
  const other = await rig.api.company({ name: 'Other Freight' });
  const invite = await other.post('/invites', { phone: fleet.driver.phone, role: 'driver' });
  phone.line.fate = refuseSubmits;
  await doCheck(phone, { faults: BRAKES });
  await phone.app.session.acceptInvite(invite.id);
  await expect(phone.app.session.deleteAccount()).rejects.toThrow(/not reached the office/);
});

rigTest('a deleted account leaves the phone even if a 401 overtakes the answer', async ({ rig, fleet, phone }) => {
  await beginCheck(phone);
  phone.app.api.interceptors.response.use(async (response) => {
    if (response.config.method === 'delete') await phone.app.refresh();
    return response;
  });
  await phone.app.session.deleteAccount();
  await rig.quiet();
  expect([...phone.disk.values, ...phone.disk.secrets].join()).not.toContain(fleet.driver.member.id);
});

rigTest('a slow sign-in never takes its token to a server chosen meanwhile', async ({ rig, fleet }) => {
  const [phone, elsewhere] = [await rig.phone(), rig.wire.connect()];
  phone.line.fate = (line) =>
    line.endsWith('/verify') ? phone.app.session.changeServer(elsewhere.address) : undefined;
  await expect(rig.signIn(phone, fleet.owner)).rejects.toThrow(/address changed/);
  expect([phone.state().session.current, elsewhere.log.filter(({ token }) => token)]).toEqual([null, []]);
});

rigTest('a mistyped server address is not asked again and again', async ({ rig, phone }) => {
  const typo = Object.assign(rig.wire.connect(), { fate: () => 'drop' });
  await expect(phone.app.session.changeServer(typo.address)).rejects.toThrow(/No pre-start server/);
  await rig.pass(5 * SECOND);
  const asked = typo.log.length;
  await rig.pass(MINUTE, 3);
  expect(typo.log).toHaveLength(asked);
});
