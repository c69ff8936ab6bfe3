import { isUnderWay, MINUTE, SEVERITIES, SPANS } from '@prestart/domain';
import fc from 'fast-check';

import { answerAll, beginCheck, draftsOf, recordsOf, saveFault, shiftOf, templatesOn, vehiclesOn } from './driving';
import { SHIFT_FORM } from '../../redux/draftsSlice';
import { selectAccount } from '../../redux/sessionSlice';

const MISHAPS = ['drop', 'lose', 'lose', 'late', 500, 503];

function dice(seed) {
  const stream = fc.sample(fc.noBias(fc.infiniteStream(fc.noBias(fc.nat(999_999)))), { seed, numRuns: 1 })[0];
  const roll = () => stream.next().value / 1e6;
  const below = (limit) => Math.floor(roll() * limit);
  return { below, chance: (share) => roll() < share, pick: (options) => options[below(options.length)] };
}

/**
 * Several drivers share phones and vehicles while everything that can go wrong does.
 * @param {(config: object) => string|undefined} [tamper] may change a request on its way, or give its fate
 * @returns the fleet, and a ledger of everything that a phone told its driver was saved
 */
export async function simulate(rig, { seed, actions, tamper }) {
  const { below, chance, pick } = dice(seed);
  const weather = dice(seed + 1);
  const fleet = await rig.api.fleet();
  const { owner } = fleet;
  const drivers = [fleet.driver];
  for (const name of ['Ana', 'Bo', 'Cy']) drivers.push(await rig.api.member(owner, { name }));
  for (const registration of ['DEF456', 'GHI789']) await rig.api.vehicle(owner, { registration });

  const ledger = { prestarts: new Set(), defects: new Map(), shifts: new Set(), ends: new Map(), points: [] };
  const tally = { actions: 0, mishaps: 0, kills: 0, restarts: 0, revoked: 0 };
  const phones = [];
  for (const [index, driver] of drivers.slice(0, 3).entries()) {
    phones.push(await rig.phone(driver, { clockError: [0, -3e11, 7 * MINUTE][index], users: new Set([driver]) }));
  }

  function setWeather(phone, trouble) {
    phone.setSignal(trouble < 1);
    phone.line.fate = (_, config) => {
      const forced = trouble < 1 && tamper?.(config);
      if (forced) return forced;
      if (!weather.chance(trouble)) return undefined;
      tally.mishaps += 1;
      return trouble === 1 ? 'drop' : weather.pick(MISHAPS);
    };
  }

  /** Notes what the phone now shows its driver, once that is on its disk. */
  async function noteSaved(phone) {
    const { prestarts, defects, shifts } = recordsOf(phone);
    await phone.app.save();
    for (const { id } of prestarts) ledger.prestarts.add(id);
    for (const { id, kept_photos } of defects) if (kept_photos) ledger.defects.set(id, kept_photos.length);
    for (const { id } of shifts) ledger.shifts.add(id);
  }

  const someFault = () => ({ severity: chance(0.1) ? 'critical' : pick(SEVERITIES.slice(0, 2)), photos: below(3) });

  /** A start that is held up behind other work is decided only when the wait for the server runs out. */
  const decided = (starting) => Promise.all([starting, rig.pass(SPANS.shiftAnswerWait)]);

  async function check(phone) {
    if (!vehiclesOn(phone) || !templatesOn(phone)) return;
    if (!draftsOf(phone).draft)
      await beginCheck(phone, { vehicleId: pick(vehiclesOn(phone)).id, odometer: below(9000) });
    await answerAll(phone, chance(0.35) ? { [pick(['Brakes', 'Mirrors'])]: someFault() } : {});
    if (chance(0.1)) return;
    const filed = await phone.app.checklist.submit({ locationAvailable: true });
    if (chance(0.85)) await decided(filed?.settled);
  }

  async function drive(phone) {
    const shift = shiftOf(phone);
    const spare = recordsOf(phone).prestarts.find((prestart) => !prestart.shift && prestart.status !== 'unfit');
    if (!shift)
      return spare && chance(0.2) ? decided(phone.app.shifts.start(spare, { locationAvailable: true })) : check(phone);
    if (chance(0.4)) return ledger.points.push(...(await phone.record(shift, 1 + below(5))));
    if (chance(0.25)) return saveFault(phone, SHIFT_FORM, someFault());
    const odometer = shift.start_odometer + below(500);
    const ended = await phone.app.shifts.end(odometer);
    return ledger.ends.set(ended.id, [...(ledger.ends.get(ended.id) ?? []), odometer]);
  }

  async function signInAnyone(phone) {
    const driver = pick(drivers);
    phone.users.add(driver);
    await rig.signIn(phone, driver).catch(() => {});
  }

  async function revokeToken(phone) {
    const authorization = `Bearer ${await phone.app.token()}`;
    await rig.wire.post('/auth/sign-out', { authorization });
    tally.revoked += 1;
  }

  async function officeWork() {
    for (const { id } of (await owner.get('/defects?status=open')).items) {
      await owner.patch(`/defects/${id}`, { status: 'resolved', resolution_note: 'Repaired' });
    }
    const forgotten = pick((await owner.get('/shifts?status=active')).items);
    if (forgotten && chance(0.3))
      await owner.post(`/shifts/${forgotten.id}/end`, { client_id: forgotten.prestart_id, reason: 'Forgot' });
  }

  async function trouble(phone) {
    const roll = below(100);
    if (roll < 15) setWeather(phone, pick([0, 0, 0.15, 0.4, 1]));
    else if (roll < 25) tally.kills += await phone.relaunch().then(() => 1);
    else if (roll < 28) await phone.app.session.signOut();
    else if (roll < 30) await revokeToken(phone);
    else if (roll < 31) tally.restarts += await rig.restartServer().then(() => 1);
    else if (roll < 41) await rig.wire.deliverLate();
    else if (roll < 49) await officeWork();
  }

  async function checkShiftRules() {
    const { items } = await owner.get('/shifts?status=active');
    for (const field of ['driver_id', 'vehicle_id']) {
      expect(new Set(items.map((shift) => shift[field])).size).toBe(items.length);
    }
    expect(items.every(isUnderWay)).toBe(true);
  }

  for (const phone of phones) setWeather(phone, 0.15);
  while (tally.actions < actions) {
    const phone = pick(phones);
    if (!selectAccount(phone.state())) {
      setWeather(phone, 0.15);
      await signInAnyone(phone);
      continue;
    }
    await drive(phone);
    await noteSaved(phone);
    tally.actions += 1;
    // Trouble strikes while that action's requests are still in flight.
    await trouble(phone);
    await checkShiftRules();
    await rig.pass(chance(0.004) ? 17 * 60 * MINUTE : (1 + below(6)) * MINUTE);
    if (chance(0.2)) await rig.runJobs();
  }

  // Healing: the network mends, and anyone whose queue waits for them signs in again. Nobody taps Retry.
  await rig.wire.deliverLate();
  for (const phone of phones) {
    setWeather(phone, 0);
    await phone.relaunch();
    await rig.quiet();
    for (const driver of phone.users) {
      await rig.signIn(phone, driver);
      await noteSaved(phone);
    }
  }
  await rig.pass(5 * MINUTE, 5);
  // A shift past its 16 hours must be closed before the audit, which goes by each shift's end.
  await rig.runJobs();
  await checkShiftRules();
  return { owner, phones, ledger, tally };
}
