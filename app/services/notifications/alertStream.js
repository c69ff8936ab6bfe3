import { backoffMs, SECOND } from '@prestart/domain';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

/** The server sends a heartbeat every 15 s, so this much silence is a connection that died unnoticed. */
const LONGEST_SILENCE = 40 * SECOND;
const BACKOFF = { first: SECOND, longest: 20 * SECOND, jitter: 0.5 };

/**
 * Keeps the server's event stream open, resuming each time from the last event that it passed on.
 * @param {object} options
 * @param {string} options.server
 * @param {() => Promise<string|null>} options.getToken
 * @param {number|null} options.position the last alert already had; null means from now
 * @param {(event: {type: 'ready'|'alert'|'changed'|'fleet', data: object, position: number, openedAt: number})
 *   => void} options.onEvent `openedAt` is the server's time when this connection began
 * @param {(status?: number) => void} options.onDrop
 * @returns {{reopen: () => void, close: () => void}}
 */
export function openAlertStream({ server, getToken, position, onEvent, onDrop, timers }) {
  let current = null;
  let failures = 0;

  /** Resolves with the answer's status when the stream ends or is refused. */
  async function listen(connection) {
    const { signal } = connection;
    const restartSilenceTimer = () => timers.after('silence', LONGEST_SILENCE, () => connection.abort());
    restartSilenceTimer();
    const response = await fetch(`${server}/alerts/stream`, {
      signal,
      headers: {
        Accept: 'text/event-stream',
        Authorization: `Bearer ${await getToken()}`,
        ...(position != null && { 'Last-Event-ID': String(position) }),
      },
    });
    if (!response.headers.get('content-type')?.startsWith('text/event-stream')) return response.status;

    const openedAt = Number(response.headers.get('x-server-time'));
    const parser = createParser({
      onEvent({ event: type, id, data }) {
        failures = 0;
        if (id) position = Number(id);
        onEvent({ type, data: JSON.parse(data), position, openedAt });
      },
    });
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    for (;;) {
      const { done, value } = await reader.read();
      if (done || signal.aborted) return response.status;
      restartSilenceTimer();
      parser.feed(decoder.decode(value, { stream: true }));
    }
  }

  async function connect() {
    timers.cancel('retry');
    current?.abort();
    const connection = new AbortController();
    current = connection;
    const status = await listen(connection).catch(() => undefined);
    connection.abort();
    if (current !== connection) return;

    timers.cancel('silence');
    timers.after('retry', backoffMs(failures, BACKOFF), connect);
    failures += 1;
    onDrop(status);
  }

  connect();
  return {
    /** Starts afresh now, for when the connection may have died or a dead one may work again. */
    reopen: () => void (current && connect()),
    close() {
      timers.cancel('retry');
      timers.cancel('silence');
      current?.abort();
      current = null;
    },
  };
}
