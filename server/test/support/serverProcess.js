import { execFile, fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { clientOf, signInWithCode } from './client.js';
import { scratchDatabase } from './database.js';

export const CLI = fileURLToPath(new URL('../../src/cli.js', import.meta.url));

const environment = (env) => ({ PATH: process.env.PATH, PORT: '0', ...env });

/** Runs the command to its end. @returns {Promise<{code: number, stdout: string, stderr: string}>} */
export const runCli = (args, env) =>
  new Promise((resolve) => {
    execFile(process.execPath, [CLI, ...args], { env: environment(env) }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

/**
 * `driver-prestart serve` in a process of its own. The handle and its clients outlive a `stop` and the next `start`.
 * @param {Record<string, string>} env
 * @param {object} [options]
 * @param {string} [options.entry] a script to run in place of the command
 * @param {object} [options.texts] the mock gateway that passcodes go to, if one is set
 * @param {string[]} [options.execArgv] options for Node
 */
export async function startProcess(env, { entry = CLI, texts, execArgv = [] } = {}) {
  const output = new EventEmitter().setMaxListeners(0);
  let exit;

  const server = {
    clock: Date,
    lines: [],

    /** The first line since the last start that matches. */
    async line(pattern, from = 0) {
      for (let at = from; ; at += 1) {
        while (at >= server.lines.length) {
          if (!server.child.stdout.readable) throw new Error(`The server ended:\n${server.lines.join('\n')}`);
          await once(output, 'change');
        }
        const match = pattern.exec(server.lines[at]);
        if (match) return match;
      }
    },

    /** @param {object} [options] more options for `fork` */
    async start(options) {
      server.lines = [];
      const stdio = ['ignore', 'pipe', 'inherit', 'ipc'];
      server.child = fork(entry, ['serve'], { env: environment(env), execArgv, stdio, ...options });
      exit = once(server.child, 'close');
      exit.then(() => output.emit('change'));
      createInterface(server.child.stdout).on('line', (line) => output.emit('change', server.lines.push(line)));
      [, server.url] = await server.line(/"url":"([^"]+)"/);
    },

    /** @returns {Promise<number|null>} the exit code */
    async stop(signal = 'SIGKILL') {
      server.child.kill(signal);
      return (await exit)[0];
    },

    async ask(message) {
      server.child.send(message);
      return (await once(server.child, 'message'))[0];
    },

    async codeFor(phone) {
      const from = server.lines.length;
      await server.anyone.post('/auth/otp/send', { phone });
      if (texts) return /\d{6}/.exec(texts.bodies().findLast(({ to }) => to === phone).text)[0];
      return (await server.line(RegExp(`^Passcode .* ${phone.slice(-4)}: (\\d{6})$`), from))[1];
    },

    signIn: async (phone) => signInWithCode(server, phone, await server.codeFor(phone)),
  };
  server.anyone = clientOf(server);
  await server.start();
  return server;
}

/** The command, serving an empty database until the test `t` ends. `sqlite` keeps it off PostgreSQL. */
export async function serveScratch(t, settings, { sqlite, ...options } = {}) {
  const scratch = await scratchDatabase(sqlite ? null : undefined);
  const env = { ...scratch.env, ...settings };
  const server = await startProcess(env, options);
  t.after(() => server.stop().then(scratch.remove));
  return { server, env };
}
