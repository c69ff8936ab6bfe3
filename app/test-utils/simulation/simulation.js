import { HOUR, MINUTE, SECOND } from '@prestart/domain';

import { audit, readServer } from './audit';
import { dice } from './dice';
import { createDrivers } from './drivers';
import { recordHistory } from './history';
import { createOffice } from './office';
import { selectAccount } from '../../redux/sessionSlice';
import { pointStore } from '../../services/location/pointStore';
import { withDependants } from '../../services/outbox/queueOrder';
import { vehiclesOn } from '../rig/driving';

const MISHAPS = ['drop', 'lose', 'lose', 'late', 500, 503];
const ITEMS = ['Brakes', 'Lights', 'Mirrors', { label: 'Tread', kind: 'number', unit: 'mm', min: 1.5 }];

/** A backup and a restore each restart the server, which is slow. These count actions. */
const BACKUPS = { every: 400, at: 45, restoredAt: 70 };

async function openDepot(rig, history) {
  const { owner, driver, vehicle } = await rig.api.fleet({ items: ITEMS });
  const [admins, drivers, vehicles] = [[owner], [driver], [vehicle]];
  admins.push(await rig.api.member(owner, { role: 'admin', name: 'Ada' }));
  for (const name of ['Ana', 'Bo', 'Cy']) drivers.push(await rig.api.member(owner, { name }));
  for (const registration of ['DEF456', 'GHI789', 'JKL012', 'TRL1', 'TRL2', 'TRL3']) {
    vehicles.push(await rig.api.vehicle(owner, { registration, towed: registration.startsWith('TRL') }));
  }
  for (const { id, registration } of vehicles) history.add({ type: 'name', id, name: registration, at: 0 });
  for (const { member } of drivers) history.add({ type: 'name', id: member.id, name: member.display_name, at: 0 });
  return { admins, drivers };
}

/** Notes all that a phone has told its drivers is saved, with how many photos each record has. */
async function noteSaved(phone, ledger) {
  const { localRecords, outbox } = phone.state();
  await phone.app.save();
  for (const table of ['prestarts', 'defects', 'shifts']) {
    // A shift may be one that the server started. The others were made here if they have `kept_photos`.
    for (const { id, kept_photos } of Object.values(localRecords[table])) {
      if (!ledger[table].has(id) && (kept_photos || table === 'shifts')) ledger[table].set(id, kept_photos?.length);
    }
  }
  for (const { kind, subject, body } of outbox) {
    const isFact = ['shift_end', 'shift_correction', 'trailer_detach'].includes(kind);
    if (isFact || (kind === 'trailer_attach' && body.started_offline)) ledger.shiftFacts.set(body.client_id, subject);
  }
}

/** A correction is rightly refused if its driver had already ended the shift on another phone. They are told so. */
async function discardRefusedCorrections(phone, ledger) {
  const { outbox } = phone.state();
  for (const { id } of outbox.filter(({ kind, problem }) => kind === 'shift_correction' && problem?.status === 409)) {
    for (const { body } of withDependants(outbox, id)) ledger.shiftFacts.delete(body.client_id);
    await phone.app.outbox.discard(id);
  }
}

/** Whatever the office has done, a new Critical that it lacks keeps its vehicle unfit on the phone. */
function unsentCriticalsIgnored(phone, { reports }) {
  const conditionOf = (id) => vehiclesOn(phone)?.find((vehicle) => vehicle.id === id)?.condition ?? 'unfit';
  return Object.values(phone.state().localRecords.defects)
    .filter(({ id, severity, sent_at, relayed }) => severity === 'critical' && !sent_at && !relayed && !reports.has(id))
    .filter(({ repeat_of, worse, vehicle_id }) => (!repeat_of || worse) && conditionOf(vehicle_id) !== 'unfit')
    .map(({ id }) => `unsent Critical ${id} left its vehicle fit on the phone`);
}

function sentButMissing(phone, { prestarts, reports: defects, shifts }) {
  return Object.entries({ prestarts, defects, shifts }).flatMap(([table, stored]) =>
    Object.values(phone.state().localRecords[table])
      .filter(({ id, sent_at }) => sent_at && !stored.has(id))
      .map(({ id }) => `${table}: a phone says that the office has ${id}`),
  );
}

/**
 * Drivers share phones and vehicles, and admins act on old screens, while everything that can go wrong does.
 * @param {(config: object) => string|undefined} [tamper] may change a request on its way, or give its fate
 * @returns {Promise<{findings: string[], tally: object}>} all that was lost, doubled or untrue, and what happened
 */
