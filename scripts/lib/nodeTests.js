import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { ROOT } from './run.js';

/** How many test files run at once. Each may bring a server or a browser with it. */
export const WORKERS = Math.min(availableParallelism(), 6);

/** Node's runner would wait for ever on a file that hangs. The slowest takes a few minutes on a busy machine. */
const LONGEST_FILE_MS = 20 * 60_000;

/** The test files directly in a folder of the checkout. Node 20's runner takes no patterns. */
export const testsIn = (folder, ending = '.test.js') =>
  readdirSync(join(ROOT, folder))
    .filter((name) => name.endsWith(ending))
    .map((name) => join(folder, name));

/** Runs Node on a suite. A failure sets this process's exit code, and lets the next suite run. */
export function runSuite(args, { env, cwd = ROOT } = {}) {
  const { status } = spawnSync(process.execPath, args, { cwd, stdio: 'inherit', env: { ...process.env, ...env } });
  if (status !== 0) process.exitCode = 1;
}

export const runNodeTests = (files, { env, workers = WORKERS } = {}) =>
  runSuite(
    ['--test', '--test-reporter=spec', `--test-concurrency=${workers}`, `--test-timeout=${LONGEST_FILE_MS}`, ...files],
    { env },
  );
