// Installs the packages unless those of the lockfile are already there. It needs nothing but Node.
// Usage: node scripts/install.js [--no-sqlite], which leaves building SQLite to a later run.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT, run } from './lib/run.js';

const packagesIn = (file) =>
  existsSync(join(ROOT, file)) ? JSON.parse(readFileSync(join(ROOT, file), 'utf8')).packages : {};

// npm lists what it has installed in a lockfile of its own.
function isInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json'))
    .filter(([path, { optional }]) => path.includes('node_modules/') && !optional)
    .every(([path, { version }]) => path in installed && installed[path].version === version);
}

/** False after an interrupted compile, or under another major version of Node. */
const sqliteLoads = () =>
  spawnSync(process.execPath, ['-e', 'new (require("better-sqlite3"))(":memory:")'], { cwd: ROOT }).status === 0;

const npm = (...args) =>
  run('npm', [...args, '--global=false', '--dry-run=false'], {
    stdio: ['ignore', 2, 2],
    shell: process.platform === 'win32',
    env: { JOBS: 'max' },
  });

if (!isInstalled()) {
  console.error('Installing packages.');
  npm('ci', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund');
}
if (!process.argv.includes('--no-sqlite') && !sqliteLoads()) {
  console.error('Building SQLite. Where no binary can be downloaded, this takes a minute or two.');
  npm('rebuild', 'better-sqlite3');
}
