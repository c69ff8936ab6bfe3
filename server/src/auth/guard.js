import { SPANS, isAdminRole } from '#domain';

import { problems } from '../core/problems.js';
import { isUuid } from '../http/jsonSchemas.js';
import { findCaller } from './tokens.js';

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
