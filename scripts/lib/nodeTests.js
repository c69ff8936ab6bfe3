import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from './run.js';

/** Node's runner would wait for ever on a file that hangs. The slowest takes a minute or two on a busy machine. */
const LONGEST_FILE_MS = 8 * 60_000;

/** The test files directly in a folder of the checkout. Node 20's runner takes no patterns. */
export const testsIn = (folder) =>
  readdirSync(join(ROOT, folder))
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => join(folder, name));

/** Node's arguments for running these files, one at a time. */
export const nodeTestArgs = (files) => [
  '--test',
  '--test-reporter=spec',
  '--test-concurrency=1',
  `--test-timeout=${LONGEST_FILE_MS}`,
  ...files,
];

/** A failure sets this process's exit code. */
export function runNodeTests(files, env) {
  const options = { cwd: ROOT, stdio: 'inherit', env: { ...process.env, ...env } };
  if (spawnSync(process.execPath, nodeTestArgs(files), options).status !== 0) process.exitCode = 1;
}
