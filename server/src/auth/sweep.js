import { DAY, SPANS, toIso } from '#domain';

/** Forgets expired tokens, and numbers that have not asked for a code in a day. */
export async function sweepSignIns({ db, clock }) {
  const before = (span) => toIso(clock.now() - span);
  await db.deleteFrom('tokens').where('last_used_at', '<', before(SPANS.tokenLife)).execute();
  await db.deleteFrom('passcodes').where('sent_at', '<', before(DAY)).execute();
}
