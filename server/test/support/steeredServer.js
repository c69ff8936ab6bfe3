import { readConfig } from '../../src/config.js';
import { createLog } from '../../src/core/logging.js';
import { inCompany } from '../../src/db/locks.js';
import { createServer } from '../../src/server.js';

// The real server for `startProcess`, on a clock that stands still at NOW. `{now, jobs}` sets the clock and, if asked,
// does everything that is due; jobs run at no other time. `{dieAfterCommit: true}` makes the next transaction that
// raises an alert kill the process, once committed and before anything is told of it. `{freezeInCompany: id}` stops
// the process while it holds that company's lock.

const config = readConfig(process.env);
const log = createLog(config);
let now = Number(process.env.NOW);
const server = await createServer({ config, log, clock: { now: () => now } });

const thenDie =
  (raise) =>
  (tx, ...rest) => {
    tx.afterCommit(() => process.kill(process.pid, 'SIGKILL'));
    return raise(tx, ...rest);
  };

async function freeze() {
  await new Promise((sent) => process.send({ done: true }, sent));
  process.kill(process.pid, 'SIGSTOP');
}

process.on('message', async (message) => {
  now = message.now ?? now;
  if (message.dieAfterCommit)
    for (const name of ['raise', 'raiseAll']) server.alerts[name] = thenDie(server.alerts[name]);
  if (message.freezeInCompany) return inCompany(server.db, message.freezeInCompany, freeze).catch(() => {});
  if (message.jobs) {
    await server.jobs.runNow();
    await server.alerts.settle();
  }
  process.send({ done: true });
});
process.on('disconnect', () => process.exit());
log.info({ url: await server.listen({ periodicJobs: false }) }, 'ready');
