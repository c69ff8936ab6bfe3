import { faultsOf } from '#domain';

const BULK = /\/(photos|points)$/;
/** Signing in, reading alerts, deciding on a fault, deactivating and deleting store next to nothing, and always go on. */
const RECORDS = /^\/(prestarts|defects|shifts|vehicles|templates|invites$|imports)/;

const holdsCritical = (body) =>
  [body, ...(Array.isArray(body?.answers) ? body.answers.flatMap(faultsOf) : [])].some(
    (fault) => fault?.severity === 'critical',
  );

const withHook = (hooks, hook) => [...[hooks ?? []].flat(), hook];

/** An `onRoute` hook, for after the guard's. Photos and points are turned away before their bodies are read. */
export const admitWrites =
  ({ storage }) =>
  (route) => {
    if (!['POST', 'PUT'].includes(route.method)) return;
    const admit = (kindOf) => async (request) =>
      storage.refuseIfNoRoom(request.caller.company.id, kindOf(request.body));
    const admitBulk = admit(() => 'bulk');
    const admitRecord = admit((body) => (holdsCritical(body) ? 'critical' : 'record'));
    if (BULK.test(route.url)) route.onRequest = withHook(route.onRequest, admitBulk);
    else if (RECORDS.test(route.url)) route.preHandler = withHook(route.preHandler, admitRecord);
  };
