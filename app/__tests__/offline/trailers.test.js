import { HOUR, MINUTE, SECOND, trailersOn } from '@prestart/domain';

import { fleetWithTrailers, startTowing } from '../../../e2e/support/trailers';
import { answerAll, beginCheck, doCheck, recordsOf, shiftOf, vehiclesOn } from '../../test-utils/rig/driving';
import { withRig } from '../../test-utils/rig/rig';

const START = { locationAvailable: true };

const trailerTest = (name, story, options) =>
  test(name, () =>
    withRig(async (rig) => {
      const fleet = await fleetWithTrailers(rig.api);
      const ids = fleet.trailers.map(({ id }) => id);
      const list = (path) => rig.all(fleet.owner, path);
      await story({ rig, fleet, ids, list, phone: await rig.phone(fleet.driver) });
    }, options),
  );

const towedBy = (shift) => trailersOn(shift).map(({ registration }) => registration);
const checkOf = (phone, vehicleId) => recordsOf(phone).prestarts.find(({ vehicle_id }) => vehicle_id === vehicleId);
const join = (phone, id, replaces) =>
  doCheck(phone, { trailerIds: [id], joins: { shift_id: shiftOf(phone).id, replaces } });

async function colleagueTows(rig, fleet, trailer) {
  const driver = await rig.api.member(fleet.owner, { name: 'Ana Diaz' });
  const vehicle = await rig.api.vehicle(fleet.owner, { registration: 'XYZ789' });
  return { driver, shift: await startTowing(rig.api, { ...fleet, driver, vehicle }, [trailer]) };
}

for (const signal of ['none', 'one that loses every first answer']) {
  trailerTest(
    `a day of swaps is stored once, at its real times, with signal: ${signal}`,
    async ({ rig, ids, phone, list }) => {
      const heard = new Set();
      if (signal === 'none') phone.setSignal(false);
      else
        phone.line.fate = (line, { data }) =>
          line.startsWith('POST') && !heard.has(line + data) && heard.add(line + data) ? 'lose' : undefined;
      const after = async (hours, act) => {
        await rig.pass(hours * HOUR, 4);
        const acting = act();
        await rig.pass(10 * SECOND, 4);
        await acting;
      };
      await after(0, () => doCheck(phone, { trailerIds: ids.slice(0, 2) }));
      await after(2, () => join(phone, ids[2], ids[0]));
      expect(towedBy(shiftOf(phone))).toEqual(['TRL2', 'TRL3']);
      expect(vehiclesOn(phone).map(({ in_use }) => in_use)).toEqual([true, false, true, true]);
      await after(1, () => phone.app.shifts.dropTrailer(shiftOf(phone).id, ids[1]));
      await phone.relaunch();
      await after(1, () => join(phone, ids[0]));
      await after(1, () => phone.app.shifts.end(1300));
      phone.setSignal(true);
      await rig.pass(10 * MINUTE, 10);

      expect(phone.state().outbox).toEqual([]);
      const [shift, ...others] = await list('/shifts');
      const hour = (time) => Math.round((Date.parse(time) - Date.parse(shift.start_at)) / HOUR);
      expect([others, shift.flags]).toEqual([[], []]);
      expect(
        shift.trailers.map((spell) => [spell.registration, hour(spell.attached_at), hour(spell.detached_at)]),
      ).toEqual([
        ['TRL1', 0, 2],
        ['TRL2', 0, 3],
        ['TRL3', 2, 5],
        ['TRL1', 4, 5],
      ]);
      expect(recordsOf(phone).shifts[0].trailers).toEqual(shift.trailers);
      const started = (await list('/alerts')).filter(({ kind }) => kind === 'shift_start');
      expect(started).toMatchObject([{ body: 'Sam Lee started shift on ABC123, towing TRL1 and TRL2' }]);
    },
  );
}

