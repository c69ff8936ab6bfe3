import { addSample } from '../../src/demo/sample.js';
import { createStandIn } from '../../src/demo/standIn.js';

// Hosts stand-in servers for e2e/support/standIn.js. Each message `{id, action, ...}` is answered with `{id, result}`.

const servers = new Map();

const ACTIONS = {
  async start({ webDir, dataDir, sample }) {
    const server = await createStandIn({ PORT: '0', WEB_DIR: webDir }, dataDir);
    if (sample) await addSample(server);
    const url = await server.listen();
    servers.set(url, server);
    return url;
  },
  advance: ({ url, ms }) => servers.get(url).clock.advance(ms),
  runJobs: ({ url }) => servers.get(url).jobs.runNow(),
  /** The whole disk is kept in reserve, or none of it. It needs a `dataDir`. */
  setDiskLow({ url, isLow }) {
    servers.get(url).config.storage.diskReserve = isLow ? Infinity : 0;
    return servers.get(url).jobs.runNow();
  },
  async stop({ url }) {
    const server = servers.get(url);
    servers.delete(url);
    server.app.server.closeAllConnections();
    await server.close();
  },
};

process.on('message', async ({ id, action, ...details }) =>
  process.send({ id, result: await ACTIONS[action](details) }),
);
process.on('disconnect', () => process.exit());
