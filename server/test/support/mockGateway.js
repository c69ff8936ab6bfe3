import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/**
 * A text gateway or push relay on loopback. `answer` may be replaced at any time; it gets the request and gives
 * `{status, headers, body}`, a promise of that, or `'drop'` to cut the connection. With `{raw}`, those bytes are
 * sent and the connection is left open.
 */
export async function startMockGateway() {
  const arrivals = new EventEmitter();
  const gateway = {
    requests: [],
    answer: () => ({}),
    bodies: () => gateway.requests.map((request) => JSON.parse(request.body)),

    async received(count) {
      while (gateway.requests.length < count) await once(arrivals, 'request');
    },

    close() {
      server.closeAllConnections();
      server.close();
    },
  };

  const server = createServer(async (incoming, response) => {
    const { method, url, headers, socket } = incoming;
    const bytes = await buffer(incoming).catch(() => null);
    if (bytes === null) return;
    const request = { method, url, headers, socket, bytes, body: String(bytes) };
    gateway.requests.push(request);
    arrivals.emit('request');
    const answer = await gateway.answer(request);
    if (answer === 'drop') response.destroy();
    else if (answer.raw) socket.write(answer.raw);
    else response.writeHead(answer.status ?? 200, answer.headers).end(answer.body);
  });
  // Closing an idle connection could cut a request that has just been sent on it.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(gateway, { url: `http://127.0.0.1:${server.address().port}` });
}

/** An answer that never comes. */
export const silence = () => new Promise(() => {});
