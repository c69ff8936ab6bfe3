import { SPANS, believableTime, isAdminRole, toIso } from '#domain';

import { problems } from '../core/problems.js';
import { isUuid, withFullOffset } from '../http/jsonSchemas.js';
import { findCaller } from './tokens.js';

const ADMITS = {
  account: () => true,
  member: (member) => member !== null,
  admin: (member) => isAdminRole(member?.role),
  owner: (member) => member?.role === 'owner',
};

/** A route's `config.deactivated` says what an ended token may still do there: upload late work, or always. */
function refuseEndedToken({ ended, member }, rule, now) {
  const mayUpload = now - Date.parse(ended.at) <= SPANS.deactivationGrace;
  const hasAccount = ended.reason !== 'account_deleted';
  if ((rule === 'always' && hasAccount) || (rule === 'uploads' && mayUpload)) return;
  throw member?.deactivated_at && hasAccount ? problems.deactivated() : problems.notSignedIn(ended.reason, mayUpload);
}

const isTime = (field) => field.endsWith('_at');

/** The times in a body, down to those of an answer's faults: its fields named like `submitted_at`. */
const timesIn = (value, depth = 5) =>
  Object.entries(depth > 0 && typeof value === 'object' ? (value ?? {}) : {}).flatMap(([field, inner]) =>
    isTime(field) && typeof inner === 'string' ? [withFullOffset(inner)] : timesIn(inner, depth - 1),
  );

/**
 * A deactivated member's uploads are dated against their deactivation as they are stored. For a token that ended at any
 * other time, it is done here. The refusal is a 401, at which a phone keeps the work until its member signs in again.
 * A route that `takesShiftFaults` does its own dating for a member who was deactivated and brought back, too.
 */
function refuseLaterWork({ caller: { ended, member }, body, routeOptions }, now) {
  if (!ended || ended.at === member.deactivated_at || !body) return;
  if (ended.reason === 'deactivated' && routeOptions.config.takesShiftFaults) return;
  // Work whose time is left out, or can't be true, would be stored as done now.
  const isUndated = Object.keys(routeOptions.schema.body?.properties ?? {}).some(
    (field) => isTime(field) && !body[field],
  );
  const isLater = timesIn(body).some((time) => believableTime(time, toIso(now)).at > ended.at);
  if (isUndated || isLater) throw problems.notSignedIn(ended.reason);
}

/** An `onRoute` hook. Every route must say who may call it, and that is checked before its body is read. */
export const guardRoutes = (deps) => (route) => {
  const { access, deactivated, readOnly } = route.config ?? {};
  if (access === 'public') return;
  if (!ADMITS[access]) throw new Error(`${route.method} ${route.url} does not say who may call it.`);

  const storesLateWork = deactivated === 'uploads' && !readOnly;

  async function admit(db, request) {
    const caller = await findCaller({ db, clock: deps.clock }, request.headers.authorization);
    if (caller.ended) refuseEndedToken(caller, deactivated, deps.clock.now());
    if (!ADMITS[access](caller.member)) throw problems.noAccess();
    return caller;
  }

  async function guard(request) {
    request.caller = {
      ...(await admit(deps.db, request)),
      /** A slow body or a lock may hold a request while its caller loses access. A write asks again, in its transaction. */
      async confirm(tx) {
        const { ended, member } = await admit(tx, request);
        request.caller.ended = ended;
        if (request.caller.member) Object.assign(request.caller.member, member);
        if (storesLateWork) refuseLaterWork(request, deps.clock.now());
      },
    };

    request.caller.wasStillSending = !request.raw.complete;

    const { params } = request;
    if (params.id === undefined) return;
    if (!isUuid(params.id)) throw problems.notFound('Record');
    params.id = params.id.toLowerCase();
  }

  /** The busiest uploads don't ask again in their transaction, so one whose body came after its headers asks here. */
  async function guardUpload(request) {
    if (request.caller.wasStillSending) await request.caller.confirm(deps.db);
    else refuseLaterWork(request, deps.clock.now());
  }

  route.onRequest = [guard, ...[route.onRequest ?? []].flat()];
  if (storesLateWork) route.preHandler = [guardUpload, ...[route.preHandler ?? []].flat()];
};
