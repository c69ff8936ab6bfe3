import { isIP } from 'node:net';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { isSupportedCountry } from 'libphonenumber-js/mobile';

import { toE164 } from '#domain';

import { SettingError, settingsOf } from './core/settings.js';
import { readGateway } from './gateways/settings.js';
import { readStorage } from './storage/settings.js';

const BUILT_WEB_APP = fileURLToPath(new URL('../../app/dist', import.meta.url));
const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];
const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

function isAddressRange(text) {
  const [, address, bits] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const longest = { 4: 32, 6: 128 }[isIP(address ?? '')];
  return NAMED_RANGES.includes(text) || Number(bits ?? 0) <= longest;
}

/** The host may be left out, for a Unix socket. */
const postgresUrl = (text) => /^postgres(ql)?:\/\//.test(text) && URL.canParse(text.replace('@/', '@socket/')) && text;

const webAddress = (text) => /^https?:\/\/[^?#\s]+$/i.test(text) && new URL(text).href.replace(/\/+$/, '');

const contactAddress = (text) => /^(mailto:\S+@\S+|https:\/\/\S+)$/i.test(text) && new URL(text).href;

function readCaps(settings) {
  const cap = (name, usual) => settings.whole(name, usual, 1, 1e9);
  const textsPerServer = cap('TEXTS_PER_DAY', 5000);
  const textsForStrangers = cap('TEXTS_FOR_STRANGERS', 500);
  const memberReserve = settings.whole('TEXTS_MEMBER_RESERVE', Math.floor(textsPerServer / 5), 0, 1e9);
  if (memberReserve >= textsPerServer) {
    throw new SettingError('TEXTS_MEMBER_RESERVE', `must be less than TEXTS_PER_DAY (${textsPerServer})`);
  }
  return {
    textsPerServer,
    memberReserve,
    textsPerCompany: cap('TEXTS_PER_COMPANY', 300),
    textsPerNumber: cap('TEXTS_PER_NUMBER', 50),
    passcodesPerNumber: cap('PASSCODES_PER_NUMBER', 20),
    passcodesPerAddress: cap('PASSCODES_PER_ADDRESS', 1000),
    textsForStrangers,
    passcodesToNewcomers: cap('PASSCODES_TO_NEWCOMERS', Math.ceil(textsForStrangers / 2)),
  };
}

/**
 * Every setting, checked. docs/hosting.md lists them.
 * @param {Record<string, string|undefined>} env
 * @throws {SettingError} naming the first bad one
 */
export function readConfig(env) {
  const settings = settingsOf(env);
  const isCountry = (code) => isSupportedCountry(code.toUpperCase());
  const countries = settings.list('SMS_COUNTRIES', isCountry, 'two-letter country codes, like AU,NZ');
  const owners = settings.list(
    'OWNER_NUMBERS',
    (typed) => toE164(typed),
    'numbers with no spaces in them, like +61412345678',
  );
  return {
    host: settings.text('HOST') ?? '127.0.0.1',
    port: settings.whole('PORT', 4000, 0, 65535),
    dataDir: path.resolve(settings.text('DATA_DIR') ?? 'data'),
    databaseUrl: settings.parsed('DATABASE_URL', postgresUrl, 'must be like postgres://user:password@host/database'),
    webDir: path.resolve(settings.text('WEB_DIR') ?? BUILT_WEB_APP),
    publicUrl: settings.parsed('PUBLIC_URL', webAddress, 'must be like https://prestart.example.com'),
    trustProxy: settings.list('TRUST_PROXY', isAddressRange, 'addresses or ranges, like 127.0.0.1,10.0.0.0/8') ?? false,
    logLevel: settings.choice('LOG_LEVEL', LOG_LEVELS) ?? 'info',
    sms: readGateway(settings, 'SMS'),
    push: readGateway(settings, 'PUSH'),
    webPushContact: settings.parsed(
      'WEB_PUSH_CONTACT',
      contactAddress,
      'must be like mailto:office@example.com or https://example.com',
    ),
    countries: countries?.map((code) => code.toUpperCase()) ?? null,
    signUp: settings.choice('SIGN_UP', ['open', 'invited']) ?? 'open',
    ownerNumbers: owners?.map((typed) => toE164(typed)) ?? [],
    caps: readCaps(settings),
    storage: readStorage(settings),
  };
}
