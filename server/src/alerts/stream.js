import { SECOND, isAdminRole } from '#domain';

import { prepared } from '../db/prepared.js';
import { maySee, showAlert } from './inbox.js';

/** Phones hold back a response until it is long enough to sniff. */
const PADDING = `:${' '.repeat(2048)}\n\n`;
const BACKLOG_BATCH = 100;
const STALLED_HEARTBEATS = 4;
const FLEET_EVENT_DELAY = SECOND;

const HEADERS = {
  'content-type': 'text/event-stream; charset=utf-8',
  'cache-control': 'no-cache, no-transform',
  'x-accel-buffering': 'no',
  // The socket ends with the stream, so a client must not send its next request on it.
  connection: 'close',
};

const alertsAfter = prepared((db, p) =>
  db
    .selectFrom('alerts')
    .selectAll()
    .where('member_id', '=', p.memberId)
    .where('seq', '>', p.seq)
    .orderBy('seq')
    .limit(BACKLOG_BATCH),
);

/**
 * One device's server-sent events. It keeps a position and no queue: whatever can't be written at once stays in
 * the database until the socket drains, so a client that stops reading costs one socket buffer.
 */
export class AlertStream {
  #deps;
  #response;
  #position;
  #latest;
  #reading = false;
  #missedHeartbeats = 0;
  #fleetTimer = null;

  /** @param {import('node:http').ServerResponse} response */
  constructor(deps, { tokenId, member }, response, headers, position) {
    this.tokenId = tokenId;
    this.member = { id: member.id, company_id: member.company_id, role: member.role };
    this.#deps = deps;
    this.#response = response;
    this.#position = position;
    this.#latest = position;

    response.writeHead(200, { ...headers, ...HEADERS });
    response.write(`${PADDING}retry: 2000\nid: ${position}\nevent: ready\ndata: {}\n\n`);
    response.on('drain', () => {
      this.#missedHeartbeats = 0;
      this.catchUpTo(this.#latest);
    });
  }

  get #ready() {
    const response = this.#response;
    return !response.writableNeedDrain && !response.writableEnded && !response.destroyed;
  }

  #write(alert) {
    if (alert.seq !== this.#position + 1 || !this.#ready) return;
    this.#position = alert.seq;
    if (!maySee(this.member, alert)) return;
    this.#response.write(`id: ${alert.seq}\nevent: alert\ndata: ${JSON.stringify(showAlert(alert))}\n\n`);
  }

  async #readBacklog() {
    this.#reading = true;
    try {
      while (this.#position < this.#latest && this.#ready) {
        const alerts = await alertsAfter(this.#deps.db, { memberId: this.member.id, seq: this.#position });
        // The alerts are gone with their company, or the database was replaced: the client must start again.
        if (!(alerts[0]?.seq <= this.#position + 1)) return this.close();
        for (const alert of alerts) this.#write(alert);
      }
    } catch (err) {
      this.#deps.log.warn({ err }, 'stream could not catch up yet');
    } finally {
      this.#reading = false;
    }
  }

  /**
   * Sends every alert up to `seq` that is still owed.
   * @returns {boolean} whether `seq` was news
   */
  catchUpTo(seq) {
    const news = seq > this.#latest;
    if (news) this.#latest = seq;
    if (this.#position < this.#latest && !this.#reading) this.#readBacklog();
    return news;
  }

  /** Takes a committed alert from the process that raised it, which usually saves reading it back. */
  offer(alert) {
    this.#write(alert);
    this.catchUpTo(alert.seq);
  }

  /** Admins hear of every change at once. Drivers need only the vehicles and checklists, and hear once for a rush. */
  sendChanged() {
    const write = (event) => this.#ready && this.#response.write(`event: ${event}\ndata: {}\n\n`);
    if (isAdminRole(this.member.role)) return void write('changed');
    this.#fleetTimer ??= setTimeout(() => {
      this.#fleetTimer = null;
      write('fleet');
    }, FLEET_EVENT_DELAY).unref();
  }

  heartbeat() {
    if (this.#ready) this.#response.write(':\n\n');
    else if (++this.#missedHeartbeats >= STALLED_HEARTBEATS) this.close();
  }

  /** A client that isn't reading would never take a polite end, and would hold up the server's stop. */
  close() {
    const response = this.#response;
    const { socket } = response;
    if (response.writableEnded) return;
    response.end(() => socket?.destroy());
    setImmediate(() => response.writableFinished || response.destroy());
  }
}
