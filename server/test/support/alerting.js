import { fileURLToPath } from 'node:url';

import { scratchDatabase } from './database.js';
import { openStream } from './eventStream.js';
import { makeFleet, startFleet } from './fleet.js';
import { startMockGateway } from './mockGateway.js';
import { startProcess } from './serverProcess.js';

export const STEERED = fileURLToPath(new URL('./steeredServer.js', import.meta.url));

async function startGateways(t) {
  const [texts, pushes] = [await startMockGateway(), await startMockGateway()];
  t.after(texts.close);
  t.after(pushes.close);
  return { texts, pushes, gatewayEnv: { SMS_URL: texts.url, PUSH_URL: pushes.url } };
}

export const streamOf = (server, person, options) => openStream(server.url, person.token, options);

/** A person's alerts, in the order that they were raised. */
export const alertsOf = async (person) => (await person.get('/alerts')).items.sort((a, b) => a.seq - b.seq);

export const wordsOf = async (person) => (await alertsOf(person)).map(({ kind, title, body }) => [kind, title, body]);

export const registerPhone = (person, push_token, push_platform = 'android') =>
  person.patch('/me', { push_token, push_platform });

/**
 * A fleet whose server has both gateways mocked. `pass(ms)` moves the clock and does everything that is then due.
 * `report(faults)` is Sam's check of the truck, with no shift.
 */
export async function startAlerting(t, { env, ...options } = {}) {
  const { texts, pushes, gatewayEnv } = await startGateways(t);
  const fleet = await startFleet(t, { ...options, env: { ...gatewayEnv, LOG_LEVEL: 'silent', ...env } });
  const { server, clock } = fleet;

  async function pass(ms = 0) {
    await server.alerts.settle();
    clock.advance(ms);
    await server.jobs.runNow();
    await server.alerts.settle();
  }
  const report = (faults, fields) => fleet.submit(fleet.sam, { faults, shift: null, ...fields });
  return { ...fleet, texts, pushes, pass, report };
}

/**
 * The same on `count` server processes, started together on one database (see steeredServer.js). The fleet is made
 * on the first, and the texts of its passcodes are forgotten. `pass` runs the jobs on all of them at once.
 */
export async function startSteered(t, count) {
  const { texts, pushes, gatewayEnv } = await startGateways(t);
  const scratch = await scratchDatabase();
  const env = { ...scratch.env, ...gatewayEnv, PGAPPNAME: 'steered-server', NOW: Date.parse('2027-01-05T17:30:00Z') };
  const starting = Array.from({ length: count }, () => startProcess(env, { entry: STEERED, texts }));
  const servers = await Promise.all(starting);
  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await scratch.remove();
  });

  for (const server of servers) server.clock = { now: () => env.NOW };
  const fleet = await makeFleet(servers[0]);
  texts.requests.length = 0;

  async function pass(ms = 0) {
    env.NOW += ms;
    await Promise.all(servers.map((server) => server.ask({ now: env.NOW })));
    await Promise.all(servers.map((server) => server.ask({ jobs: true })));
  }
  return { ...fleet, servers, env, texts, pushes, pass };
}
