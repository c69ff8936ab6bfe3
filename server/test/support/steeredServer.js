import { readConfig } from '../../src/config.js';
import { createLog } from '../../src/core/logging.js';
import { createServer } from '../../src/server.js';

// The real server for `startProcess`, on a clock that stands still at NOW. `{now, jobs}` sets the clock and, if asked,
// does everything that is due; jobs run at no other time. `{dieAfterCommit: true}` makes the next transaction that
// raises an alert kill the process, once committed and before anything is told of it.

const config = readConfig(process.env);
const log = createLog(config);
let now = Number(process.env.NOW);
const server = await createServer({ config, log, clock: { now: () => now } });
const { raise } = server.alerts;

function raiseAndDie(tx, ...rest) {
  tx.afterCommit(() => process.kill(process.pid, 'SIGKILL'));
  return raise(tx, ...rest);
}

process.on('message', async (message) => {
  now = message.now ?? now;
  if (message.dieAfterCommit) server.alerts.raise = raiseAndDie;
  if (message.jobs) {
    await server.jobs.runNow();
    await server.alerts.settle();
  }
  process.send({ done: true });
});
process.on('disconnect', () => process.exit());
log.info({ url: await server.listen({ periodicJobs: false }) }, 'ready');
