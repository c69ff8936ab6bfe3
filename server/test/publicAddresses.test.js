import assert from 'node:assert/strict';
import { once } from 'node:events';
import dns from 'node:dns';
import https from 'node:https';
import net from 'node:net';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { isPublicAddress, isPublicUrl, publicOnly, publicOnlyAgent } from '../src/gateways/publicAddresses.js';
import { startAlerting } from './support/alerting.js';
import { CONTACT, newSubscription } from './support/mockPushService.js';

// These addresses are only ever given to functions. The one that anything tries to reach is `startListener`'s.
const PUBLIC = ['93.184.216.34', '172.32.0.1', '2606:2800:220:1::1'];
const NOT_PUBLIC = [
  ...['127.0.0.1', '0.0.0.0', '10.1.2.3', '172.16.0.1', '192.168.1.1', '169.254.1.1', '100.64.0.1', '224.0.0.1'],
  ...[
    '::',
    '::1',
    'fe80::1',
    'fd00::1',
    'ff02::1',
    '::ffff:10.1.2.3',
    '::7f00:1',
    '64:ff9b::a01:203',
    '2002:a01:203::',
  ],
];

const urlOf = (address) => `https://${address.includes(':') ? `[${address}]` : address}/push`;

const resolvingTo =
  (...addresses) =>
  (_, { all }, callback) => {
    const found = addresses.map((address) => ({ address, family: net.isIP(address) }));
    return all ? callback(null, found) : callback(null, found[0].address, found[0].family);
  };

async function startListener(t) {
  const listener = { connections: 0 };
  const server = net.createServer((socket) => {
    listener.connections += 1;
    socket.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  return Object.assign(listener, { port: server.address().port });
}

test('only HTTPS to a public address or a domain name passes, however an address is written', () => {
  assert.deepEqual([...PUBLIC, ...NOT_PUBLIC].filter(isPublicAddress), PUBLIC);
  const passing = [...PUBLIC.map(urlOf), 'https://push.service.test/a?b=c', 'https://push.service.test:8443/'];
  const refused = [
    ...NOT_PUBLIC.map(urlOf),
    ...['2130706433', '0x7f.1', '127.1', '127.0.0.1.', 'localhost', 'localhost.', 'a.localhost', 'intranet'].map(urlOf),
    ...['http://push.service.test/', 'https://me:secret@push.service.test/', 'push.service.test', ''],
  ];
  assert.deepEqual([...passing, ...refused].filter(isPublicUrl), passing);
});

test('a name passes only if every address that it has is public', async () => {
  const look = (addresses, options) => promisify(publicOnly(resolvingTo(...addresses)))('push.service.test', options);
  assert.equal(await look(PUBLIC, {}), PUBLIC[0]);
  assert.equal((await look(PUBLIC, { all: true })).length, PUBLIC.length);
  for (const address of NOT_PUBLIC) {
    await assert.rejects(look([address], {}), { code: 'ENOTPUBLIC' });
    await assert.rejects(look([PUBLIC[0], address], { all: true }), { code: 'ENOTPUBLIC' });
  }
});

test('a name that leads to this machine is refused when connecting', async (t) => {
  const listener = await startListener(t);
  const [error] = await once(https.get({ host: 'localhost', port: listener.port, agent: publicOnlyAgent() }), 'error');
  assert.equal(error.code, 'ENOTPUBLIC');
  assert.equal(listener.connections, 0);
});

test('a server as it really runs sends nothing to this machine, by name or from a stored address', async (t) => {
  const listener = await startListener(t);
  const { server, owner } = await startAlerting(t, { env: { WEB_PUSH_CONTACT: CONTACT } });
  const lookup = dns.lookup;
  t.mock.method(dns, 'lookup', (host, ...rest) =>
    (host.endsWith('.test') ? resolvingTo('127.0.0.1') : lookup)(host, ...rest),
  );
  const tryPush = async () => (await owner.post('/alerts/test')).routes.push;

  await owner.patch('/me', newSubscription(`https://push.service.test:${listener.port}/`).device);
  assert.deepEqual(await tryPush(), { result: 'failed', problem: 'gave no answer (ENOTPUBLIC)' });

  const { device } = newSubscription(`https://127.0.0.1:${listener.port}/`);
  await server.db.updateTable('tokens').set(device).where('member_id', '=', owner.member.id).execute();
  assert.deepEqual([(await tryPush()).result, listener.connections], ['no_device', 0]);
});
