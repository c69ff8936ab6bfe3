import { EventEmitter, once } from 'node:events';
import { get } from 'node:http';

function parseEvent(block) {
  const fields = block.split('\n').map((line) => /^(\w+): (.*)$/s.exec(line)?.slice(1));
  const { event, id, data } = Object.fromEntries(fields.filter(Boolean));
  return event ? { event, id, data: JSON.parse(data) } : { event: 'comment' };
}

/** Opens a member's alert stream, and resolves once the server has said that it is ready. */
export async function openStream(url, token, { lastEventId, onAlert } = {}) {
  const headers = {
    authorization: `Bearer ${token}`,
    'accept-encoding': 'gzip, br',
    ...(lastEventId != null && { 'last-event-id': lastEventId }),
  };
  const [response] = await once(get(`${url}/alerts/stream`, { headers, agent: false }), 'response');
  const changes = new EventEmitter();
  let unparsed = '';

  const stream = {
    response,
    events: [],
    isClosed: false,
    named: (name) => stream.events.filter(({ event }) => event === name),
    alerts: () => stream.named('alert').map(({ data }) => data),
    lastId: () => stream.events.findLast(({ id }) => id)?.id,
    close: () => response.destroy(),

    async until(condition) {
      while (!condition()) {
        if (stream.isClosed) throw new Error(`The stream closed after ${JSON.stringify(stream.events.slice(-3))}`);
        await once(changes, 'change');
      }
    },
    closed: () => stream.until(() => stream.isClosed),

    async received(count) {
      await stream.until(() => stream.named('alert').length >= count);
      return stream.alerts();
    },
  };

  response.setEncoding('utf8').on('data', (chunk) => {
    const blocks = (unparsed + chunk).split('\n\n');
    unparsed = blocks.pop();
    for (const event of blocks.map(parseEvent)) {
      stream.events.push(event);
      if (event.event === 'alert') onAlert?.(event.data);
    }
    changes.emit('change');
  });
  response.on('error', () => {});
  response.on('close', () => {
    stream.isClosed = true;
    changes.emit('change');
  });

  if (response.statusCode === 200) await stream.until(() => stream.named('ready').length > 0);
  return stream;
}
