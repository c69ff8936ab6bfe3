import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from './run.js';

/** The test files directly in a folder of the checkout. Node 20's runner takes no patterns. */
export const testsIn = (folder, ending = '.test.js') =>
  readdirSync(join(ROOT, folder))
    .filter((name) => name.endsWith(ending))
    .map((name) => join(folder, name));

/** Runs files under node:test. A failure sets this process's exit code, and lets the next suite run. */
export function runNodeTests(args, env) {
  const options = { cwd: ROOT, stdio: 'inherit', env: { ...process.env, ...env } };
  const { status } = spawnSync(process.execPath, ['--test', '--test-reporter=spec', ...args], options);
  if (status !== 0) process.exitCode = 1;
}
