import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

import { writeIconFont } from './iconFont.js';
import { LARGER_HEAP, ROOT, run } from './run.js';
import { writeServiceWorker } from './webFiles.js';

const APP = join(ROOT, 'app');
const ICON_FONT_DIR = join(APP, 'dist-icons');
const NOT_SOURCE = /^(\.|dist|node_modules$|ios$|android$|__tests__$|test-utils$)/;

function filesUnder(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !NOT_SOURCE.test(entry.name))
    .flatMap((entry) => (entry.isDirectory() ? filesUnder(join(folder, entry.name)) : join(folder, entry.name)));
}

/** Changes with the content of anything that goes into the build. File times don't survive a clone. */
function sourceFingerprint() {
  const hash = createHash('sha256');
  const folders = [APP, join(ROOT, 'domain/src'), join(ROOT, 'scripts/lib')];
  const files = [...folders.flatMap(filesUnder), join(ROOT, 'package-lock.json')];
  for (const file of files.sort()) hash.update(file.slice(ROOT.length)).update(readFileSync(file));
  return hash.digest('hex');
}

/** Runs `expo export` with no call to Expo's servers. */
export function expoExport(args, env) {
  const cli = createRequire(join(APP, 'package.json')).resolve('expo/bin/cli');
  run(process.execPath, [LARGER_HEAP, cli, 'export', ...args], {
    cwd: APP,
    // Progress goes to stderr, so that `npm pack` still prints only its tarball's name.
    stdio: ['ignore', 2, 2],
    env: { NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

/** Builds the web app for the path /app, unless the folder already holds a build of today's source. */
export async function ensureWebBuild(folder = join(APP, 'dist')) {
  const out = resolve(folder);
  const stamp = join(out, '.fingerprint');
  const fingerprint = sourceFingerprint();
  if (existsSync(stamp)) {
    if (readFileSync(stamp, 'utf8') === fingerprint) return out;
  } else if (existsSync(out) && out !== join(APP, 'dist') && readdirSync(out).length > 0) {
    throw new Error(`${out} holds other files. Build into a new or empty folder.`);
  }

  // A failed build leaves the last good one in place.
  const next = `${out}-${process.pid}`;
  try {
    await writeIconFont(ICON_FONT_DIR);
    expoExport(['--platform', 'web', '--output-dir', next], { ICON_FONT_DIR });
    await writeServiceWorker(next);
    writeFileSync(join(next, '.fingerprint'), fingerprint);
    rmSync(out, { recursive: true, force: true });
    renameSync(next, out);
  } finally {
    rmSync(next, { recursive: true, force: true });
  }
  return out;
}
