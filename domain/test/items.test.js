import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  answerProblems,
  asTyped,
  failedReadingWords,
  hasUnknownKind,
  itemFields,
  judgeReading,
  numbersMeant,
  owedBy,
  raisedSeverity,
  rangeWords,
  severitiesFor,
  templateItemSchema,
} from '../src/index.js';

const PLAIN = { id: 'a', section: 'Tyres', label: 'Tread', required: true, allow_na: true };
const TREAD = { ...PLAIN, kind: 'number', unit: 'mm', min: 1.5, max: null };
const AIR = { ...TREAD, unit: 'kPa', min: 650, max: 850 };

test('a number is the same however it is typed', () => {
  const typings = [
    [1.5, ['1.5', '1,5', ' 1.50 ', '1.5 mm', '1,5MM', '+1.5', '１．５', '١٫٥', '1.5000']],
    [0.5, ['.5', ',5', '0,500', '0.500']],
    [1234.5, ['1234,5', '1,234.5', '1.234,5', '1 234,5', '1\u202f234.5', '1’234.5', '1234.500']],
    [1200000, ['1,200,000', '1.200.000']],
    [-18, ['-18', '−18', '-18.', '-18,0']],
    [0, ['0', '-0', '0,000']],
  ];
  for (const [number, all] of typings)
    for (const typed of all) assert.deepEqual(numbersMeant(typed, 'mm'), [number], typed);
});

test('what could be two numbers gives both, and what is none gives none', () => {
  for (const typed of ['1,500', '1.500']) assert.deepEqual(numbersMeant(typed), [1.5, 1500]);
  for (const typed of ['', '.', '-', 'mm', '1.5.2', '1,5,2', '1 5', '1e3', '1/2', '1.5 in', '2-3', 'Infinity']) {
    assert.deepEqual(numbersMeant(typed, 'mm'), [], typed);
  }
});

test('any number reads back as itself from the text that the editor shows', () => {
  for (let thousandths = -3000; thousandths < 2_000_000; thousandths += 997) {
    assert.deepEqual(numbersMeant(asTyped(thousandths / 1000)), [thousandths / 1000]);
  }
});

test('a reading passes up to and including each end of its range', () => {
  assert.deepEqual(
    [649.9, 650, 850, 850.1].map((reading) => judgeReading(AIR, reading)),
    ['fail', 'pass', 'pass', 'fail'],
  );
  assert.deepEqual(
    [0, 1.5, 99].map((reading) => judgeReading(TREAD, reading)),
    ['fail', 'pass', 'pass'],
  );
  assert.equal(judgeReading({ max: 0 }, 1), 'fail');
  assert.deepEqual([TREAD, AIR, { max: 0 }, {}].map(rangeWords), [
    '1.5 mm or more',
    '650 to 850 kPa',
    '0 or less',
    null,
  ]);
  assert.equal(failedReadingWords(TREAD, 0), 'Reads 0 mm, and must be 1.5 mm or more.');
});

test('a reading outside its range can only be a Fail', () => {
  const problem = (item, answer) => answerProblems([item], [{ item_id: 'a', ...answer }])['answers[0].reading'];
  for (const value of ['pass', 'na']) {
    assert.equal(problem(TREAD, { value, reading: 1 }), '"Tread" must be 1.5 mm or more, so 1 mm is a Fail.');
  }
  for (const reading of [1, 2]) assert.equal(problem(TREAD, { value: 'fail', reading, fault: {} }), undefined);
  assert.equal(problem(PLAIN, { value: 'pass', reading: 2 }), '"Tread" takes no reading.');
});

test('an answer owes the reading and the photo that its item asks for, unless it is N/A', () => {
  const item = { ...TREAD, photo_required: true };
  assert.deepEqual(owedBy(item, { value: 'pass' }), ['reading', 'photo']);
  assert.deepEqual(owedBy(item, { value: 'pass', reading: 2, photo_count: 1 }), []);
  assert.deepEqual(owedBy(item, { value: 'fail', reading: 0, faults: [{ photo_count: 0 }, { photo_count: 2 }] }), []);
  assert.deepEqual(owedBy(item, { value: 'na' }), []);
  assert.deepEqual(owedBy(PLAIN, { value: 'pass' }), []);
});

test('a severity is raised to its item’s lowest, and never lowered', () => {
  const brakes = { min_severity: 'major' };
  assert.deepEqual(
    ['minor', 'critical'].map((each) => raisedSeverity(brakes, each)),
    ['major', 'critical'],
  );
  assert.equal(raisedSeverity(PLAIN, 'minor'), 'minor');
  assert.deepEqual([brakes, PLAIN].map(severitiesFor), [
    ['major', 'critical'],
    ['minor', 'major', 'critical'],
  ]);
});

test('an item’s range is read as typed, and a bad one is named', () => {
  const read = (fields) => templateItemSchema.validateSync({ ...PLAIN, kind: 'number', unit: 'mm', ...fields });
  const { min, max } = read({ min: '1,5 mm', max: ' ' });
  assert.deepEqual([min, max], [1.5, null]);
  assert.throws(() => read({ min: 850, max: '650' }), {
    path: 'min',
    message: 'Lowest (850) must not be above highest (650).',
  });
  assert.throws(() => read({ max: '1,500' }), { message: 'Highest could be 1.5 or 1500. Type the one that you mean.' });
  assert.throws(() => read({ max: 'deep' }), { message: 'Highest must be a number, like 1.5.' });
  assert.throws(() => read({ max: 1e9 }), /Highest must be between/);
  assert.throws(() => read({ kind: undefined, unit: null, min: 1 }), {
    message: 'min is only for an item whose kind is number.',
  });
});

test('an item keeps only the fields of its own kind, and a kind from a later release is noticed', () => {
  assert.deepEqual(itemFields({ ...AIR, kind: 'pass_fail' }), itemFields(PLAIN));
  assert.equal(itemFields(AIR).max, 850);
  assert.equal(hasUnknownKind({ items: [PLAIN, AIR] }), false);
  assert.equal(hasUnknownKind({ items: [PLAIN, { ...PLAIN, kind: 'signature' }] }), true);
});
