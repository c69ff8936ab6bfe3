import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  answerProblems,
  checklistProgress,
  isRushed,
  prestartStatus,
  sectionsOf,
  SEVERITIES,
  templateFor,
  vehicleCondition,
  worstSeverity,
} from '../src/index.js';
import { holds } from './support.js';

const item = (id, fields) => ({ id, label: `Item ${id}`, section: 'Cab', required: true, allow_na: true, ...fields });
const fail = (severity) => ({ value: 'fail', fault: { severity } });
const byItem = (answers) => Object.fromEntries(answers.map((answer) => [answer.item_id, answer]));

/** A checklist, part answered. */
const runs = fc
  .array(fc.tuple(fc.boolean(), fc.constantFrom(null, { value: 'pass' }, { value: 'na' }, ...SEVERITIES.map(fail))), {
    minLength: 1,
    maxLength: 30,
  })
  .map((rows) => ({
    items: rows.map(([required], index) => item(`i${index}`, { required: required || index === 0 })),
    answers: rows.flatMap(([, answer], index) => (answer ? [{ ...answer, item_id: `i${index}` }] : [])),
  }));

test('the status follows the worst fault, in any order of answers', () => {
  holds(runs, ({ answers }) => {
    const severities = answers.flatMap((answer) => answer.fault?.severity ?? []);
    const [status, condition] = { null: ['passed', 'fit'], critical: ['unfit', 'unfit'] }[
      worstSeverity(severities)
    ] ?? ['failed', 'faulted'];
    assert.equal(prestartStatus(answers), status);
    assert.equal(prestartStatus(answers.toReversed()), status);
    assert.equal(vehicleCondition(severities), condition);
  });
});

test('progress never goes back, and only required items move it', () => {
  holds(runs, ({ items, answers }) => {
    let before = checklistProgress(items, {});
    assert.equal(before.percent, 0);
    answers.forEach((answer, index) => {
      const after = checklistProgress(items, byItem(answers.slice(0, index + 1)));
      const { required } = items.find(({ id }) => id === answer.item_id);
      assert.equal(after.answered - before.answered, Number(required));
      assert.ok(
        Number.isInteger(after.percent) && Math.abs(after.percent - (100 * after.answered) / after.total) <= 0.5,
      );
      before = after;
    });
  });
});

test('the server takes exactly the checks that are complete or unfit', () => {
  holds(runs, ({ items, answers }) => {
    const acceptable = checklistProgress(items, byItem(answers)).complete || prestartStatus(answers) === 'unfit';
    assert.equal(Object.keys(answerProblems(items, answers)).length === 0, acceptable);
  });
});

test('199 of 200 shows 100% but is not complete, and a Fail counts only with its fault', () => {
  const items = Array.from({ length: 200 }, (_, index) => item(`i${index}`));
  const answers = byItem(items.map(({ id }, index) => ({ item_id: id, value: index === 0 ? 'fail' : 'pass' })));
  assert.deepEqual(checklistProgress(items, answers), { answered: 199, total: 200, percent: 100, complete: false });
});

test('each wrong answer is named by its path', () => {
  const items = [item('a', { allow_na: false }), item('b'), item('c')];
  const answers = [
    { item_id: 'a', value: 'na' },
    { item_id: 'b', value: 'fail' },
    { item_id: 'b', value: 'pass' },
    { item_id: 'c', value: 'pass', fault: { severity: 'minor' } },
    { item_id: 'z', value: 'pass' },
  ];
  assert.deepEqual(Object.keys(answerProblems(items, answers)), [
    'answers[0].value',
    'answers[1].fault',
    'answers[2].item_id',
    'answers[3].fault',
    'answers[4].item_id',
  ]);
});

test('an answer may hold several faults, and the worst decides', () => {
  const failed = (...severities) => ({
    item_id: 'a',
    value: 'fail',
    faults: severities.map((severity) => ({ severity })),
  });
  assert.equal(prestartStatus([failed('minor', 'major')]), 'failed');
  assert.equal(prestartStatus([failed('minor', 'critical')]), 'unfit');
  assert.equal(prestartStatus([{ ...failed('minor'), fault: { severity: 'critical' } }]), 'unfit');
  assert.deepEqual(answerProblems([item('a')], [failed('minor', 'major')]), {});
  for (const wrong of [failed(), { ...failed('minor'), value: 'pass' }]) {
    assert.deepEqual(Object.keys(answerProblems([item('a')], [wrong])), ['answers[0].fault']);
  }
});

test('a section gathers its items where the first one stands', () => {
  const sections = sectionsOf([item('a'), item('b', { section: 'Outside' }), item('c')]);
  assert.deepEqual(
    sections.map(({ name, items }) => [name, items.map(({ id }) => id)]),
    [
      ['Cab', ['a', 'c']],
      ['Outside', ['b']],
    ],
  );
});

test('a vehicle gets the latest checklist for its type, else the latest for any', () => {
  const published = (id, vehicle_type, day) => ({ id, vehicle_type, published: true, published_at: `2027-01-0${day}` });
  const typed = [published('old', 'Truck', 1), published('new', ' TRUCK', 2), { id: 'draft', vehicle_type: 'truck' }];
  const all = [...typed, published('any', null, 3)];
  assert.equal(templateFor(all, 'truck ').id, 'new');
  assert.equal(templateFor(all, 'Ｔｒｕｃｋ').id, 'new');
  assert.equal(templateFor(all, 'Van').id, 'any');
  assert.equal(templateFor(all, '').id, 'any');
  assert.equal(templateFor(typed, 'Van'), null);
});

test('a check is rushed below 2 s an item', () => {
  assert.deepEqual([isRushed(7999, 4), isRushed(8000, 4)], [true, false]);
});
