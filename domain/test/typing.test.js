import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  defectStepSchema,
  endReadingSchema,
  faultSchema,
  groupDigits,
  hasTenths,
  LIMITS,
  odometerWarning,
  passcodeSchema,
  phoneSchema,
  searchKey,
  startReadingSchema,
  tidyText,
  vehicleSchema,
} from '../src/index.js';
import { holds, messageOf } from './support.js';

const reading = (odometer) => startReadingSchema(null).validateSync({ odometer }).odometer;

test('a phone number is the same however it is typed', () => {
  for (const phone of [
    '+447911123456',
    ' +44 7911 123456 ',
    '+44 (0)7911 123456',
    '+44 (0) 7911-123-456',
    '+44 07911 123456',
    '0044 7911 123456',
    '＋４４ ７９１１ １２３４５６',
    '+٤٤ ٧٩١١ ١٢٣٤٥٦',
    '\u202a+44\u00a07911\u2011123456\u202c',
  ]) {
    assert.equal(phoneSchema.validateSync({ phone }).phone, '+447911123456', phone);
  }
});

test('a number with no country code, or no number, is refused by name', () => {
  for (const phone of ['07911 123456', '+44', 'call me', '+4479111234567890123', '+44 7911 12345x', '', null, {}]) {
    assert.match(messageOf(phoneSchema, { phone }), /^Phone number/);
  }
});

test('a code may have spaces or another script, but not another length', () => {
  const phone = '+447911123456';
  for (const code of ['123 456', '123-456', '१२३४५६'])
    assert.equal(passcodeSchema.cast({ phone, code }).code, '123456');
  for (const code of ['12345', '1234567', 'abcdef', ''])
    assert.match(messageOf(passcodeSchema, { phone, code }), /6 digits/);
});

test('an odometer reading is the same however it is typed', () => {
  for (const typed of [
    1200,
    '1200',
    ' 1,200 ',
    '1 200',
    '1\u202f200',
    "1'200",
    '001200',
    '1200 km',
    '١٬٢٠٠',
    '１２００',
  ]) {
    assert.equal(reading(typed), 1200, typed);
  }
  assert.equal(reading('12,34,567'), 1234567);
  assert.equal(reading('1.234.567'), 1234567);
  holds(fc.integer({ min: 0, max: LIMITS.odometer }), (number) => reading(groupDigits(number)) === number);
});

test('an ambiguous or impossible reading is refused with its cause', () => {
  const problem = (odometer) => messageOf(startReadingSchema(null), { odometer });
  for (const typed of [12.5, '12.5', '1.200', '12,5', '1e3', '0x10', 'abc', true, [5]]) {
    assert.match(problem(typed), /^Odometer must be a whole number/, String(typed));
  }
  for (const typed of [-1, '-1', '10,000,000']) assert.match(problem(typed), /between 0 and 9,999,999/);
  for (const typed of ['', ' ', null, undefined]) assert.equal(problem(typed), 'Odometer is required.');
});

test("a reading is in its meter's unit, and only an hour meter's tenths are dropped", () => {
  const onMeter = (meter, odometer) => startReadingSchema(meter).validateSync({ odometer }).odometer;
  for (const typed of ['1234.5', '1234,5', '1,234.56 h']) {
    assert.deepEqual([onMeter('hours', typed), hasTenths(typed, 'hours')], [1234, true]);
  }
  assert.deepEqual([onMeter('hours', '1,234'), hasTenths('1,234', 'hours')], [1234, false]);
  assert.equal(onMeter('mi', '1,200 miles'), 1200);
  for (const odometer of ['1234.5', '1200 mi']) {
    assert.match(messageOf(startReadingSchema('km'), { odometer }), /^Odometer must be a whole number of km/);
  }
  assert.equal(messageOf(startReadingSchema('hours'), {}), 'Hour meter is required.');
  assert.equal(messageOf(startReadingSchema('none'), {}), null);
  assert.equal(odometerWarning(1101, 1000, 'hours'), 'This is 101 h more than the last recorded reading, 1,000 h.');
});

test('the end reading is at least the start reading', () => {
  assert.match(
    messageOf(endReadingSchema({ start_odometer: 1000 }), { end_odometer: '900' }),
    /at least the start reading, 1,000/,
  );
  assert.equal(messageOf(endReadingSchema({ start_odometer: 1000 }), { end_odometer: '1,000' }), null);
});

test('a lower reading or a jump over 2,000 warns', () => {
  assert.match(odometerWarning(999, 1000), /lower than the last recorded reading, 1,000/);
  assert.match(odometerWarning(3001, 1000), /2,001 more/);
  assert.deepEqual(
    [odometerWarning(1000, 1000), odometerWarning(3000, 1000), odometerWarning(5, null)],
    [null, null, null],
  );
});

test('search ignores case, spaces, punctuation and accents, but not other scripts', () => {
  assert.equal(searchKey('abc 123'), searchKey('ABC-123'));
  assert.equal(searchKey('Škoda'), searchKey('skoda'));
  assert.notEqual(searchKey('品川 500'), searchKey('練馬 500'));
});

test('tidy text can always be stored, and tidying it again changes nothing', () => {
  const anyCodeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
  holds(fc.string({ unit: fc.oneof(anyCodeUnit, fc.constantFrom('\0', '\r', '\n', ' ', '\ud83d')) }), (text) => {
    const tidy = tidyText(text);
    return tidy.isWellFormed() && !tidy.includes('\0') && tidyText(tidy) === tidy;
  });
});

test('markup and other scripts in a description stay as typed', () => {
  const description = '<b>ブレーキ</b> & "فرامل" 👩‍🔧\nsecond line';
  assert.deepEqual(faultSchema.validateSync({ description, severity: ' Major' }), { description, severity: 'major' });
});

test('blank or oversized text is refused by name', () => {
  assert.equal(messageOf(faultSchema, { description: ' \n', severity: 'minor' }), 'Description is required.');
  assert.equal(messageOf(faultSchema, { description: 'Leak', severity: null }), 'Severity is required.');
  assert.match(messageOf(vehicleSchema, { registration: 'A'.repeat(33) }), /^Registration must be 32 characters/);
  assert.equal(
    messageOf(defectStepSchema, { status: 'resolved', resolution_note: ' ' }),
    'Resolution note is required.',
  );
  assert.equal(messageOf(defectStepSchema, { status: 'acknowledged' }), null);
});
