import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

function nextMessage(child) {
  return new Promise((resolve, reject) => {
    const onExit = (status) => reject(new Error(`The stand-in server stopped with status ${status}.`));
    child.once('exit', onExit).once('message', (message) => {
      child.off('exit', onExit);
      resolve(message);
    });
  });
}

/** The real server in a process of its own, where 123456 signs in any number. */
export async function startStandIn(root, settings) {
  const env = { PATH: process.env.PATH, PORT: '0', ...settings };
  const stdio = ['ignore', 'ignore', 'inherit', 'ipc'];
  const child = fork(join(root, 'server/test/support/standInProcess.js'), { env, stdio, execArgv: [] });
  const exited = once(child, 'exit');
  const { url } = await nextMessage(child);
  return {
    url,
    async ask(message) {
      child.send(message);
      await nextMessage(child);
    },
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
