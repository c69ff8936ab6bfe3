import { SPANS, isAdminRole } from '#domain';

import { findCaller } from '../auth/tokens.js';
import { isUuid } from './jsonSchemas.js';
import { problems } from './problems.js';

const ADMITS = {
  account: () => true,
  member: (member) => member !== null,
  admin: (member) => isAdminRole(member?.role),
  owner: (member) => member?.role === 'owner',
};

/** What a route's `config.deactivated` lets a deactivated member's token do: upload late work, or sign out. */
function admitsDeactivated(rule, member, now) {
  if (rule === 'uploads') return now - Date.parse(member.deactivated_at) <= SPANS.deactivationGrace;
  return rule === 'always';
}

/** An `onRoute` hook. Every route must say who may call it, and that is checked before its body is read. */
export const guardRoutes = (deps) => (route) => {
  const { access, deactivated } = route.config ?? {};
  if (access === 'public') return;
  if (!ADMITS[access]) throw new Error(`${route.method} ${route.url} does not say who may call it.`);

  async function guard(request) {
    const caller = await findCaller(deps, request.headers.authorization);
    if (!caller) throw problems.notSignedIn();
    const { member } = caller;
    if (member?.active === false && !admitsDeactivated(deactivated, member, deps.clock.now())) {
      throw problems.deactivated();
    }
    if (!ADMITS[access](member)) throw problems.noAccess();
    request.caller = caller;

    const { params } = request;
    if (params.id === undefined) return;
    if (!isUuid(params.id)) throw problems.notFound('Record');
    params.id = params.id.toLowerCase();
  }
  route.onRequest = [guard, ...[route.onRequest ?? []].flat()];
};

export const isAdmin = (caller) => isAdminRole(caller.member.role);

/** The record, if it is in the caller's company. Another company's is no different from none. */
export function inOwnCompany(caller, record, thing) {
  if (record?.company_id !== caller.company.id) throw problems.notFound(thing);
  return record;
}

/** The record, if the caller made it. */
export function ownRecord(caller, record, thing) {
  if (inOwnCompany(caller, record, thing).driver_id !== caller.member.id) throw problems.noAccess();
  return record;
}

/** The record, if the caller made it or is an admin. */
export const readableRecord = (caller, record, thing) =>
  (isAdmin(caller) ? inOwnCompany : ownRecord)(caller, record, thing);
