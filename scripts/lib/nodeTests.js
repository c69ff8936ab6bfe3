import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { LARGER_HEAP, ROOT } from './run.js';

/** The test files directly in these folders of the checkout. Node 20's runner takes no patterns. */
export const testsIn = (folders, ending = '.test.js') =>
  folders.flatMap((folder) =>
    readdirSync(join(ROOT, folder))
      .filter((name) => name.endsWith(ending))
      .map((name) => join(folder, name)),
  );

/** Node's arguments for running a suite's files. */
export const inOneProcess = (files) => ['--test-reporter=spec', 'scripts/lib/inOneProcess.js', ...files];

/** Node's arguments for running the files that someone named, with any options of `node --test` before them. */
export const asNamed = (args) => ['--test', '--test-reporter=spec', '--test-concurrency=1', ...args];

/** A failure sets this process's exit code. */
export function runNodeTests(args, env) {
  const { status } = spawnSync(process.execPath, [LARGER_HEAP, ...args], {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exitCode = 1;
}
