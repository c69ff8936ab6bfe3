import http from 'node:http';
import https from 'node:https';

import { SECOND } from '#domain';

import { asText, fillJson, fillText } from './template.js';

const LONGEST_ANSWER = 64 * 1024;
const CONTENT_TYPES = { json: 'application/json', form: 'application/x-www-form-urlencoded' };
/** Some gateways' firewalls turn away a request that lacks these. A compressed answer could not be tested. */
const USUAL_HEADERS = { accept: '*/*', 'accept-encoding': 'identity', 'user-agent': 'driver-prestart' };

const noAnswer = (code) => Object.assign(new Error('No answer'), { code });

/** Spaces become %20, which every gateway reads in both a form and a query. A list repeats its field. */
const urlEncoded = (fields) =>
  Object.entries(fields)
    .flatMap(([name, value]) => [value].flat().map((entry) => [name, asText(entry)].map(encodeURIComponent).join('=')))
    .join('&');

function requestFor(gateway, values) {
  const url = new URL(fillText(gateway.url, values, encodeURIComponent));
  const fields = fillJson(gateway.body, values);
  if (gateway.format === 'query') {
    url.search = [url.search, urlEncoded(fields)].filter(Boolean).join('&');
    return { url, headers: gateway.headers };
  }
  return {
    url,
    headers: { 'content-type': CONTENT_TYPES[gateway.format], ...gateway.headers },
    body: gateway.format === 'json' ? JSON.stringify(fields) : urlEncoded(fields),
  };
}

/** Node's own client follows no redirect, and takes a fraction of the CPU time that `fetch` would from submits. */
function exchange({ method, timeoutMs, agent }, { url, headers, body }, onWritten) {
  return new Promise((resolve, reject) => {
    const options = { method, agent, headers: { ...USUAL_HEADERS, ...headers } };
    const request = (url.protocol === 'https:' ? https : http).request(url, options, resolve);
    // Ending only the request would make an answer of no stated length look complete.
    let underWay = request;
    const timer = setTimeout(() => underWay.destroy(noAnswer('ETIMEDOUT')), timeoutMs);
    request.on('response', (response) => (underWay = response)).on('error', reject);
    request.on('close', () => {
      clearTimeout(timer);
      reject(noAnswer('ECONNRESET'));
    });
    request.end(body, onWritten);
  });
}

async function startOfAnswer(response) {
  const decoder = new TextDecoder();
  let text = '';
  for await (const chunk of response) {
    text += decoder.decode(chunk, { stream: true });
    if (text.length > LONGEST_ANSWER) break;
  }
  return text;
}

function retryAfterMs(response, now) {
  const header = response.headers['retry-after'] ?? '';
  return (/^\d+$/.test(header) ? Number(header) * SECOND : Date.parse(header) - now) || 0;
}

async function problemWith(response, { success, failure }) {
  const isOk = response.statusCode < 300;
  if (!isOk || !(success || failure)) {
    // Read to its end, the connection can be used again.
    response.resume();
    return isOk ? null : `answered ${response.statusCode}`;
  }
  const answer = await startOfAnswer(response);
  const refused = (success && !success.test(answer)) || failure?.test(answer);
  return refused ? `answered ${response.statusCode}, but reported failure` : null;
}

/**
 * Makes a gateway's request once, and never throws. `problem` is safe to log: a gateway's own answer is not, since
 * it may echo the number and the passcode.
 * @param {import('./settings.js').Gateway} gateway
 * @param {() => {url: URL, headers: object, body?: string|Buffer}} makeRequest
 * @returns {Promise<object>} an Outcome (see alerts/routes.js). `retryable` tells an outage from a refusal, and
 *   `mayHaveSent` is false only if the gateway never had the request or plainly turned it down, with a 4xx or 503
 */
export async function attemptRequest(gateway, makeRequest, clock) {
  let isWritten = false;
  try {
    const response = await exchange(gateway, makeRequest(), (error) => (isWritten = !error));
    const { statusCode: status } = response;
    isWritten = true;
    const retryable = status >= 500 || [408, 429].includes(status);
    return {
      status,
      problem: await problemWith(response, gateway),
      retryable,
      retryAfterMs: retryAfterMs(response, clock.now()),
      affectsAll: retryable || [401, 402].includes(status),
      timedOut: status === 504,
      mayHaveSent: !(status >= 400 && status < 500) && status !== 503,
    };
  } catch (error) {
    return {
      problem: `gave no answer (${error.code ?? error.name})`,
      retryable: true,
      retryAfterMs: 0,
      affectsAll: true,
      timedOut: isWritten && error.code === 'ETIMEDOUT',
      mayHaveSent: isWritten,
    };
  }
}

export const callGateway = (gateway, values, clock) =>
  attemptRequest(gateway, () => requestFor(gateway, values), clock);

export const sendText = (gateway, to, text, clock) => callGateway(gateway, { to, to_digits: to.slice(1), text }, clock);
