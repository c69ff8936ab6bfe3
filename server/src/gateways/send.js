import { SECOND } from '#domain';

import { asText, fillJson, fillText } from './template.js';

const LONGEST_ANSWER = 64 * 1024;
const CONTENT_TYPES = { json: 'application/json', form: 'application/x-www-form-urlencoded' };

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

async function startOfAnswer(response) {
  let text = '';
  for await (const chunk of response.body?.pipeThrough(new TextDecoderStream()) ?? []) {
    text += chunk;
    if (text.length > LONGEST_ANSWER) break;
  }
  return text;
}

function retryAfterMs(response, now) {
  const header = response.headers.get('retry-after') ?? '';
  return (/^\d+$/.test(header) ? Number(header) * SECOND : Date.parse(header) - now) || 0;
}

async function problemWith(response, { success, failure }) {
  if (!response.ok || !(success || failure)) {
    await response.body?.cancel();
    return response.ok ? null : `answered ${response.status}`;
  }
  const answer = await startOfAnswer(response);
  const refused = (success && !success.test(answer)) || failure?.test(answer);
  return refused ? `answered ${response.status}, but reported failure` : null;
}

/**
 * Makes a gateway's request once, and never throws. `problem` is safe to log: a gateway's own answer is not, since
 * it may echo the number and the passcode.
 * @param {import('./settings.js').Gateway} gateway
 * @returns {Promise<{problem: string|null, passing: boolean, retryAfterMs: number}>} `passing` tells an outage from
 *   a refusal
 */
export async function callGateway(gateway, values, clock) {
  try {
    const { url, ...request } = requestFor(gateway, values);
    const response = await fetch(url, {
      ...request,
      method: gateway.method,
      redirect: 'manual',
      signal: AbortSignal.timeout(gateway.timeoutMs),
    });
    return {
      problem: await problemWith(response, gateway),
      passing: response.status >= 500 || [408, 429].includes(response.status),
      retryAfterMs: retryAfterMs(response, clock.now()),
    };
  } catch (error) {
    return { problem: `gave no answer (${error.cause?.code ?? error.name})`, passing: true, retryAfterMs: 0 };
  }
}

export const sendText = (gateway, to, text, clock) => callGateway(gateway, { to, to_digits: to.slice(1), text }, clock);
