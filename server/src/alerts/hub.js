import { PERSONAL_CAPS } from '../db/caps.js';
import { AlertStream } from './stream.js';

const REVIEW_BATCH = 500;

/** Whose streams to close. @typedef {{tokenId?: string, memberId?: string, companyId?: string}} Whose */

async function membersByToken(db, tokenIds) {
  const rows = await db
    .selectFrom('tokens')
    .innerJoin('members', 'members.id', 'tokens.member_id')
    .where('tokens.id', 'in', tokenIds)
    .where('tokens.ended_at', 'is', null)
    .select(['tokens.id', 'members.role', 'members.active', 'members.alert_seq'])
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

/** The streams that are open on this process. */
export function createHub({ db, log }) {
  /** @type {Map<string, Set<AlertStream>>} */
  const byCompany = new Map();
  let stopped = false;

  const streamsOf = (companyId) => [...(byCompany.get(companyId) ?? [])];
  const allStreams = () => [...byCompany.keys()].flatMap(streamsOf);

  function keep(stream, response) {
    const companyId = stream.member.company_id;
    const streams = byCompany.get(companyId) ?? new Set();
    byCompany.set(companyId, streams.add(stream));
    response.once('close', () => {
      streams.delete(stream);
      if (streams.size === 0) byCompany.delete(companyId);
    });
    // The oldest is the likeliest to be a connection that died unnoticed.
    const sameToken = [...streams].filter(({ tokenId }) => tokenId === stream.tokenId);
    for (const old of sameToken.slice(0, -PERSONAL_CAPS.streamsOnAToken)) old.close();
  }

  /** Checks streams against the database: closes those that lost their right, and brings the rest up to date. */
  async function review(streams, onNoNewAlert) {
    for (let from = 0; from < streams.length; from += REVIEW_BATCH) {
      const batch = streams.slice(from, from + REVIEW_BATCH);
      const tokenIds = batch.map((stream) => stream.tokenId);
      const members = await membersByToken(db, tokenIds);
      for (const stream of batch) {
        const member = members.get(stream.tokenId);
        if (!member?.active || member.role !== stream.member.role) stream.close();
        else if (!stream.catchUpTo(member.alert_seq)) onNoNewAlert?.(stream);
      }
    }
  }

  const reviewSoon = (streams, onNoNewAlert) =>
    review(streams, onNoNewAlert).catch((err) => log.warn({ err }, 'streams could not be reviewed yet'));

  return {
    /** A position beyond the member's last alert, as after a restore, means from now, like none at all. */
    async open(caller, reply, lastEventId) {
      const member = (await membersByToken(db, [caller.tokenId])).get(caller.tokenId);
      const position = Math.min(lastEventId ?? Infinity, member?.alert_seq ?? 0);
      reply.hijack();
      if (reply.raw.destroyed) return;
      const stream = new AlertStream({ db, log }, caller, reply.raw, reply.getHeaders(), position);
      keep(stream, reply.raw);
      // An alert or a sign-out may have slipped in before the stream was listed.
      if (stopped) stream.close();
      else reviewSoon([stream]);
    },

    /** This process committed `alerts`. Admins who got none are told that records changed. */
    announce(companyId, alerts) {
      for (const stream of streamsOf(companyId)) {
        const theirs = alerts.filter((alert) => alert.member_id === stream.member.id);
        for (const alert of theirs) stream.offer(alert);
        if (theirs.length === 0) stream.sendChanged();
      }
    },

    /** Another process committed something in these companies. */
    refresh: (companyIds) => reviewSoon(companyIds.flatMap(streamsOf), (stream) => stream.sendChanged()),

    /** Catches up after any lost notification, as from a server killed just after its commit. */
    reviewAll: () => review(allStreams()),

    /** @param {Whose} whose */
    close({ tokenId, memberId, companyId }) {
      for (const stream of allStreams()) {
        const { id, company_id } = stream.member;
        if (stream.tokenId === tokenId || id === memberId || company_id === companyId) stream.close();
      }
    },

    heartbeat() {
      for (const stream of allStreams()) stream.heartbeat();
    },

    stop() {
      stopped = true;
      for (const stream of allStreams()) stream.close();
    },
  };
}
