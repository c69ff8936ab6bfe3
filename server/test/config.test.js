import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { readConfig } from '../src/config.js';

const SMS = { SMS_URL: 'http://127.0.0.1:9/sms' };

test('with no settings the server is private, trusts no proxy and has no gateway', () => {
  const config = readConfig({});
  assert.deepEqual(
    [config.host, config.port, config.dataDir, config.databaseUrl, config.trustProxy, config.sms, config.push],
    ['127.0.0.1', 4000, path.resolve('data'), null, false, null, null],
  );
});

test('blank settings count as unset, and spacing and case are forgiven', () => {
  assert.deepEqual(readConfig({ PORT: '', SMS_URL: '  ', DATABASE_URL: '' }), readConfig({}));
  const config = readConfig({ ...SMS, PORT: ' 0 ', SMS_METHOD: 'get', SMS_COUNTRIES: 'au, NZ' });
  assert.deepEqual([config.port, config.sms.method, config.sms.format], [0, 'GET', 'query']);
  assert.deepEqual(config.countries, ['AU', 'NZ']);
});

const BAD_SETTINGS = [
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['PORT', '-1'],
  ['DATABASE_URL', 'mysql://me:hunter2@db/fleet'],
  ['DATABASE_URL', 'postgres://me:hunter2@db:port/fleet'],
  ['LOG_LEVEL', 'loud'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '10.0.0.0/33'],
  ['SMS_COUNTRIES', 'AU,Australia'],
  ['TEXTS_PER_DAY', '0'],
  ['TEXTS_MEMBER_RESERVE', '5000'],
  ['SMS_URL', 'sms.example.com'],
  ['SMS_URL', 'ftp://sms.example.com'],
  ['SMS_URL', 'https://me:hunter2@sms.example.com'],
  ['SMS_URL', 'https://sms.example.com/{{number}}'],
  ['PUSH_URL', 'https://{{token}}.example.com'],
  ['PUSH_HEADERS', '{"X-Key": "hunter2"}'],
  ['SMS_METHOD', 'DELETE', SMS],
  ['SMS_FORMAT', 'json', { ...SMS, SMS_METHOD: 'GET' }],
  ['SMS_HEADERS', 'X-Key: hunter2', SMS],
  ['SMS_HEADERS', '{"X Key": "hunter2"}', SMS],
  ['SMS_BASIC_AUTH', 'hunter2', SMS],
  ['SMS_BODY', '{"to": {{to}}}', SMS],
  ['SMS_BODY', '{"to": "{{to}}", "text": "{{message}}"}', SMS],
  ['SMS_BODY', '{"to": "{{to}}"}', SMS],
  ['SMS_SUCCESS', '(', SMS],
];

for (const [name, value, others] of BAD_SETTINGS) {
  test(`${name}=${value} is refused by name, without repeating a secret`, () => {
    assert.throws(
      () => readConfig({ ...others, [name]: value }),
      ({ message }) => message.startsWith(`${name} `) && !message.includes('hunter2'),
    );
  });
}
