import { randomUUID } from 'node:crypto';

import { audit } from '../../test-utils/rig/audit';
import { withRig } from '../../test-utils/rig/rig';
import { simulate } from '../../test-utils/rig/simulation';

// For a long run: SIMULATION_ACTIONS=10000 SIMULATION_SEEDS=7 npx jest --selectProjects ios simulation -t exactly
const actions = Number(process.env.SIMULATION_ACTIONS ?? 120);
const seeds = (process.env.SIMULATION_SEEDS ?? '1,2').split(',').map(Number);

const run = (options) =>
  withRig(
    async (rig) => {
      const outcome = await simulate(rig, options);
      return { ...(await audit(rig, outcome)), tally: outcome.tally };
    },
    { onDisk: true },
  );

test.each(seeds)(
  'seed %i: through every kind of failure, each saved action is stored exactly once',
  async (seed) => {
    const { findings, stored, tally } = await run({ seed, actions });
    if (process.env.SIMULATION_ACTIONS) process.stdout.write(`${JSON.stringify({ seed, ...tally, ...stored })}\n`);
    expect(findings).toEqual([]);
    expect(Math.min(stored.photos, stored.startedOffline, tally.mishaps, tally.kills)).toBeGreaterThan(0);
  },
  actions * 3000,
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
  const { findings } = await run({ seed: 1, actions: 120, tamper });
  expect(findings).toContainEqual(expect.stringMatching(/one too many/));
});
