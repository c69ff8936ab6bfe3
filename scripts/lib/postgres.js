import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { freePort } from './freePort.js';
import { outputOf } from './run.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps the server's programs off PATH. Elsewhere they are on it. */
function programPath(name) {
  if (!existsSync(DEBIAN_VERSIONS)) return name;
  const newest = Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number));
  return join(DEBIAN_VERSIONS, String(newest), 'bin', name);
}

const quoted = (word) => `'${word.replaceAll("'", "'\\''")}'`;

/**
 * Starts an empty PostgreSQL in a temporary folder, on loopback.
 * @param {{fsync?: boolean}} options only a power cut or a benchmark can tell that `fsync` is off
 * @returns {Promise<{url: string, restartCommand: string, stop: () => void}>}
 */
export async function startScratchPostgres({ fsync = true } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'prestart-postgres-'));
  // PostgreSQL refuses to run as root.
  const isRoot = process.getuid() === 0;
  if (isRoot) chownSync(folder, Number(outputOf('id', ['-u', 'postgres'])), 0);
  const shellCommand = (name, ...args) => {
    const words = [...(isRoot ? ['runuser', '-u', 'postgres', '--'] : []), programPath(name), '-D', folder, ...args];
    return `cd ${quoted(folder)} && ${words.map(quoted).join(' ')}`;
  };
  const control = (...args) => shellCommand('pg_ctl', '--wait', '--silent', '-l', join(folder, 'log'), ...args);
  const execute = (command) => outputOf('sh', ['-c', command]);

  const port = await freePort();
  execute(shellCommand('initdb', '-U', 'postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync'));
  execute(control('start', '-o', `-h 127.0.0.1 -p ${port} -k '' -N 300 -c fsync=${fsync}`));
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    restartCommand: control('restart', '-m', 'fast'),
    stop() {
      execute(control('stop', '-m', 'immediate'));
      rmSync(folder, { recursive: true });
    },
  };
}