trailerTest(
  'a trailer that another driver has is refused, and joins later on the same check',
  async ({ rig, fleet, ids, phone }) => {
    const ana = await colleagueTows(rig, fleet, fleet.trailers[1]);
    await rig.pass(MINUTE);
    await doCheck(phone, { trailerIds: ids.slice(0, 2) });
    expect(towedBy(shiftOf(phone))).toEqual(['TRL1']);
    expect(checkOf(phone, ids[1])).toMatchObject({
      shift_refused: 'vehicle_in_use',
      refused_here: false,
      starting: false,
    });

    await join(phone, ids[1], ids[0]);
    expect(towedBy(shiftOf(phone))).toEqual(['TRL1']);
    await rig.api.endShift(ana.driver, ana.shift);
    await rig.pass(MINUTE);
    await phone.app.shifts.attachAgain(checkOf(phone, ids[1]));
    await rig.quiet();
    expect(shiftOf(phone)).toMatchObject({ sync: 'sent', flags: [] });
    expect(towedBy(shiftOf(phone))).toEqual(['TRL2']);
  },
);

trailerTest(
  'with no signal, a trailer last seen in use is taken only after a warning',
  async ({ rig, fleet, ids, phone }) => {
    const ana = await colleagueTows(rig, fleet, fleet.trailers[0]);
    await rig.pass(5 * MINUTE);
    phone.setSignal(false);
    await doCheck(phone, { trailerIds: [ids[0]] });
    expect(checkOf(phone, ids[0])).toMatchObject({ shift_refused: 'vehicle_in_use', refused_here: true });
    await phone.app.shifts.attachAgain(checkOf(phone, ids[0]), { evenIfInUse: true });
    phone.setSignal(true);
    await rig.quiet();
    expect(shiftOf(phone)).toMatchObject({ flags: ['conflict'], clashes_with: [ana.shift.id] });
  },
);

trailerTest(
  'an unfit trailer never joins, and the one that it was to replace stays',
  async ({ rig, ids, phone, list }) => {
    await doCheck(phone, { trailerIds: [ids[0]] });
    phone.setSignal(false);
    const joins = { shift_id: shiftOf(phone).id, replaces: ids[0] };
    await doCheck(phone, { trailerIds: [ids[1]], joins, faults: { Coupling: { severity: 'critical' } } });
    await join(phone, ids[1], ids[0]);
    expect(checkOf(phone, ids[1])).toMatchObject({ status: 'passed', shift_refused: 'vehicle_unfit' });
    phone.setSignal(true);
    await rig.quiet();
    expect((await list('/shifts')).map(towedBy)).toEqual([['TRL1']]);
  },
);

trailerTest('a swap that a dead battery cut short is settled at the next launch', async ({ rig, ids, phone, list }) => {
  await doCheck(phone, { trailerIds: [ids[0]] });
  await rig.pass(HOUR);
  phone.line.fate = () => 'hang';
  await beginCheck(phone, { trailerIds: [ids[1]], joins: { shift_id: shiftOf(phone).id, replaces: ids[0] } });
  await answerAll(phone);
  await phone.app.checklist.submit(START);
  await rig.quiet();
  phone.setSignal(false);
  await phone.relaunch();
  await rig.quiet();
  expect(towedBy(shiftOf(phone))).toEqual(['TRL2']);
  phone.setSignal(true);
  await rig.quiet();
  expect((await list('/shifts')).map(towedBy)).toEqual([['TRL2']]);
});

trailerTest(
  'after a restore, a shift is sent again with each trailer and its hours',
  async ({ rig, ids, phone, list }) => {
    const restore = await rig.backUp();
    await doCheck(phone, { trailerIds: ids.slice(0, 2) });
    await rig.pass(HOUR);
    await join(phone, ids[2], ids[0]);
    await rig.pass(HOUR);
    await phone.app.shifts.end(1100);
    await rig.pass(HOUR);
    const spells = async () =>
      (await list('/shifts')).flatMap(({ trailers }) =>
        trailers.map((spell) => ({ ...spell, started_offline: undefined })),
      );
    const before = await spells();
    expect(before).toHaveLength(3);

    await restore();
    await phone.relaunch();
    await rig.pass(MINUTE);
    expect([await spells(), phone.state().outbox]).toEqual([before, []]);
  },
  { onDisk: true },
);
