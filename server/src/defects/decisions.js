import {
  DAY,
  LONGEST_DEFERRAL_DAYS,
  SEVERITY_LABELS,
  changesSince,
  decisionRefusal,
  needsResponse,
  toIso,
} from '#domain';

import { problems } from '../core/problems.js';
import { dayBounds } from '../core/zones.js';
import { asCaller } from '../db/locks.js';
import { inOwnCompany } from '../http/access.js';
import { createOnce } from '../http/idempotency.js';
import { applyDecision } from './applyDecision.js';
import { appendFact, findFact, latestFacts } from './facts.js';
import { findDefect, findRoot } from './queries.js';
import { presentStep } from './timeline.js';

// What an admin may decide about a fault, and what they are told when they may not.

const REFUSALS = {
  already_resolved: (root) => problems.alreadyResolved(root.resolved_by_name),
  critical_not_deferrable: problems.criticalNotDeferrable,
};

async function refuseIfBarred(tx, root, step) {
  const refusal = decisionRefusal(root, step);
  if (!refusal) return;
  if (refusal !== 'fault_changed') throw REFUSALS[refusal](root);
  const changes = changesSince((await latestFacts(tx, root)).map(presentStep), step.base_revision);
  throw problems.faultChanged(`${SEVERITY_LABELS[root.severity]}: ${root.worst_description}`, changes);
}

/** Runs `decide(tx, root, made)` on a report's fault, and raises the events that it gives. */
const onFault = ({ db, clock, alerts }, caller, id, decide) =>
  asCaller(db, caller, async (tx) => {
    const root = await findRoot(tx, inOwnCompany(caller, await findDefect(tx, id), 'Fault'));
    const now = toIso(clock.now());
    const events = await decide(tx, root, { at: now, received_at: now, member_id: caller.member.id });
    await alerts.raise(tx, root.company_id, events);
  });

async function findKeptFault(tx, root, id) {
  const refuse = (message) => problems.invalid({ duplicate_of: message });
  const named = id && (await findDefect(tx, id));
  if (named?.vehicle_id !== root.vehicle_id) throw refuse('Choose the fault on this vehicle that this one repeats.');
  const kept = await findRoot(tx, named);
  if (kept.id === root.id) throw refuse("A fault can't be a duplicate of itself.");
  if (kept.resolved_at) throw refuse('The fault that it repeats has been resolved. Choose another outcome.');
  return kept;
}

function resolution(body, kept) {
  const { client_id: id, resolution_note: note, outcome, repaired_by, job_ref } = body;
  return { id, kind: 'resolve', note, outcome, repaired_by, job_ref, related_id: kept?.id };
}

/** Acknowledges or resolves a fault. Asking again for what has been done changes nothing. */
export const changeStatus = (deps, caller, id, body) =>
  onFault(deps, caller, id, async (tx, root, made) => {
    const { status, base_revision } = body;
    if (root.status === 'resolved' && root.resolved_by === caller.member.id) {
      if (status !== 'resolved') throw problems.backwardStep(root.status);
      // A client that names its requests is told when other words came too late to be kept.
      if (!body.client_id || body.resolution_note === root.resolution_note) return [];
    }
    if (status === 'open' && root.status === 'open') return [];
    if (status === 'open' && root.status === 'acknowledged') throw problems.backwardStep(root.status);
    await refuseIfBarred(tx, root, { kind: status === 'resolved' ? 'resolve' : 'acknowledge', base_revision });

    const decide = (fact, kept) =>
      applyDecision(deps, tx, { root, fact: { ...made, ...fact }, kept, by: caller.member });
    if (status === 'acknowledged') return needsResponse(root) ? decide({ kind: 'acknowledge' }) : [];
    const kept = body.outcome === 'duplicate' ? await findKeptFault(tx, root, body.duplicate_of) : undefined;
    return decide(resolution(body, kept), kept);
  });

const DETAILS = {
  note: () => ({}),

  regrade({ severity }, { root }) {
    if (severity !== root.severity) return { severity };
    throw problems.invalid({
      severity: `This fault is already ${SEVERITY_LABELS[severity]}. Choose another severity.`,
    });
  },

  defer({ until }, { zone, now }) {
    const wait = Date.parse(dayBounds(zone, until).start) - Date.parse(now);
    if (wait > 0 && wait <= (LONGEST_DEFERRAL_DAYS + 0.5) * DAY) return { until };
    throw problems.invalid({ until: `Date must be after today, and within ${LONGEST_DEFERRAL_DAYS} days.` });
  },
};

/** Adds a note to a fault, changes its severity or defers it, once however often it is asked. */
export function addEvent(deps, caller, id, body) {
  const { client_id, kind, note } = body;
  const decide = async (tx, root, made) => {
    await refuseIfBarred(tx, root, body);
    const details = DETAILS[kind](body, { root, zone: caller.company.timezone, now: made.at });
    const fact = { ...made, id: client_id, kind, note, ...details };
    if (kind !== 'note') return applyDecision(deps, tx, { root, fact, by: caller.member });
    await appendFact(tx, root, fact);
    return [];
  };
  return createOnce({
    create: () => onFault(deps, caller, id, decide),
    find: async () => {
      const [fact, report] = client_id ? [await findFact(deps.db, client_id), await findDefect(deps.db, id)] : [];
      return fact && { ...fact, isOnThisFault: fact.defect_id === (report?.repeat_of ?? id) };
    },
    isOwn: (fact) => fact.isOnThisFault && fact.kind === kind && fact.member_id === caller.member.id,
    present: () => undefined,
  });
}
