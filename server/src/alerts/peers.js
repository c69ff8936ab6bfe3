import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '#domain';

const NOTES_PER_NOTIFY = 100;
const GATHER_MS = 5;

/** SQLite has one server, and so nobody to tell. */
export const NO_PEERS = { start() {}, tell() {}, stop() {} };

/**
 * Wakes the other servers on a PostgreSQL database. Notes go out after the commit, in batches, because NOTIFY inside
 * a transaction makes all such commits queue behind one lock. They are only hints: the database holds the truth.
 * @param {object} options
 * @param {(notes: object[]) => void} options.onNotes
 * @param {() => void} options.onConnect notes may have been missed
 */
export function createPeers({ db, log, onNotes, onConnect }) {
  const unsent = new Set();
  let listener = null;
  let retry = null;
  let sending = false;
  let stopped = false;

  function connect() {
    // The pool's own class, so that a server on SQLite never loads PostgreSQL's driver.
    const client = new db.pool.Client({ ...db.pool.options, keepAlive: true, connectionTimeoutMillis: 5 * SECOND });
    const current = { client, channel: null };
    listener = current;

    function lost(err) {
      if (listener !== current || stopped) return;
      log.warn({ err }, 'lost touch with the other servers');
      listener = null;
      client.end();
      retry = setTimeout(connect, SECOND);
    }

    async function listen() {
      await client.connect();
      // Channels span a database, and installations may share one by schema.
      const { rows } = await client.query(
        "select 'alerts_' || md5(current_schema()) as channel, pg_backend_pid() as pid",
      );
      client.on('notification', ({ processId, payload }) => processId !== rows[0].pid && onNotes(JSON.parse(payload)));
      await client.query(`listen ${rows[0].channel}`);
      current.channel = rows[0].channel;
      onConnect();
      sendUnsent();
    }

    client.on('error', lost);
    return listen().catch(lost);
  }

  async function sendUnsent() {
    if (sending) return;
    sending = true;
    while (unsent.size > 0 && listener?.channel) {
      const notes = [...unsent].slice(0, NOTES_PER_NOTIFY);
      for (const note of notes) unsent.delete(note);
      await listener.client
        .query('select pg_notify($1, $2)', [listener.channel, `[${notes.join()}]`])
        .catch((err) => log.debug({ err }, 'could not wake the other servers'));
      await sleep(GATHER_MS);
    }
    sending = false;
  }

  return {
    start: connect,

    tell(note) {
      unsent.add(JSON.stringify(note));
      sendUnsent();
    },

    async stop() {
      stopped = true;
      clearTimeout(retry);
      const last = listener;
      listener = null;
      await last?.client.end();
    },
  };
}
