import { MINUTE } from '@prestart/domain';
import { randomUUID } from 'node:crypto';

import { doCheck, vehiclesOn } from '../../test-utils/rig/driving';
import { rigTest, withRig } from '../../test-utils/rig/rig';
import { audit, readServer } from '../../test-utils/simulation/audit';
import { dice } from '../../test-utils/simulation/dice';
import { recordHistory } from '../../test-utils/simulation/history';
import { createOffice } from '../../test-utils/simulation/office';
import { simulate } from '../../test-utils/simulation/simulation';

// docs/testing.md has the command for a long run.
const actions = Number(process.env.SIMULATION_ACTIONS ?? 160);
const seeds = (process.env.SIMULATION_SEEDS ?? '1').split(',').map(Number);

const run = (options) => withRig((rig) => simulate(rig, options), { crashes: true });

test.each(seeds)(
  'seed %i: through every kind of failure, each saved action is stored exactly once, and each record is true',
  async (seed) => {
    const { findings, tally } = await run({ seed, actions });
    if (process.env.SIMULATION_ACTIONS) process.stdout.write(`${JSON.stringify({ seed, ...tally })}\n`);
    expect(findings).toEqual([]);
    const { mishaps, kills, undone, decisions, worse, photographed, startedOffline, towing } = tally;
    expect(Math.min(mishaps, kills, undone, decisions, worse, photographed, startedOffline, towing)).toBeGreaterThan(0);
  },
  actions * 1000,
);

test('the audit fails when the server is kept from recognising a repeat', async () => {
  // Each fault's first answer is lost, and its retry then looks like a new fault.
  const sent = new Set();
  const tamper = (config) => {
    if (config.url !== '/defects') return undefined;
    const fault = JSON.parse(config.data);
    if (!sent.has(fault.client_id)) return sent.add(fault.client_id) && 'lose';
    config.data = JSON.stringify({ ...fault, client_id: randomUUID() });
    return undefined;
  };
  const { findings } = await run({ seed: 1, actions: 40, tamper });
  expect(findings).toContainEqual(expect.stringMatching(/one too many/));
});

rigTest(
  'the audit fails when a Worse Critical is filed under a Minor that was resolved meanwhile',
  async ({ rig, fleet, phone }) => {
    const history = recordHistory(rig);
    const office = createOffice({ rig, history, admins: [fleet.owner], tally: {}, random: dice(1) });
    for (const [id, name] of [
      [fleet.vehicle.id, 'ABC123'],
      [fleet.driver.member.id, 'Sam Lee'],
    ])
      history.add({ type: 'name', id, name, at: 0 });
    const [minor] = (await doCheck(phone, { faults: { Brakes: { severity: 'minor' } } })).defects;
    await phone.app.shifts.end(1100);
    await rig.pass(MINUTE);

    phone.line.fate = (line) => (line === 'POST /prestarts' ? 503 : undefined);
    const worse = { severity: 'critical', description: 'No brakes', repeat_of: minor.id, worse: true };
    const [critical] = (await doCheck(phone, { faults: { Brakes: worse } })).defects;
    await office.decide(await office.openFault(fleet.owner, minor.id), { kind: 'resolve' });
    await rig.pass(5 * MINUTE);
    expect(vehiclesOn(phone)).toMatchObject([{ condition: 'unfit', repairs: [{ id: minor.id }] }]);
    phone.line.fate = () => undefined;
    await rig.pass(MINUTE);
    const server = await readServer(rig, fleet.owner);
    expect(audit(server, history)).toEqual([]);

    const swallowed = { repeat_of: minor.id, status: 'resolved', resolved_by: fleet.owner.member.id };
    Object.assign(server.defects.get(critical.id), swallowed);
    server.vehicles[0].condition = 'fit';
    expect(audit(server, history)).toEqual([
      expect.stringMatching(/^Critical .* was closed by someone who had seen it: false/),
      expect.stringContaining(`report ${critical.id}`),
      expect.stringMatching(/^vehicle .*"fit", not "unfit"/),
    ]);
  },
);
