import { severityRank, worstSeverity } from './faults.js';
import { LIMITS } from './limits.js';

/**
 * One thing that happened to a fault. A fault's facts are kept in the order that they reached the server.
 * @typedef {object} FaultFact
 * @property {string} kind from drivers: `report` (always the first), `still_there`, `worse` and `pass`. From admins:
 *   `acknowledge`, `note`, `regrade`, `defer`, `resolve`, and `merge` for a duplicate that was resolved into this
 *   fault. From the clock: `deferral_end`.
 * @property {string} at when it happened
 * @property {string} [member_id]
 * @property {string} [severity]
 * @property {string} [note] a report's or a merged fault's description, or an admin's note or reason
 * @property {string} [until] the company date that a deferral runs to
 * @property {string} [outcome]
 * @property {string} [repaired_by]
 * @property {string} [job_ref]
 * @property {string} [related_id] the shift of a report, the pre-start of a Pass, or the other fault of a duplicate
 *   or a merge
 */

export const FIRST_REVISION = 1;

const isHigher = (severity, than) => severityRank(severity) > severityRank(than);

export const isReport = ({ kind }) => ['report', 'still_there', 'worse'].includes(kind);

const NOT_DEFERRED = { deferred_until: null, deferral_note: null };

const reported = ({ severity, note }) => ({
  status: 'open',
  severity,
  description: note,
  revision: FIRST_REVISION,
  repeat_count: 0,
  worsened: false,
  overdue: false,
  ...NOT_DEFERRED,
  acknowledged_at: null,
  acknowledged_by: null,
  resolved_at: null,
  resolved_by: null,
  resolution_note: null,
  outcome: null,
  repaired_by: null,
  job_ref: null,
  duplicate_of: null,
});

const repeated = (fault) => ({ repeat_count: (fault.repeat_count ?? 0) + 1 });

/** Every decision shows that an admin has seen the fault as it now is. */
const responded = (fault, { at, member_id }) => ({
  ...(fault.status === 'open' && { status: 'acknowledged', acknowledged_at: at, acknowledged_by: member_id }),
  worsened: false,
  overdue: false,
});

/** A deferral was made for the fault as it was, so it ends when the severity rises. */
const regraded = (fault, severity) =>
  severity !== fault.severity && {
    severity,
    revision: fault.revision + 1,
    ...(isHigher(severity, fault.severity) && NOT_DEFERRED),
  };

const CHANGES = {
  still_there: repeated,
  worse: (fault, { severity, note }) => ({
    ...repeated(fault),
    severity: worstSeverity([fault.severity, severity]),
    description: note,
    revision: (fault.revision ?? FIRST_REVISION) + 1,
    worsened: fault.status === 'acknowledged',
    ...NOT_DEFERRED,
  }),
  pass: () => null,
  note: () => null,
  acknowledge: responded,
  regrade: (fault, fact) => ({ ...responded(fault, fact), ...regraded(fault, fact.severity) }),
  merge: (fault, { severity, note }) =>
    isHigher(severity, fault.severity) && { ...regraded(fault, severity), description: note },
  defer: (fault, fact) => ({ ...responded(fault, fact), deferred_until: fact.until, deferral_note: fact.note }),
  deferral_end: () => ({ ...NOT_DEFERRED, overdue: true }),
  resolve: (fault, fact) => ({
    ...responded(fault, fact),
    ...NOT_DEFERRED,
    status: 'resolved',
    resolved_at: fact.at,
    resolved_by: fact.member_id,
    resolution_note: fact.note,
    outcome: fact.outcome,
    repaired_by: fact.repaired_by,
    job_ref: fact.job_ref,
    duplicate_of: fact.related_id,
  }),
};

const withFact = (fault, fact) =>
  fact.kind === 'report' ? reported(fact) : { ...fault, ...CHANGES[fact.kind](fault, fact) };

/**
 * A fault as its facts leave it. Each was let in by `placeReport` or `decisionRefusal`.
 * @param {FaultFact[]} facts
 * @param {{before?: object}} [options] the fault as its earlier facts left it, if these are not all
 */
