import { addSample } from '../../src/demo/sample.js';
import { createStandIn } from '../../src/demo/standIn.js';

// The stand-in as a child process, for `child_process.fork`. It reads PORT, WEB_DIR, DATA_DIR (to keep records across
// a restart) and SAMPLE=1, and sends `{url}` once it listens. `{advance: ms}` moves its clock and `{jobs: true}` runs
// the jobs that are due; each is answered with `{done: true}`.

const server = await createStandIn({ PORT: '0', ...process.env }, process.env.DATA_DIR);
if (process.env.SAMPLE === '1') await addSample(server);

process.on('message', async ({ advance, jobs }) => {
  if (advance) server.clock.advance(advance);
  if (jobs) await server.jobs.runNow();
  process.send({ done: true });
});
process.on('disconnect', () => process.exit());
process.send({ url: await server.listen() });
