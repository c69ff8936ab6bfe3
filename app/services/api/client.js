import { SPANS } from '@prestart/domain';
import axios, { isAxiosError } from 'axios';

import { failureOf, serverTimeOf } from './failure';

/**
 * An axios client bound to one server and one token, so that a token can never go anywhere else. It rejects with
 * ApiFailure.
 * @param {object} options
 * @param {string} options.server
 * @param {() => Promise<string|null>} [options.getToken]
 * @param {(serverTime: number, roundTripMs: number) => void} [options.onAnswer]
 * @param {(failure: import('./failure').ApiFailure, token: string|null) => void} [options.onFailure]
 */
export function createClient({ server, getToken, onAnswer, onFailure }) {
  const client = axios.create({ baseURL: server, timeout: SPANS.requestTimeout, allowAbsoluteUrls: false });

  client.interceptors.request.use(async (request) => {
    const token = await getToken?.();
    if (token) request.headers.Authorization = `Bearer ${token}`;
    return { ...request, trace: { token, sentAt: Date.now() } };
  });

  function settle(response, { trace }) {
    const serverTime = serverTimeOf(response);
    // A photo may come from the browser's cache, with the stamp of the day it was fetched.
    const fresh = serverTime && response.config.responseType !== 'arraybuffer';
    if (fresh) onAnswer?.(serverTime, Date.now() - trace.sentAt);
    if (serverTime && response.status < 300) return response;
    const failure = failureOf(response);
    onFailure?.(failure, trace.token);
    throw failure;
  }

  client.interceptors.response.use(
    (response) => settle(response, response.config),
    (error) => (isAxiosError(error) ? settle(error.response, error.config) : Promise.reject(error)),
  );
  return client;
}

export const dataOf = (response) => response.data;
