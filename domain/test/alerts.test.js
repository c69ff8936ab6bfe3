import assert from 'node:assert/strict';
import { test } from 'node:test';

import { alertChannel, alertPriority, foldRoutineAlerts } from '../src/index.js';

test('each run of starts and ends is one row, and anything else breaks it, as midnight does', () => {
  const kinds = [
    'shift_start',
    'shift_end',
    'shift_start',
    'fault',
    'shift_start',
    'auto_close',
    'shift_end',
    'shift_end',
  ];
  const alerts = kinds.map((kind, id) => ({ id, kind, created_at: id }));
  const idsOf = (rows) => rows.map((row) => row.run?.map(({ id }) => id) ?? row.id);
  assert.deepEqual(idsOf(foldRoutineAlerts(alerts, () => 'today')), [[0, 1, 2], 3, 4, 5, [6, 7]]);
  assert.deepEqual(idsOf(foldRoutineAlerts(alerts, (time) => (time < 2 ? 'today' : 'yesterday'))), [
    [0, 1],
    2,
    3,
    4,
    5,
    [6, 7],
  ]);
});

test('a reason to stop ranks as a Critical fault, and good news of one ranks below a Minor', () => {
  const rank = (kind, severity = 'critical') => alertPriority({ kind, severity });
  for (const kind of ['vehicle_unfit', 'shift_unfit_vehicle']) {
    assert.deepEqual([rank(kind, null), alertChannel({ kind })], [rank('fault'), 'faults']);
  }
  for (const kind of ['fault_resolved', 'fault_deferred', 'vehicle_returned', 'shift_conflict_cleared']) {
    assert.ok(rank(kind) < rank('fault', 'minor'));
  }
  assert.deepEqual([rank('from_a_newer_server'), alertChannel({ kind: 'checks_missing' })], [rank('fault'), 'shifts']);
});
