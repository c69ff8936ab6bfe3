import { SPANS, trailersOn, worstSeverity } from '@prestart/domain';

import { itemsOf } from '../../services/checklist/draftView';
import { beginCheck, draftsOf, recordsOf, saveFault, shiftOf, templatesOn, vehiclesOn } from '../rig/driving';

const ON_ROAD = { locationAvailable: true };

/** Drivers, who do what their phone's screens would offer. `act(phone)` is one thing that the one signed in does. */
export function createDrivers({ rig, ledger, random: { below, chance, pick, weighted } }) {
  let reports = 0;

  const inService = (phone, towed) =>
    vehiclesOn(phone).filter((vehicle) => !vehicle.archived && vehicle.towed === towed);
  const knownFaults = (phone, { id }) => vehiclesOn(phone).find((vehicle) => vehicle.id === id)?.faults ?? [];

  const someFault = () => ({
    severity: weighted([
      [4, 'minor'],
      [4, 'major'],
      [1, 'critical'],
    ]),
    description: `Report ${(reports += 1)}`,
    photos: weighted([
      [12, 0],
      [2, 1],
      [1, 2],
    ]),
  });

  const worseThan = ({ id, severity }) => ({
    ...someFault(),
    severity: chance(0.2) ? 'critical' : pick([severity, worstSeverity([severity, 'major'])]),
    repeat_of: id,
    worse: true,
  });

  /** Each start or attach that is held up behind other work is decided only when its wait for the server runs out. */
  async function decided(settling) {
    let isSettled = false;
    const settled = Promise.resolve(settling).finally(() => (isSettled = true));
    await rig.quiet();
    while (!isSettled) await rig.pass(SPANS.shiftAnswerWait);
    await settled;
  }

  async function answer(phone, item) {
    const { checklist, faults } = phone.app;
    const known = knownFaults(phone, item.vehicle).find(({ item_key }) => item_key === item.key);
    const reading = item.kind === 'number' ? (20 + below(60)) / 10 : undefined;
    if (known && chance(0.3)) await faults.stillThere(known, { item });
    else if (known && chance(0.3)) await saveFault(phone, item.id, worseThan(known));
    else if (!reading && chance(0.06)) await saveFault(phone, item.id, someFault());
    else checklist.answer(item.id, 'pass', reading);
    if (chance(0.015)) await faults.addPhotos({ answer_id: item.id }, async () => [phone.takePhoto()]);
  }

  /** Goes on with the draft, or begins one. Some are left for later, and some are abandoned. */
  async function check(phone, begin) {
    if (!draftsOf(phone).draft) await beginCheck(phone, begin);
    for (const item of itemsOf(draftsOf(phone).draft)) {
      if (!draftsOf(phone).draft.answers[item.id]) await answer(phone, item);
    }
    if (chance(0.07)) return;
    if (chance(0.03)) return void (await phone.app.checklist.sendFaults());
    const filed = await phone.app.checklist.submit(ON_ROAD);
    if (chance(0.85)) await decided(filed?.settled);
  }

  async function setOff(phone) {
    const isSpare = ({ shift, status, towed }) => !shift && !towed && status !== 'unfit';
    const spare = chance(0.2) && recordsOf(phone).prestarts.find(isSpare);
    if (spare) return decided(phone.app.shifts.start(spare, { ...ON_ROAD, evenIfInUse: true }));
    const trailerIds = inService(phone, true).flatMap(({ id }) => (chance(0.15) ? id : []));
    return check(phone, { vehicleId: pick(inService(phone, false)).id, odometer: 1000 + below(9000), trailerIds });
  }

  /** On the road or in the yard: a new fault, or word of a known one. */
  function reportFault(phone, vehicle, shift) {
    const [known, place] = [pick(knownFaults(phone, vehicle)), { vehicle, shift_id: shift?.id }];
    if (known && chance(0.25)) return phone.app.faults.stillThere(known, place);
    return saveFault(phone, 'alone', { ...place, ...(known && chance(0.7) ? worseThan(known) : someFault()) });
  }

  function changeTrailers(phone, shift) {
    const towed = trailersOn(shift).map(({ vehicle_id }) => vehicle_id);
    if (towed.length > 0 && chance(0.4)) return phone.app.shifts.dropTrailer(shift.id, pick(towed));
    const next = pick(inService(phone, true).filter(({ id }) => !towed.includes(id)));
    const joins = { shift_id: shift.id, replaces: chance(0.6) ? pick(towed) : undefined };
    return next && check(phone, { trailerIds: [next.id], joins });
  }

  async function record(phone, shift) {
    for (const { client_id } of await phone.record(shift, 1 + below(5))) ledger.points.add(client_id);
  }

  function correct(phone, shift) {
    const start_odometer = shift.start_odometer - 1 - below(20);
    return phone.app.shifts.correctStart(shift, { start_odometer, reason: 'Misread' });
  }

  function drive(phone, shift) {
    const { vehicle_id: id, registration, vehicle_name: name } = pick([shift, shift, ...trailersOn(shift)]);
    return weighted([
      [12, () => record(phone, shift)],
      [3, () => reportFault(phone, { id, registration, name }, shift)],
      [2, () => changeTrailers(phone, shift)],
      [1, () => correct(phone, shift)],
      [8, () => phone.app.shifts.end(shift.start_odometer + below(500))],
    ])();
  }

  return {
    async act(phone) {
      if (!vehiclesOn(phone) || !templatesOn(phone)) return;
      const shift = shiftOf(phone);
      if (shift) await drive(phone, shift);
      else if (chance(0.1)) await reportFault(phone, pick(inService(phone, chance(0.3))));
      else await setOff(phone);
    },
  };
}
