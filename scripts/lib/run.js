import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '../..');

/** Node's option for bundlers and tests, whose short-lived garbage V8's default has them collect too often. */
export const LARGER_HEAP = '--max-semi-space-size=64';

/** Runs a command in the checkout with its output shown, and throws unless it succeeds. */
export function run(command, args, { env, ...options } = {}) {
  const { error, status, signal, stdout } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    encoding: 'utf8',
    env: { ...process.env, ...env },
    ...options,
  });
  if (error) throw error;
  if (status !== 0) throw new Error(`"${command} ${args.join(' ')}" ended with ${signal ?? `status ${status}`}.`);
  return stdout;
}

/** Runs a command as `run` does, and returns what it printed. */
export const outputOf = (command, args, options) =>
  run(command, args, { ...options, stdio: ['ignore', 'pipe', 'inherit'] }).trim();
