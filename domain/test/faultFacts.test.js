import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  criticalSpans,
  decisionRefusal,
  DEFECT_STATUSES,
  faultState,
  faultsWithReports,
  MINUTE,
  needsResponse,
  placeReport,
  SEVERITIES,
  severityRank,
  toIso,
  worstFirst,
} from '../src/index.js';
import { holds } from './support.js';

const at = (minutes) => toIso(Date.UTC(2027, 0, 1) + minutes * MINUTE);
const severities = fc.constantFrom(...SEVERITIES);
const first = (severity) => ({ kind: 'report', at: at(0), severity, note: 'First' });
const DECISIONS = ['acknowledge', 'regrade', 'defer', 'resolve'];

/** `lag` is how many steps ago a driver saw what they report, or an admin loaded their screen. */
const attempts = fc.array(
  fc.record({
    kind: fc.constantFrom('repeat', 'repeat', 'repeat', 'note', 'pass', ...DECISIONS),
    severity: severities,
    worse: fc.boolean(),
    lag: fc.nat(3),
  }),
  { maxLength: 12 },
);

/** Offers each attempt to a fault as the server would. Gives each with the fault before it, after it, and as seen. */
function play(severity, tries) {
  const facts = [first(severity)];
  const screens = [[...facts]];
  const steps = tries.map((attempt, index) => {
    const seenAt = Math.max(0, index - attempt.lag);
    const [before, seen] = [faultState(facts), screens[seenAt]];
    const fact = { ...attempt, at: at(index + 1), note: `Step ${index}`, until: '2027-02-01', outcome: 'repaired' };
    let taken = true;
    if (attempt.kind === 'repeat') {
      fact.at = at(seenAt + 0.5);
      fact.kind = placeReport(before, { ...attempt, created_at: fact.at });
      taken = fact.kind !== 'report';
    } else if (attempt.kind !== 'pass') {
      taken = !decisionRefusal(before, { kind: attempt.kind, base_revision: faultState(seen).revision });
    }
    const unseen = facts.slice(seen.length);
    if (taken) facts.push(fact);
    screens.push([...facts]);
    return { attempt, fact, taken, before, after: faultState(facts), seen: faultState(seen), unseen };
  });
  return { facts, steps };
}

const always = (check) => holds(severities, attempts, (severity, tries) => play(severity, tries).steps.forEach(check));

test('a decision is taken only from someone who saw every Worse report, and the severity as it is', () => {
  always(({ attempt, taken, before, seen, unseen }) => {
    if (!taken || !DECISIONS.includes(attempt.kind)) return;
    assert.ok(unseen.every((fact) => fact.kind !== 'worse'));
    assert.deepEqual([seen.severity, seen.description], [before.severity, before.description]);
  });
});

test('Worse is always news: it takes over an unresolved fault, or is a new one', () => {
  always(({ attempt, fact, before, after }) => {
    const isWorse = attempt.worse || severityRank(attempt.severity) > severityRank(before.severity);
    if (attempt.kind !== 'repeat' || !isWorse) return;
    if (before.status === 'resolved') return assert.equal(fact.kind, 'report');
    assert.deepEqual(
      [needsResponse(after), after.description, after.revision, after.deferred_until],
      [true, fact.note, before.revision + 1, null],
    );
    assert.equal(severityRank(after.severity), Math.max(severityRank(before.severity), severityRank(fact.severity)));
  });
});

test('a status only moves forward, only a regrade lowers a severity, and no Critical is deferred', () => {
  always(({ fact, before, after }) => {
    assert.ok(DEFECT_STATUSES.indexOf(after.status) >= DEFECT_STATUSES.indexOf(before.status));
    assert.ok(fact.kind === 'regrade' || severityRank(after.severity) >= severityRank(before.severity));
    if (after.deferred_until) assert.deepEqual([after.status, after.severity === 'critical'], ['acknowledged', false]);
  });
});

test('Still there, a Pass and a note decide nothing', () => {
  always(({ fact, before, after }) => {
    if (!['still_there', 'pass', 'note'].includes(fact.kind)) return;
    assert.deepEqual(after, { ...before, repeat_count: before.repeat_count + Number(fact.kind === 'still_there') });
  });
});

