import { believableTime } from '#domain';

import { problems } from '../core/problems.js';
import { withFullOffset } from '../http/jsonSchemas.js';

/**
 * The times of one record from a phone. `take` gives the time to store; one that can't be true gives way to when the
 * record arrived, and is kept in `reported`, under a `clock` flag.
 */
export function timesReceivedAt(receivedAt) {
  const times = {
    reported: null,
    flags: [],
    take(field, time) {
      const { at, doubted } = believableTime(withFullOffset(time), receivedAt);
      if (doubted) Object.assign(times, { reported: { ...times.reported, [field]: time }, flags: ['clock'] });
      return at;
    },
  };
  return times;
}

/** The flags for work dated `at`. A deactivated driver may only hand in what they did before. */
export function lateWorkFlags(deactivatedAt, at) {
  if (!deactivatedAt) return [];
  if (at > deactivatedAt) throw problems.deactivated();
  return ['after_deactivation'];
}

/** The record as the caller may see it: a deactivated member learns only that their upload was stored. */
export const shownTo = (caller, record) =>
  caller.member.active || !record ? record : { id: record.id, client_id: record.id, flags: record.flags };
