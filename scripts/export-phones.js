// Bundles the app for iOS and Android and throws the bundles away. It catches imports that only the web accepts.
// Usage: node scripts/export-phones.js [--bytecode], which also compiles them for Hermes.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expoExport } from './lib/webBuild.js';

const out = mkdtempSync(join(tmpdir(), 'prestart-bundles-'));
// The Hermes compiler for Linux exists only for x64.
const bytecode = process.argv.includes('--bytecode') && process.arch === 'x64' ? [] : ['--no-bytecode', '--no-minify'];
try {
  expoExport(['--platform', 'ios', '--platform', 'android', '--output-dir', out, ...bytecode]);
} finally {
  rmSync(out, { recursive: true, force: true });
}
