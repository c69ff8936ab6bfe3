import axios, { AxiosError, AxiosHeaders } from 'axios';

const sendForReal = axios.defaults.adapter;
const never = () => new Promise(() => {});
const noAnswer = (config) => new AxiosError('Network Error', 'ERR_NETWORK', config, {});

function strangersAnswer(config, status, data) {
  const response = { config, status, data, headers: new AxiosHeaders() };
  if (status < 300) return response;
  throw new AxiosError('Bad response', 'ERR_BAD_RESPONSE', config, {}, response);
}

/**
 * The network between phones and the server. Each phone's `fate(line, config)` decides what becomes of a request such
 * as "POST /prestarts": undefined lets it through; else `drop`, `lose` (its answer), `late` (it fails now and arrives
 * at `deliverLate`), `hang`, `portal` (a Wi-Fi login page answers), or a status from a proxy.
 */
export function openWire(serverUrl) {
  const ends = new Map();
  const inFlight = new Set();
  const late = [];

  const forward = (config) => wire.deliver(config, () => sendForReal({ ...config, baseURL: serverUrl() }));

  async function carry(end, config) {
    const line = `${config.method.toUpperCase()} ${config.url}`;
    const fate = await end.fate(line, config);
    end.log.push({ line, fate, body: config.data, token: config.headers.Authorization });
    if (typeof fate === 'number') return strangersAnswer(config, fate, 'Bad gateway');
    if (fate === 'portal') return strangersAnswer(config, 200, '<html>Accept our terms</html>');
    if (fate === 'hang') return null;
    if (fate === 'late') late.push(config);
    if (fate === 'lose') await forward(config).catch(() => {});
    if (fate) throw noAnswer(config);
    return forward(config);
  }

  axios.defaults.adapter = async (config) => {
    const end = ends.get(config.baseURL);
    const { run } = end;
    const carrying = carry(end, config);
    inFlight.add(carrying);
    await Promise.allSettled([carrying]);
    inFlight.delete(carrying);
    return end.run === run ? ((await carrying) ?? never()) : never();
  };

  const wire = {
    /** Replace it to watch or hold the requests that reach the server. */
    deliver: (config, send) => send(),
    /** A new phone's end of the wire. Its `address` is never dialled. Raising `run` orphans the requests in flight. */
    connect() {
      const end = { address: `http://127.0.0.1/phone-${ends.size}`, run: 0, log: [], fate: () => undefined };
      ends.set(end.address, end);
      return end;
    },
    inFlight,
    /** A request from nobody's phone. */
    post: (path, headers) =>
      axios.post(`${serverUrl()}${path}`, {}, { headers, adapter: sendForReal, validateStatus: null }),
    deliverLate: () => Promise.allSettled(late.splice(0).map(forward)),
    close() {
      axios.defaults.adapter = sendForReal;
    },
  };
  return wire;
}
