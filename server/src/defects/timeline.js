import { FIRST_REVISION, isReport } from '#domain';

import { photoPaths } from '../records/attachments.js';

/** For each kind of fact: its step's name in the API, and which of its fields is the step's `detail`. */
const STEPS = {
  report: ['reported'],
  still_there: ['repeated', 'severity'],
  worse: ['repeated', 'severity'],
  pass: ['passed'],
  acknowledge: ['acknowledged'],
  note: ['noted'],
  regrade: ['regraded', 'severity'],
  merge: ['merged', 'severity'],
  defer: ['deferred', 'until'],
  deferral_end: ['deferral_ended', 'until'],
  resolve: ['resolved'],
};

const SHOWN_TO_DRIVERS = ['acknowledge', 'regrade', 'defer', 'deferral_end', 'resolve'];

const stepPath = (fact) => `/defects/${fact.defect_id}/events/${fact.id}`;

export function presentStep(fact) {
  const [step, detail] = STEPS[fact.kind];
  return {
    step,
    at: fact.at,
    who: fact.member_name ?? null,
    detail: fact[detail] ?? null,
    id: fact.id,
    received_at: fact.received_at,
    revision: fact.revision ?? FIRST_REVISION,
    note: fact.note,
    worse: fact.kind === 'worse',
    outcome: fact.outcome ?? null,
    related_id: fact.related_id ?? null,
    photo_paths: photoPaths(stepPath(fact), fact.photo_ids),
  };
}

/**
 * All that happened to a fault, in the order that the server learnt of it, so that no decision seems to cover a report
 * that had not arrived. A delivery comes after the reports of its instant, and before the decisions.
 */
export function adminTimeline(facts, deliveries) {
  const steps = facts.map(presentStep);
  const firstOther = facts.findIndex((fact) => !isReport(fact));
  steps.splice(firstOther < 0 ? steps.length : firstOther, 0, ...deliveries);
  const [first, ...later] = steps;
  const arrival = (step) => step.received_at ?? step.at;
  return [first, ...later.sort((a, b) => arrival(a).localeCompare(arrival(b)))];
}

/**
 * A driver's own report, and the decisions that answer it: those made since, and for a report that was no news, those
 * already made. Colleagues' reports, the office's notes and its photos are left out.
 */
export function driverTimeline(facts, report) {
  const own = facts.find(({ id }) => id === report.id);
  const lastNews = facts.findLastIndex(({ kind, seq = 0 }) => kind === 'worse' && seq <= own.seq);
  const decisions = facts.slice(lastNews + 1).filter(({ kind }) => SHOWN_TO_DRIVERS.includes(kind));
  return [own, ...decisions].map((fact) => ({ ...presentStep(fact), photo_paths: [] }));
}
