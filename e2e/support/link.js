import { once } from 'node:events';
import { Agent, createServer, request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

const LATENCY_MS = Number(process.env.E2E_LATENCY_MS ?? 0);

/**
 * One phone's connection to the server: a proxy on loopback that a scenario can cut. The web app's own files
 * still pass, as a phone has its app installed, unless it keeps them for itself `withWorker`.
 * @param {() => string} serverUrl read at each request, so that the link outlasts a restart of the server
 */
export async function openLink(serverUrl, { withWorker } = {}) {
  let isCut = false;
  let lostAnswers = null;
  let refusal = null;
  let unanswered = 0;
  const requests = [];
  const agent = new Agent({ keepAlive: true });

  const proxy = createServer(async (incoming, answer) => {
    const { method, url, headers } = incoming;
    const line = `${method} ${url}`;
    const isAppFile = url.startsWith('/app/');
    if (isCut && (withWorker || !isAppFile)) return answer.destroy();
    // Compressing the bundle for every new phone would be most of the server's work.
    if (isAppFile) delete headers['accept-encoding'];
    requests.push(line);
    if (!url.startsWith('/alerts/stream')) {
      unanswered += 1;
      answer.on('close', () => (unanswered -= 1));
    }
    if (refusal?.pattern.test(line)) {
      incoming.resume();
      // Without the server's stamp, the app takes an answer for a Wi-Fi portal's.
      answer.writeHead(refusal.status, { 'content-type': 'application/json', 'x-server-time': Date.now() });
      return answer.end(JSON.stringify({ error: { code: 'refused', message: refusal.message } }));
    }

    if (LATENCY_MS) await sleep(Math.random() * LATENCY_MS);
    if (answer.destroyed) return undefined;
    const forwarded = request(`${serverUrl()}${url}`, { method, headers, agent }, (response) => {
      if (lostAnswers?.test(line)) return answer.destroy();
      answer.writeHead(response.statusCode, response.headers).flushHeaders();
      response.on('error', () => answer.destroy()).pipe(answer);
    });
    forwarded.on('error', () => answer.destroy());
    answer.on('close', () => forwarded.destroy());
    incoming.pipe(forwarded);
  });
  proxy.keepAliveTimeout = 0;
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    /** Every request that got through, as "POST /prestarts". */
    requests,
    /** Whether every request but the alert stream has had its answer. */
    isIdle: () => unanswered === 0,
    /** Drops what is open and all that follows, while the phone still believes that it has a network. */
    cut() {
      isCut = true;
      proxy.closeAllConnections();
    },
    /** Lets the server act on matching requests, and drops their answers. */
    loseAnswers(pattern) {
      lostAnswers = pattern;
    },
    /** Answers matching requests with `{status, message}` in the server's place, until it is called with null. */
    refuse(pattern, answer) {
      refusal = pattern && { pattern, ...answer };
    },
    restore() {
      isCut = false;
      lostAnswers = null;
    },
    dropConnections: () => proxy.closeAllConnections(),
    close() {
      agent.destroy();
      proxy.close();
      proxy.closeAllConnections();
    },
  };
}
