import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';

import { freePort } from '../scripts/lib/freePort.js';
import { outputOf, ROOT } from '../scripts/lib/run.js';
import { eventually } from './support/eventually.js';

// What `npm run` tells its children about the checkout must not reach an install elsewhere.
for (const name of ['npm_config_local_prefix', 'npm_package_json', 'INIT_CWD']) delete process.env[name];

function emptyFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), 'prestart-package-'));
  t.after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

function install(folder, source) {
  writeFileSync(join(folder, 'package.json'), '{"private": true}');
  outputOf('npm', ['install', '--no-audit', '--no-fund', source], { cwd: folder, env: { JOBS: 'max' } });

  for (const unwanted of ['expo', 'react-native', 'driver-prestart/server/test', 'driver-prestart/server/src/demo']) {
    assert.ok(!existsSync(join(folder, 'node_modules', unwanted)), `${unwanted} was installed`);
  }
  assert.deepEqual(readdirSync(join(folder, 'node_modules/driver-prestart/app')), ['dist']);
}

async function servesTheWebApp(url) {
  const page = await fetch(url);
  assert.equal(page.url, `${url}/app/`);
  let code = '';
  for (const [, script] of (await page.text()).matchAll(/<script src="([^"]+)"/g)) {
    const response = await fetch(`${url}${script}`);
    assert.match(response.headers.get('content-type'), /javascript/, script);
    code += await response.text();
  }
  const assets = code.match(/\/app\/assets\/[^"]+\.(ttf|png)/g);
  for (const asset of new Set(assets)) {
    const response = await fetch(`${url}${asset}`, { method: 'HEAD' });
    assert.match(response.headers.get('content-type'), /^(font|image)\//, asset);
  }
  assert.ok(assets.some((asset) => asset.endsWith('.ttf')));
}

async function signsInWithARealCode(url, printed) {
  const phone = '+61412345678';
  const post = (path, body) =>
    fetch(`${url}${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
  await post('/auth/otp/send', { phone });
  const code = await eventually(() => printed().match(/code[^\n]*?\b(\d{6})\b/i)[1]);
  if (code !== '123456') assert.equal((await post('/auth/otp/verify', { phone, code: '123456' })).status, 400);
  assert.equal((await post('/auth/otp/verify', { phone, code })).status, 200);
}

async function serves(t, folder) {
  const command = join(folder, 'node_modules/.bin/driver-prestart');
  const options = { cwd: folder, env: { PATH: process.env.PATH, PORT: String(await freePort()) } };
  const server = spawn(command, ['serve'], options);
  const exited = once(server, 'exit');
  t.after(() => server.kill('SIGKILL'));
  let printed = '';
  for (const stream of [server.stdout, server.stderr]) stream.on('data', (text) => (printed += text));

  const url = `http://127.0.0.1:${options.env.PORT}`;
  const health = await eventually(() => fetch(`${url}/health`)).catch(() => assert.fail(`No answer.\n${printed}`));
  assert.equal(health.status, 200);
  await servesTheWebApp(url);
  await signsInWithARealCode(url, () => printed);

  outputOf(command, ['backup', 'backup.db'], options);
  assert.match(readFileSync(join(folder, 'backup.db'), 'latin1'), /^SQLite format 3/);
  server.kill('SIGTERM');
  assert.deepEqual(await exited, [0, null]);
}

test('the command serves the API and the web app when installed from a tarball', async (t) => {
  const folder = emptyFolder(t);
  const tarball = outputOf('npm', ['pack', '--silent', '--pack-destination', folder]).split('\n').at(-1);
  install(folder, `./${tarball}`);
  await serves(t, folder);
});

test('the command serves the API and the web app when installed from a git URL', async (t) => {
  const folder = emptyFolder(t);
  install(folder, `git+${pathToFileURL(ROOT)}#${outputOf('git', ['rev-parse', 'HEAD'])}`);
  await serves(t, folder);
});
