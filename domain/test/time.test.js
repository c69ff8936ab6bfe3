import assert from 'node:assert/strict';
import { test } from 'node:test';

import { believableTime, localDate } from '../src/index.js';

test('a time over 5 minutes ahead or 90 days behind gives way to when it arrived', () => {
  const received = '2027-04-01T00:00:00.000Z';
  for (const at of ['2027-04-01T00:05:00.000Z', '2027-01-01T00:00:00.000Z']) {
    assert.deepEqual(believableTime(at, received), { at, doubted: false });
  }
  for (const at of ['2027-04-01T00:05:01Z', '2026-12-31T23:59:59Z', '1970-01-01T00:00:00Z']) {
    assert.deepEqual(believableTime(at, received), { at: received, doubted: true });
  }
});

test("dates follow the zone's offset at that moment", () => {
  const sydney = [
    { from: '2026-10-03T16:00:00.000Z', minutes: 660 },
    { from: '2027-04-03T16:00:00.000Z', minutes: 600 },
  ];
  assert.equal(localDate(sydney, '2027-04-03T13:30:00Z'), '2027-04-04');
  assert.equal(localDate(sydney, '2027-04-04T13:30:00Z'), '2027-04-04');
  assert.equal(localDate(sydney, '2020-01-01T13:30:00Z'), '2020-01-02');
});
