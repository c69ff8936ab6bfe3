import { DAY, SPANS, toIso } from '#domain';

/** Forgets expired tokens, and numbers that were not sent a code in the last day. */
export async function sweepSignIns({ db, clock }) {
  const before = (span) => toIso(clock.now() - span);
  await db.deleteFrom('tokens').where('last_used_at', '<', before(SPANS.tokenLife)).execute();
  await db.deleteFrom('deleted_tokens').where('deleted_at', '<', before(SPANS.tokenLife)).execute();
  await db
    .deleteFrom('passcodes')
    .where((eb) => eb('sent_at', '<', before(DAY)).or('sent_at', 'is', null))
    .execute();
}
