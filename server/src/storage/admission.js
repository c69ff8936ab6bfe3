const BULK = /\/(photos|points)$/;
/**
 * Signing in, reading alerts, acknowledging, resolving, deactivating and deleting store next to nothing, and always go
 * on. A pre-start asks for room itself, since its checklist may raise a fault to Critical.
 */
const RECORDS = /^\/(defects|shifts|vehicles|templates|invites$|imports)/;

const withHook = (hooks, hook) => [...[hooks ?? []].flat(), hook];

/** An `onRoute` hook, for after the guard's. Photos and points are turned away before their bodies are read. */
export const admitWrites =
  ({ storage }) =>
  (route) => {
    if (!['POST', 'PUT'].includes(route.method)) return;
    const admit = (kindOf) => async (request) =>
      storage.refuseIfNoRoom(request.caller.company.id, kindOf(request.body));
    const admitBulk = admit(() => 'bulk');
    const admitRecord = admit((body) => (body?.severity === 'critical' ? 'critical' : 'record'));
    if (BULK.test(route.url)) route.onRequest = withHook(route.onRequest, admitBulk);
    else if (RECORDS.test(route.url)) route.preHandler = withHook(route.preHandler, admitRecord);
  };
