import { WORDS } from '@prestart/domain';

const NO_ANSWER = "Can't reach the server. Check your connection and try again.";
const STATUS_MESSAGES = { 403: WORDS.noAccess, 413: 'This is too large for the server to take.' };
const WORTH_RETRYING = new Set([401, 408, 429]);

/** Why a call failed, with a `message` that is fit to show. `offline` means that our server never answered. */
export class ApiFailure extends Error {
  constructor({
    message = NO_ANSWER,
    code = 'no_answer',
    status = null,
    fields = {},
    retry_after_s = null,
    ...more
  } = {}) {
    super(message);
    this.name = 'ApiFailure';
    Object.assign(this, { code, status, fields, retryAfterS: retry_after_s, offline: code === 'no_answer' });
    /** Of a 401: why the token was ended, and whether it may still upload earlier work. */
    Object.assign(this, { reason: more.reason ?? null, mayUpload: more.may_upload ?? false });
  }

  /** The server understood and said no, so sending the same again won't help. */
  get refused() {
    return this.status >= 400 && this.status < 500 && !WORTH_RETRYING.has(this.status);
  }
}

/** The server stamps every answer. One without the stamp came from a Wi-Fi portal or a proxy. */
export const serverTimeOf = (response) => Number(response?.headers?.['x-server-time']) || null;

export function failureOf(response) {
  const status = response?.status;
  if (!serverTimeOf(response) && status !== 413 && !(status >= 500 && status !== 511)) return new ApiFailure();
  const message = STATUS_MESSAGES[status] ?? 'The server had a problem. Try again in a moment.';
  return new ApiFailure({ code: 'server_error', message, ...response.data?.error, status });
}
