import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';

import { build } from 'esbuild';

import { hasHashInName } from '../../server/src/http/webApp.js';
import { ROOT } from './run.js';

const WORKER = 'sw.js';
const NOT_KEPT = /^(\.|sw\.js$|metadata\.json$)|\.br$/;
const COMPRESSIBLE = /\.(js|ttf|ico)$/;

const filesOf = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => statSync(join(folder, file)).isFile())
    .map((file) => file.replaceAll(sep, '/'))
    .sort();

/** Adds the service worker to an export, with the list of files that it keeps. Any change to those changes the worker. */
export async function writeServiceWorker(folder) {
  const hashOf = (file) =>
    createHash('sha256')
      .update(readFileSync(join(folder, file)))
      .digest('hex')
      .slice(0, 32);
  const files = filesOf(folder)
    .filter((file) => !NOT_KEPT.test(file))
    // A file with no revision is taken from the browser's cache, so the first visit fetches it only once.
    .map((url) => ({ url, revision: hasHashInName(url) ? null : hashOf(url) }));
  await build({
    entryPoints: [join(ROOT, 'app/services/webApp/serviceWorker.js')],
    outfile: join(folder, WORKER),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { 'self.RELEASE_FILES': JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  });
}

/** Puts a Brotli copy beside each file that lacks one. It takes seconds, so builds for tests go without. */
export async function compressWebBuild(folder) {
  const paths = filesOf(folder).map((file) => join(folder, file));
  const due = paths.filter((path) => COMPRESSIBLE.test(path) && !existsSync(`${path}.br`));
  await Promise.all(
    due.map(async (path) => {
      // A server may be reading this folder, and must never find half a file.
      const partial = `${path}.${process.pid}.br`;
      writeFileSync(partial, await promisify(brotliCompress)(readFileSync(path)));
      renameSync(partial, `${path}.br`);
    }),
  );
}
