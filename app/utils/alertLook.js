import { statusLook } from '../constants/statuses';

const look = (tone, icon) => ({ tone, icon });

const BY_KIND = {
  shift_start: look('accent', 'play'),
  shift_end: look('neutral', 'flag'),
  auto_close: statusLook('shift', 'auto_closed'),
  shift_closed: statusLook('shift', 'auto_closed'),
  shift_conflict: statusLook('flag', 'conflict'),
  shift_conflict_cleared: look('success', 'git-compare'),
  shift_archived_vehicle: statusLook('flag', 'archived_vehicle'),
  shift_unfit_vehicle: statusLook('flag', 'unfit_vehicle'),
  vehicle_unfit: statusLook('severity', 'critical'),
  fault_acknowledged: statusLook('defect', 'acknowledged'),
  fault_deferred: look('info', 'calendar'),
  vehicle_returned: statusLook('condition', 'fit'),
  vehicle_fit: statusLook('condition', 'fit'),
  fault_resolved: statusLook('defect', 'resolved'),
  text_cap: look('warning', 'chatbubble-ellipses'),
};

/** An alert's tone and icon: its kind's, or for a fault its severity's. */
export function alertLook({ kind, severity }) {
  const { tone, icon } = BY_KIND[kind] ?? (severity ? statusLook('severity', severity) : look('info', 'notifications'));
  return { tone, icon };
}

/**
 * The screen that an alert is about, as `[name, params]`, or null when its words are all there is. A driver who is
 * told that their vehicle is unfit may not read the colleague's fault that made it so.
 */
export function alertTarget({ kind, defect_id, shift_id }) {
  if (kind === 'vehicle_unfit') return null;
  if (defect_id) return ['DefectDetail', { id: defect_id }];
  return shift_id ? ['RecordDetail', { shiftId: shift_id }] : null;
}
