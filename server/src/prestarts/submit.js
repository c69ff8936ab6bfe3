import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND, isDelayed, toIso } from '#domain';

import { problems } from '../core/problems.js';
import { fairQueue, letRequestsIn, limitEach } from '../core/queues.js';
import { inCompany } from '../db/locks.js';
import { createOnce } from '../http/idempotency.js';
import { findPrestart } from '../records/prestarts.js';
import { faultCount, holdsCritical, isLargeCheck, readCheck } from './body.js';
import { withOutcome } from './queries.js';
import { readContexts, storeSubmits } from './store.js';

const submitAlone = ({ db, alerts }, submission) =>
  inCompany(db, submission.ids.company_id, async (tx) => {
    const contexts = await readContexts(tx, [submission]);
    if (!contexts[0].subjects) throw problems.notFound('Vehicle');
    return (await storeSubmits(tx, alerts, contexts))[0];
  });

async function submit(deps, caller, body) {
  const now = toIso(deps.clock.now());
  const template = await deps.findVersion(caller.company.id, body.template_id.toLowerCase(), body.template_version);
  if (!template) throw problems.notFound('That version of the checklist');
  const check = readCheck(body, template, now);
  const faults = check.answers.flatMap((answer) => answer.faults).sort((a, b) => a.item.position - b.item.position);
  deps.storage.refuseIfNoRoom(caller.company.id, holdsCritical(faults) ? 'critical' : 'record');
  const ids = {
    id: body.client_id.toLowerCase(),
    company_id: caller.company.id,
    driver_id: caller.member.id,
    vehicle_id: body.vehicle_id.toLowerCase(),
  };
  const submission = { ids, body, template, check, faults, now };
  if (isLargeCheck(body)) await letRequestsIn();
  const outcome = (await deps.submitInBatch(submission)) ?? (await submitAlone(deps, submission));
  // A name may have changed while it waited on the phone, and a record keeps those that it was made under.
  return isDelayed(check.submitted_at, now) ? withOutcome(deps.db, await findPrestart(deps.db, ids.id)) : outcome;
}

const largeChecks = fairQueue({ slowMs: SECOND });

const ofCompany = limitEach(1);
/** A long fault and its alerts take about 25 KB of writing, and everyone's commits wait for the same disk. */
const FAULTS_A_SECOND = 500;

const submitInTurn = (deps, caller, body) =>
  new Promise((resolve) => {
    ofCompany(caller.company.id, () => {
      resolve(largeChecks(caller.company.id, () => submit(deps, caller, body)));
      return sleep((faultCount(body) / FAULTS_A_SECOND) * SECOND);
    });
  });

/** @param {object} deps with `findVersion` from publishedVersions, and `submitInBatch` from batchSubmits */
export const submitPrestart = (deps, caller, body) =>
  createOnce({
    create: () => (isLargeCheck(body) ? submitInTurn : submit)(deps, caller, body),
    find: () => findPrestart(deps.db, body.client_id.toLowerCase()),
    isOwn: (stored) => stored.driver_id === caller.member.id,
    present: (stored) => withOutcome(deps.db, stored),
  });