export async function simulate(rig, { seed, actions, tamper }) {
  const [random, weather] = [dice(seed), dice(seed + 1)];
  const { below, chance, pick, weighted } = random;
  const history = recordHistory(rig);
  const { findings } = history;
  const ledger = {
    prestarts: new Map(),
    defects: new Map(),
    shifts: new Map(),
    shiftFacts: new Map(),
    points: new Set(),
  };
  const tally = {
    mishaps: 0,
    kills: 0,
    revoked: 0,
    restores: 0,
    undone: 0,
    decisions: 0,
    staleDecisions: 0,
    renames: 0,
    archivings: 0,
  };
  const { admins, drivers } = await openDepot(rig, history);
  const office = createOffice({ rig, history, admins, drivers, tally, random });
  const { act } = createDrivers({ rig, ledger, random });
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

  async function signInAnyone(phone) {
    const driver = pick(drivers);
    phone.users.add(driver);
    setWeather(phone, 0.15);
    await rig.signIn(phone, driver).catch(() => {});
  }

  async function revokeToken(phone) {
    await rig.wire.post('/auth/sign-out', { authorization: `Bearer ${await phone.app.token()}` });
    tally.revoked += 1;
  }

  const trouble = (phone) =>
    weighted([
      [15, () => setWeather(phone, pick([0, 0, 0.15, 0.4, 1, 1]))],
      [8, () => phone.relaunch().then(() => (tally.kills += 1))],
      [3, () => phone.app.session.signOut()],
      [2, () => revokeToken(phone)],
      [10, () => rig.wire.deliverLate()],
      [62, () => {}],
    ])();

  let backup = null;
  const backUp = () => history.inTurn(async () => (backup = { length: history.length(), restore: await rig.backUp() }));

  /** A phone with signal must notice by its next refresh. */
  async function restore(phone) {
    await history.inTurn(async () => {
      await backup.restore();
      tally.restores += 1;
      tally.undone += history.length() - backup.length;
      history.goBackTo(backup.length);
      office.closeScreens();
    });
    setWeather(phone, 0);
    await rig.pass(5 * MINUTE);
    if (selectAccount(phone.state())) findings.push(...sentButMissing(phone, history.model));
  }

  for (const phone of phones) setWeather(phone, 0.15);
  for (let action = 0; action < actions; action += 1) {
    const phone = pick(phones);
    while (!selectAccount(phone.state())) await signInAnyone(phone);
    await act(phone);
    await noteSaved(phone, ledger);
    findings.push(...unsentCriticalsIgnored(phone, history.model));
    // Trouble strikes while that action's requests are still in flight.
    await trouble(phone);
    if (chance(0.2)) {
      // Clear of the phones' own times, which are only good to a second or so.
      await rig.pass(5 * SECOND);
      await office.work();
    }
    await rig.pass(
      weighted([
        [3, 17 * HOUR],
        [3, 20 * MINUTE],
        [94, (5 + below(15)) * SECOND],
      ]),
    );
    if (chance(0.1)) await history.inTurn(rig.runJobs);
    if (action % BACKUPS.every === BACKUPS.at) await backUp();
    if (action % BACKUPS.every === BACKUPS.restoredAt) await restore(phone);
  }

  // The network mends, and anyone whose queue waits for them signs in again. Nobody taps Retry.
  await rig.wire.deliverLate();
  for (const phone of phones) {
    setWeather(phone, 0);
    await rig.quiet();
    for (const driver of phone.users) await rig.signIn(phone, driver);
  }
  for (const phone of phones) await phone.relaunch();
  await rig.pass(5 * MINUTE, 5);
  await rig.runJobs();
  for (const phone of phones) await discardRefusedCorrections(phone, ledger);

  for (const phone of phones) {
    await noteSaved(phone, ledger);
    for (const { id, problem } of phone.state().outbox) findings.push(`${id} is still queued: ${problem?.message}`);
    for (const error of phone.reported) findings.push(`the app reported ${error.stack}`);
  }
  for (const { shift_id } of await pointStore.pending()) findings.push(`points of ${shift_id} are still queued`);
  const server = await readServer(rig, admins[0]);
  return { findings: audit(server, history, ledger), tally: { ...tally, ...countStored(server) } };
}

function countStored({ prestarts, defects, shifts }) {
  const count = (records, test) => [...records.values()].filter(test).length;
  return {
    prestarts: prestarts.size,
    defects: defects.size,
    worse: count(defects, ({ worse }) => worse),
    worseAfterRepair: count(defects, ({ worse, follows }) => worse && follows),
    photographed: count(defects, ({ photo_paths }) => photo_paths.length > 0),
    shifts: shifts.size,
    startedOffline: count(shifts, ({ started_offline }) => started_offline),
    towing: count(shifts, ({ trailers }) => trailers.length > 0),
    clashing: count(shifts, ({ flags }) => flags.includes('conflict')),
    setOffUnfit: count(shifts, ({ flags }) => flags.includes('unfit_vehicle')),
  };
}
