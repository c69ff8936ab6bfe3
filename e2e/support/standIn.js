import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';

import { nodeGlobals } from '../../server/test/support/nodeGlobals.js';

const forkHost = (root) =>
  fork(join(root, 'server/test/support/standInProcess.js'), {
    env: { PATH: process.env.PATH },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    execArgv: [],
  });

/** Loading the server's code takes far longer than starting a server, so one process hosts those of every test file. */
function sharedHost(root) {
  if (!nodeGlobals.standInHost?.connected) {
    nodeGlobals.standInHost = forkHost(root);
    nodeGlobals.standInHost.channel.unref();
  }
  return nodeGlobals.standInHost;
}

/** A host keeps this process alive only while it owes an answer. It ends when this process does. */
function ask(host, action, details) {
  const id = randomUUID();
  return new Promise((resolve, reject) => {
    const onExit = (status) => reject(new Error(`The stand-in server stopped with status ${status}.`));
    function onMessage(message) {
      if (message.id !== id) return;
      host.off('exit', onExit).off('message', onMessage);
      if (host.listenerCount('message') === 0) host.unref();
      resolve(message.result);
    }
    host.once('exit', onExit).on('message', onMessage).ref();
    host.send({ id, action, ...details }, (error) => error && reject(error));
  });
}

/**
 * The real server with an empty database, where 123456 signs in any number. With its `ownProcess`, `kill` is a crash.
 * @param {{webDir?: string, dataDir?: string, sample?: boolean, ownProcess?: boolean}} settings
 */
export async function startStandIn(root, { ownProcess, ...settings }) {
  const host = ownProcess ? forkHost(root) : sharedHost(root);
  const url = await ask(host, 'start', settings);
  return {
    url,
    advance: (ms) => ask(host, 'advance', { url, ms }),
    runJobs: () => ask(host, 'runJobs', { url }),
    setDiskLow: (isLow) => ask(host, 'setDiskLow', { url, isLow }),
    async kill() {
      if (!ownProcess) await ask(host, 'stop', { url });
      else if (host.kill('SIGKILL')) await once(host, 'exit');
    },
  };
}
