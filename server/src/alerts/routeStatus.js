import { capNotice, isSpent } from '../gateways/caps.js';
import { failuresOf } from '../gateways/failures.js';
import { ROUTE_COLUMNS } from './routes.js';

const KNOWN_AS = Object.keys(ROUTE_COLUMNS);

/** What a route's failure is kept under: the device, or for a text the member. */
export const scopeOf = (target) => target.token_id ?? target.member_id;

async function inspect(db, route, admins) {
  const targets = await route.targets(db, [...admins.keys()]);
  const [failure] = await failuresOf(db, route.name, targets.map(scopeOf));
  const affected = failure && targets.find((target) => scopeOf(target) === failure.scope);
  return {
    shownAs: route.shownAs,
    wakesSomeone: targets.some((target) => !target.isInert && admins.get(target.member_id).notify_fault),
    failure: failure && {
      problem: failure.problem,
      since: failure.since,
      member_name: affected ? admins.get(affected.member_id).display_name : null,
    },
  };
}

/** Which routes are on and which are failing, and whether a fault would reach anybody in a company. */
export async function describeRoutes({ db, clock }, routes, companyId) {
  const admins = await db
    .selectFrom('members')
    .select(['id', 'display_name', 'notify_fault'])
    .where('company_id', '=', companyId)
    .where('role', 'in', ['owner', 'admin'])
    .where('active', '=', true)
    .execute();
  const byId = new Map(admins.map((admin) => [admin.id, admin]));
  const states = await Promise.all(routes.map((route) => inspect(db, route, byId)));
  const status = {
    stream: true,
    text_capped: await isSpent(db, capNotice(companyId), clock.now()),
    fault_recipients: admins.filter((admin) => admin.notify_fault).length,
    reaches_closed_phone: states.some((state) => state.wakesSomeone),
  };
  for (const name of KNOWN_AS) {
    const own = states.filter((state) => state.shownAs === name);
    const failure = own.find((state) => state.failure)?.failure ?? null;
    Object.assign(status, {
      [name]: own.length > 0,
      [`${name}_failing`]: Boolean(failure),
      [`${name}_failure`]: failure,
    });
  }
  return status;
}

function testResult(tried) {
  if (tried.length === 0) return { result: 'off', problem: null };
  const outcomes = tried.flatMap(({ attempts }) => attempts.map((attempt) => attempt.outcome)).filter(Boolean);
  const failed = outcomes.find((outcome) => outcome.problem);
  if (failed) return { result: failed.isCapped ? 'capped' : 'failed', problem: failed.problem };
  return { result: outcomes.length > 0 ? 'sent' : 'no_device', problem: null };
}

/** @param {{route: object, attempts: object[]}[]} tried how a test alert went by each route that is on */
export const testResults = (tried) =>
  Object.fromEntries(KNOWN_AS.map((name) => [name, testResult(tried.filter(({ route }) => route.shownAs === name))]));
