import { alertKind } from '@prestart/domain';

import { statusLook } from '../constants/statuses';

const PLAIN = { tone: 'info', icon: 'notifications' };

/** An alert's tone and icon: its kind's, or for a fault its severity's. */
export function alertLook(alert) {
  const kind = alertKind(alert);
  const { tone, icon } = kind.tone ? kind : alert.severity ? statusLook('severity', alert.severity) : PLAIN;
  return { tone, icon };
}

/**
 * The screen that an alert is about, as `[name, params]`, or null when its words are all there is. A driver who is
 * told that their vehicle is unfit may not read the colleague's fault that made it so.
 */
export function alertTarget({ kind, defect_id, shift_id }) {
  if (kind === 'vehicle_unfit') return null;
  if (kind === 'checks_missing') return ['FleetReadiness', { show: 'not-checked' }];
  if (defect_id) return ['DefectDetail', { id: defect_id }];
  return shift_id ? ['RecordDetail', { shiftId: shift_id }] : null;
}
