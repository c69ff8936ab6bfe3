import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';

import { registerPhone, streamOf } from './support/alerting.js';
import { makeFleet, newPhone } from './support/fleet.js';
import { startMockGateway } from './support/mockGateway.js';
import { CLI, runCli, serveScratch } from './support/serverProcess.js';

test('help is given when asked for, and with a failure for anything unknown', async () => {
  assert.match((await runCli(['--help'])).stdout, /driver-prestart backup FILE/);
  for (const args of [[], ['backup'], ['serve', 'now']]) {
    const { code, stderr } = await runCli(args);
    assert.deepEqual([code, stderr.split('\n')[0]], [2, 'Usage:']);
  }
});

test('a setting that is bad, or that does not work, stops the start with one line that names it', async (t) => {
  const { server, env } = await serveScratch(t);
  const settings = [
    { PORT: 'eighty' },
    { PORT: new URL(server.url).port },
    { DATA_DIR: `${CLI}/data`, DATABASE_URL: '' },
    { DATABASE_URL: `postgres://me:hunter2@/fleet?host=${CLI}` },
  ];
  for (const setting of settings) {
    const { code, stderr } = await runCli(['serve'], { ...env, ...setting });
    assert.equal(code, 1);
    assert.match(stderr, RegExp(`^driver-prestart: ${Object.keys(setting)[0]} .+\n$`));
    assert.doesNotMatch(stderr, /hunter2/);
  }
});

test('SIGTERM finishes the request in flight, and waits for no stream or idle connection', async (t) => {
  const { server } = await serveScratch(t);
  const { owner, sam, check } = await makeFleet(server);
  const stream = await streamOf(server, owner);
  const unused = connect(new URL(server.url).port, '127.0.0.1').on('error', () => {});
  await once(unused, 'connect');

  const headers = { authorization: `Bearer ${sam.token}`, 'content-type': 'application/json', expect: '100-continue' };
  const submit = request(`${server.url}/prestarts`, { method: 'POST', headers, agent: new Agent({ keepAlive: true }) });
  await once(submit, 'continue');
  const exit = server.stop('SIGTERM');
  await stream.closed();
  submit.end(JSON.stringify(check({ faults: { Brakes: 'critical' } })));
  const [response] = await once(submit, 'response');
  assert.deepEqual([response.statusCode, (await json(response)).prestart.status, await exit], [201, 'unfit', 0]);

  await server.start();
  const resumed = await streamOf(server, owner, { lastEventId: stream.lastId() });
  assert.equal((await resumed.received(1))[0].body, 'Critical: Brakes damaged');
});

test('the server carries on when its standard output is closed', async (t) => {
  const { server } = await serveScratch(t, { LOG_LEVEL: 'debug' });
  server.child.stdout.destroy();
  await once(server.child.stdout, 'close');
  for (const phone of [newPhone(), newPhone()]) await server.anyone.post('/auth/otp/send', { phone });
  assert.equal(await server.stop('SIGTERM'), 0);
});

test('the operator lists companies, and removes one by its id and name while the server runs', async (t) => {
  const { server, env } = await serveScratch(t);
  const [{ company, owner, sam, submit }, kept] = [
    await makeFleet(server, { name: 'Spam Co' }),
    await makeFleet(server),
  ];
  await submit(sam, { faults: { Brakes: 'critical' } });
  const listed = (await runCli(['companies'], env)).stdout;
  assert.match(listed, RegExp(`^${company.id}\\t[\\d-]{10}\\t3\\t\\d+\\t\\${owner.phone}\\tSpam Co$`, 'm'));

  const mistaken = await runCli(['remove-company', kept.company.id, 'Spam Co'], env);
  assert.deepEqual([mistaken.code, /called "Test Haulage"/.test(mistaken.stderr)], [1, true]);
  assert.equal((await runCli(['remove-company', company.id, 'spam co'], env)).code, 0);
  assert.equal((await sam.try.get('/me')).error.reason, 'company_deleted');
  assert.doesNotMatch((await runCli(['companies'], env)).stdout, /Spam Co/);
  await kept.submit(kept.sam);
});

test('logs are JSON, with no token, phone number, passcode or gateway secret, even when gateways echo them', async (t) => {
  const texts = await startMockGateway();
  t.after(texts.close);
  const gateway = `${texts.url}/?key=gateway-secret`;
  const { server } = await serveScratch(t, { LOG_LEVEL: 'debug', SMS_URL: gateway, PUSH_URL: gateway }, { texts });
  const { owner, sam, submit } = await makeFleet(server);
  await registerPhone(owner, 'push-token-secret');

  texts.answer = ({ body }) => ({ status: 500, body });
  await server.anyone.try.post('/auth/otp/send', { phone: newPhone() });
  await server.anyone.try.get(`/nowhere/${owner.phone}?token=${owner.token}`);
  await submit(sam, { faults: { Brakes: 'major' } });
  await server.line(/delivery will be retried/);
  await server.stop('SIGTERM');

  const entries = server.lines.map((line) => JSON.parse(line));
  assert.ok(entries.some(({ msg }) => msg === 'passcode not sent'));
  assert.ok(entries.some(({ route, status }) => route === '/prestarts' && status === 201));
  const passcodeTexts = texts.bodies().filter(({ to }) => to);
  const secrets = passcodeTexts.flatMap(({ to, text }) => [to.slice(3), `\\b${text.slice(0, 6)}\\b`]);
  const log = JSON.stringify(entries.map((entry) => ({ ...entry, pid: null })));
  for (const secret of [...secrets, owner.token, sam.token, 'secret']) assert.doesNotMatch(log, RegExp(secret));
});
