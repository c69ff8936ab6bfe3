import { setTimeout as sleep } from 'node:timers/promises';

import { isDelayed, raisedSeverity, toIso } from '#domain';

import { problems } from '../core/problems.js';
import { fairQueue } from '../core/turns.js';
import { inCompany, inVehicle } from '../db/locks.js';
import { together } from '../db/together.js';
import { createOnce } from '../http/idempotency.js';
import { findPrestart } from '../records/prestarts.js';
import { readStartChecks } from '../shifts/startChecks.js';
import { isLargeCheck, readCheck } from './body.js';
import { withOutcome } from './queries.js';
import { readContext, storeSubmit } from './store.js';

const LARGE_CHECK_PAUSE = 25;

/** A Critical fault, and a shift that has already begun or that tows something, can change other drivers' shifts. */
const mayAffectOthers = ({ body: { shift }, faults }) =>
  faults.some((fault) => raisedSeverity(fault.item, fault.severity) === 'critical') ||
  Boolean(shift?.started_offline || shift?.end || shift?.trailers?.length);

/**
 * The usual submit changes only its own driver's and vehicle's records, so it locks only those, and a whole depot can
 * submit at once. If its shift would meet another, or a Critical fault, it writes nothing and gives null.
 */
function submitBesideOthers({ db, alerts }, submission) {
  const { ids, check, body } = submission;
  const at = check.submitted_at;
  return inVehicle(db, ids, {
    read: (tx) => together([readContext(tx, submission), readStartChecks(tx, { submitted_at: at, ...ids }, at)]),
    write: (tx, [context, checks]) =>
      body.shift && checks.meetsOthers ? null : storeSubmit(tx, alerts, submission, context, checks),
  });
}

const submitAlone = ({ db, alerts }, submission) =>
  inCompany(db, submission.ids.company_id, async (tx) =>
    storeSubmit(tx, alerts, submission, await readContext(tx, submission)),
  );

async function submit(deps, caller, body) {
  const now = toIso(deps.clock.now());
  const template = await deps.findVersion(caller.company.id, body.template_id.toLowerCase(), body.template_version);
  if (!template) throw problems.notFound('That version of the checklist');
  const check = readCheck(body, template, now);
  const faults = check.answers.flatMap((answer) => answer.faults).sort((a, b) => a.item.position - b.item.position);
  const ids = {
    id: body.client_id.toLowerCase(),
    company_id: caller.company.id,
    driver_id: caller.member.id,
    vehicle_id: body.vehicle_id.toLowerCase(),
  };
  const submission = { ids, body, template, check, faults, now };
  const besideOthers = mayAffectOthers(submission) ? null : await submitBesideOthers(deps, submission);
  const outcome = besideOthers ?? (await submitAlone(deps, submission));
  // A name may have changed while it waited on the phone, and a record keeps those that it was made under.
  return isDelayed(check.submitted_at, now) ? withOutcome(deps.db, await findPrestart(deps.db, ids.id)) : outcome;
}

const largeChecks = fairQueue();

/** One at a time, and each after a pause in which everyone else's requests are served. */
const submitInTurn = (deps, caller, body) =>
  largeChecks(caller.company.id, () => sleep(LARGE_CHECK_PAUSE).then(() => submit(deps, caller, body)));

/** @param {object} deps with `findVersion` from publishedVersions */
export const submitPrestart = (deps, caller, body) =>
  createOnce({
    create: () => (isLargeCheck(body) ? submitInTurn : submit)(deps, caller, body),
    find: () => findPrestart(deps.db, body.client_id.toLowerCase()),
    isOwn: (stored) => stored.driver_id === caller.member.id,
    present: (stored) => withOutcome(deps.db, stored),
  });
