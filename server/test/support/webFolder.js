import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { brotliCompressSync } from 'node:zlib';

export const BUNDLE = `index-${'a'.repeat(32)}.js`;
export const BUNDLE_TEXT = 'start();'.repeat(20_000);

/** A folder shaped like the web build, for WEB_DIR. It goes when the test file ends. */
export async function webFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'prestart-web-'));
  await writeFile(path.join(folder, 'index.html'), '<title>Pre-start</title>');
  await writeFile(path.join(folder, BUNDLE), BUNDLE_TEXT);
  await writeFile(path.join(folder, `${BUNDLE}.br`), brotliCompressSync(BUNDLE_TEXT));
  after(() => rm(folder, { recursive: true }));
  return folder;
}