test('a fault has an unended span exactly while it is Critical and unresolved', () => {
  holds(severities, attempts, (severity, tries) => {
    const { facts } = play(severity, tries);
    const fault = faultState(facts);
    const unended = criticalSpans(facts).filter((span) => span.until === null);
    assert.equal(unended.length, Number(fault.severity === 'critical' && fault.status !== 'resolved'));
  });
});

test('a fault is the same whether its facts are taken all at once, or laid over what the earlier ones left', () => {
  holds(severities, attempts, fc.nat(), (severity, tries, at) => {
    const { facts } = play(severity, tries);
    const cut = 1 + (at % facts.length);
    const stateOf = (some, options) => ({ ...faultState(some, options), critical_spans: criticalSpans(some, options) });
    assert.deepEqual(stateOf(facts.slice(cut), { before: stateOf(facts.slice(0, cut)) }), stateOf(facts));
  });
});

test('a span runs from the earliest sighting to the regrade or the repair', () => {
  const facts = [
    first('minor'),
    { kind: 'worse', at: at(20), severity: 'critical', note: 'Gone' },
    { kind: 'worse', at: at(10), severity: 'critical', note: 'Going', related_id: 'shift' },
    { kind: 'regrade', at: at(30), severity: 'major' },
    { kind: 'merge', at: at(40), severity: 'critical', note: 'Copy', related_id: 'fault' },
    { kind: 'resolve', at: at(50) },
  ];
  assert.deepEqual(criticalSpans(facts), [
    { from: at(10), until: at(30), description: 'Gone', shift_id: 'shift' },
    { from: at(40), until: at(50), description: 'Copy', shift_id: null },
  ]);
});

test('Still there joins a resolved fault only if it was seen before the repair', () => {
  const fault = { severity: 'major', resolved_at: at(10) };
  const placed = [9, 11].map((minutes) => placeReport(fault, { severity: 'major', created_at: at(minutes) }));
  assert.deepEqual(placed, ['still_there', 'report']);
});

test('the end of a deferral asks for a response again', () => {
  const facts = [first('minor'), { kind: 'defer', at: at(1), until: '2027-02-01' }];
  const ended = [...facts, { kind: 'deferral_end', at: at(2) }];
  const answered = [...ended, { kind: 'acknowledge', at: at(3) }];
  assert.deepEqual([facts, ended, answered].map(faultState).map(needsResponse), [false, true, false]);
});

test("a phone's unsent reports leave a fault as the server's facts will", () => {
  holds(severities, attempts, (severity, tries) => {
    const { facts, steps } = play(
      severity,
      tries.filter(({ kind }) => kind === 'repeat'),
    );
    const reports = steps.map(({ attempt, fact }, index) => ({
      ...attempt,
      id: `r${index}`,
      repeat_of: 'f',
      description: fact.note,
      created_at: fact.at,
    }));
    const listed = { id: 'f', ...faultState([first(severity)]) };
    assert.deepEqual(faultsWithReports({ faults: [listed] }, reports), [{ id: 'f', ...faultState(facts) }]);
  });
});

test('an unsent report shows as a new fault unless it is listed already, or was seen before a repair', () => {
  const vehicle = {
    faults: [{ id: 'listed', severity: 'minor', created_at: at(0) }],
    repairs: [{ id: 'fixed', severity: 'major', resolved_at: at(10) }],
  };
  const reports = [
    { id: 'listed', severity: 'minor', created_at: at(0) },
    { id: 'still', repeat_of: 'fixed', severity: 'major', created_at: at(5) },
    { id: 'worse', repeat_of: 'fixed', severity: 'major', worse: true, created_at: at(5) },
    { id: 'orphan', repeat_of: 'unknown', severity: 'critical', created_at: at(6) },
  ];
  const faults = faultsWithReports(vehicle, reports).sort(worstFirst);
  assert.deepEqual(
    faults.map(({ id }) => id),
    ['orphan', 'worse', 'listed'],
  );
});
