import { toIso } from '#domain';

import { readConfig } from '../../src/config.js';
import { STAND_IN_CODE } from '../../src/demo/standIn.js';
import { createLog } from '../../src/core/logging.js';
import { createServer } from '../../src/server.js';
import { clientOf, signInWithCode } from './client.js';
import { scratchDatabase } from './database.js';

/** 04:30 on 6 January in Sydney. The clock stands still until a test moves it. */
function stoppedClock(time = Date.parse('2027-01-05T17:30:00Z')) {
  return {
    now: () => time,
    iso: (fromNow = 0) => toIso(time + fromNow),
    advance: (ms) => (time += ms),
  };
}

/**
 * The real server on a free port and a database of its own: PostgreSQL if TEST_DATABASE_URL is set, else SQLite.
 * Gives `{url, clock, db, jobs, alerts, app, printed, anyone, signIn(phone), restart(), close()}`.
 * @param {object} [options]
 * @param {Record<string, string>} [options.env] settings
 * @param {boolean} [options.onDisk] keeps SQLite in a file, which `restart` needs
 * @param {boolean} [options.realCodes] passcodes are random and go to `printed` or the gateway, as in production
 * @param {boolean} [options.periodicJobs] otherwise jobs run only at `jobs.runNow()`
 */
export async function startServer({ env, onDisk, realCodes, webPushAgent, periodicJobs = false, ...options } = {}) {
  const scratch = (onDisk || process.env.TEST_DATABASE_URL) && (await scratchDatabase());
  const config = readConfig({ PORT: '0', LOG_LEVEL: 'error', ...scratch?.env, ...env });
  if (!scratch && !env?.DATA_DIR) config.dataDir = null;
  config.webPushAgent = webPushAgent;
  const clock = options.clock ?? stoppedClock();
  const server = { clock, config, printed: [] };
  let running;

  async function boot() {
    const print = (line) => server.printed.push(line);
    const fixedCode = realCodes ? undefined : STAND_IN_CODE;
    running = await createServer({ config, clock, log: createLog(config), fixedCode, print });
    const { db, jobs, alerts, app } = running;
    Object.assign(server, { db, jobs, alerts, app, url: await running.listen({ periodicJobs }) });
  }
  await boot();

  return Object.assign(server, {
    anyone: clientOf(server),
    signIn: (phone) => signInWithCode(server, phone, STAND_IN_CODE),
    /** @param {() => unknown} [meanwhile] runs while the server is down */
    async restart(meanwhile) {
      await running.close();
      await meanwhile?.();
      await boot();
    },
    async close() {
      await running.close();
      await scratch?.remove();
    },
  });
}
