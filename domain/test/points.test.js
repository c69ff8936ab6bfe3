import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isAccurate, shouldKeepPoint, toIso } from '../src/index.js';

const at = (seconds, metresNorth, accuracy_m = 5) => ({
  lat: metresNorth / 111_320,
  lng: 151,
  accuracy_m,
  recorded_at: toIso(seconds * 1000),
});

const isKept = (fix) => shouldKeepPoint(at(0, 0), fix);

test('a point is kept after 60 s or 100 m, whichever comes first', () => {
  assert.ok(shouldKeepPoint(null, at(0, 0)));
  assert.ok(isKept(at(60, 0)));
  assert.ok(isKept(at(5, 100)));
  assert.ok(!isKept(at(59, 99)));
});

test('a repeated or older fix is not kept', () => {
  assert.ok(!isKept(at(0, 0)));
  assert.ok(!isKept(at(-120, 500)));
});

test('an inaccurate fix is never kept, though an unknown accuracy is trusted', () => {
  assert.ok(!shouldKeepPoint(null, at(0, 0, 101)));
  assert.ok(!isKept(at(600, 0, -1)));
  assert.ok(isAccurate(at(0, 0, null)));
});

test('an impossible jump is doubted for 90 s, and then believed', () => {
  assert.ok(!isKept(at(3, 500)));
  assert.ok(!isKept(at(60, 50_000)));
  assert.ok(isKept(at(90, 50_000)));
});