export const faultState = (facts, { before = null } = {}) => facts.reduce(withFact, before);

/**
 * When a fault made its vehicle unfit: from when it was seen to be Critical, until it was regraded or resolved.
 * @param {FaultFact[]} facts
 * @param {{before?: object}} [options] as for faultState, with its `critical_spans` so far
 * @returns {{from: string, until: string|null, description: string, shift_id: string|null}[]} with the shift that it
 *   was reported on
 */
export function criticalSpans(facts, { before = null } = {}) {
  const spans = (before?.critical_spans ?? []).map((span) => ({ ...span }));
  let fault = before;
  for (const fact of facts) {
    fault = withFact(fault, fact);
    const start = { from: fact.at, shift_id: (isReport(fact) && fact.related_id) || null };
    const current = spans.find((span) => span.until === null);
    if (fault.severity !== 'critical' || fault.status === 'resolved') {
      if (current) current.until = fact.at;
    } else if (!current) spans.push({ ...start, until: null, description: fault.description });
    else if (fact.severity === 'critical' && fact.at < current.from) Object.assign(current, start);
  }
  return spans;
}

/**
 * What a report is to the fault that it names: `still_there` or `worse` if it joins it, or `report` if it is a new
 * fault. Only Still there, seen before the repair, joins a resolved fault, and nothing joins an unresolved one that is full.
 * @param {{severity: string, resolved_at?: string|null, repeat_count?: number}|undefined} fault
 * @param {{severity: string, worse?: boolean, created_at: string}} report
 */
export function placeReport(fault, report) {
  if (!fault) return 'report';
  const kind = report.worse || isHigher(report.severity, fault.severity) ? 'worse' : 'still_there';
  if (!fault.resolved_at) return fault.repeat_count >= LIMITS.repeatsPerFault ? 'report' : kind;
  return kind === 'still_there' && Date.parse(report.created_at) <= Date.parse(fault.resolved_at) ? kind : 'report';
}

/** The status of a report that has just joined this fault: open until an admin has seen the fault as it now is. */
export const joiningStatus = (fault) => (fault.worsened ? 'open' : fault.status);

/**
 * Why an admin's step can't be taken, as the API's code, or null if it can. A note decides nothing, so it always can.
 * @param {{kind: string, base_revision?: number}} step `base_revision` is the revision on the admin's screen
 */
export function decisionRefusal(fault, { kind, base_revision }) {
  if (kind === 'note') return null;
  if (fault.status === 'resolved') return 'already_resolved';
  if ((base_revision ?? FIRST_REVISION) !== fault.revision) return 'fault_changed';
  return kind === 'defer' && fault.severity === 'critical' ? 'critical_not_deferrable' : null;
}

/** The steps of a fault's timeline that moved its revision past the one that an admin saw. */
export const changesSince = (steps, seen = FIRST_REVISION) =>
  steps.filter((step) => step.revision > seen && step === steps.find(({ revision }) => revision === step.revision));

/**
 * A vehicle's unresolved faults as they will be once some reports have reached the server.
 * @param {{faults: object[], repairs?: object[]}} vehicle as the API lists it
 * @param {object[]} reports oldest first, each a fault's body with its `id`, `item_key` and `item_label`
 */
export function faultsWithReports({ faults, repairs = [] }, reports) {
  const known = new Map([...repairs, ...faults].map((fault) => [fault.id, fault]));
  for (const report of reports) {
    const { id, item_key, item_label, severity, description, created_at } = report;
    if (known.has(id)) continue;
    const named = known.get(report.repeat_of);
    const fact = { kind: placeReport(named, report), at: created_at, severity, note: description };
    if (fact.kind === 'report') known.set(id, { id, item_key, item_label, created_at, ...reported(fact) });
    else known.set(named.id, withFact(named, fact));
  }
  return [...known.values()].filter((fault) => !fault.resolved_at);
}
