import { SettingError } from '../core/settings.js';
import { placeholdersIn } from './template.js';

/**
 * @typedef {object} Gateway one HTTP request, with `{{placeholders}}` in its address and body
 * @property {string} url
 * @property {string} method
 * @property {'json'|'form'|'query'} format
 * @property {object} body
 * @property {Record<string, string>} headers
 * @property {RegExp|null} success a 2xx answer must also match this
 * @property {RegExp|null} failure a 2xx answer must not match this
 * @property {number} timeoutMs
 */

const KINDS = {
  SMS: {
    body: { to: '{{to}}', text: '{{text}}' },
    placeholders: ['to', 'to_digits', 'text'],
    needs: [['to', 'to_digits'], ['text']],
  },
  PUSH: {
    body: {
      token: '{{token}}',
      platform: '{{platform}}',
      title: '{{title}}',
      body: '{{body}}',
      channel: '{{channel}}',
      interruption_level: '{{interruption_level}}',
      data: '{{data}}',
    },
    placeholders: [
      'token',
      'platform',
      'title',
      'body',
      'data',
      'data_json',
      'alert_id',
      'channel',
      'interruption_level',
    ],
    needs: [['token']],
  },
};
const DETAILS = ['METHOD', 'FORMAT', 'BODY', 'HEADERS', 'BASIC_AUTH', 'SUCCESS', 'FAILURE', 'TIMEOUT_MS'];

const braced = (names, joiner) => names.map((name) => `{{${name}}}`).join(joiner);

function readUrl(settings, prefix) {
  const name = `${prefix}_URL`;
  const isHttp = (text) => /^https?:$/.test(new URL(text).protocol) && text;
  const text = settings.parsed(name, isHttp, 'must be an http:// or https:// address');
  if (text === null) return null;
  const url = new URL(text);
  if (url.username || url.password) throw new SettingError(name, `must not hold a login: use ${prefix}_BASIC_AUTH`);
  if (url.host.includes('{')) throw new SettingError(name, 'must not have a placeholder in its host');
  return text;
}

function readHeaders(settings, prefix) {
  const parse = (text) => Object.fromEntries(new Headers(JSON.parse(text)));
  const headers = settings.parsed(`${prefix}_HEADERS`, parse, 'must be a JSON object, like {"X-Api-Key": "secret"}');
  const login = settings.matching(`${prefix}_BASIC_AUTH`, /:/, 'must be user:password');
  return { ...headers, ...(login && { authorization: `Basic ${Buffer.from(login).toString('base64')}` }) };
}

function readBody(settings, prefix, format) {
  const parse = (text) => {
    const body = JSON.parse(text);
    return typeof body === 'object' && (format === 'json' || !Array.isArray(body)) && body;
  };
  const example = JSON.stringify(KINDS[prefix].body);
  return settings.parsed(`${prefix}_BODY`, parse, `must be a JSON object, like ${example}`) ?? KINDS[prefix].body;
}

function checkPlaceholders(prefix, { url, body }) {
  const { placeholders, needs } = KINDS[prefix];
  for (const [part, template] of Object.entries({ URL: url, BODY: body })) {
    const unknown = placeholdersIn(template).find((name) => !placeholders.includes(name));
    if (unknown) {
      throw new SettingError(`${prefix}_${part}`, `has {{${unknown}}}, but can only use ${braced(placeholders, ', ')}`);
    }
  }
  const used = placeholdersIn([url, body]);
  const missing = needs.find((names) => !names.some((name) => used.includes(name)));
  if (missing) throw new SettingError(`${prefix}_BODY`, `must use ${braced(missing, ' or ')}`);
}

/**
 * @param {'SMS'|'PUSH'} prefix
 * @returns {Gateway|null}
 */
export function readGateway(settings, prefix) {
  const url = readUrl(settings, prefix);
  if (url === null) {
    const stray = DETAILS.map((detail) => `${prefix}_${detail}`).find(settings.text);
    if (stray) throw new SettingError(stray, `is set, but ${prefix}_URL is not`);
    return null;
  }
  const method = settings.choice(`${prefix}_METHOD`, ['POST', 'PUT', 'GET']) ?? 'POST';
  const formats = method === 'GET' ? ['query'] : ['json', 'form', 'query'];
  const format = settings.choice(`${prefix}_FORMAT`, formats) ?? formats[0];
  const pattern = (name) => settings.parsed(`${prefix}_${name}`, RegExp, 'must be a regular expression');
  const gateway = {
    url,
    method,
    format,
    body: readBody(settings, prefix, format),
    headers: readHeaders(settings, prefix),
    success: pattern('SUCCESS'),
    failure: pattern('FAILURE'),
    timeoutMs: settings.whole(`${prefix}_TIMEOUT_MS`, 10_000, 50, 15_000),
  };
  checkPlaceholders(prefix, gateway);
  return gateway;
}
