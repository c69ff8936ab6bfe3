import { calendarDay, OUTCOME_LABELS, SEVERITY_LABELS } from '@prestart/domain';

import { counted } from '../counted';
import { defectMarks } from '../recordMarks';
import { photosOf, present } from './blocks';
import { titleFor } from './context';

const by = (name) => (name ? ` by ${name}` : '');

function origin({ worse, repeat_of, follows }) {
  if (repeat_of) return worse ? 'A known fault, reported as worse' : 'A known fault, reported again';
  return follows && 'Follows an earlier fault';
}

function resolution({ resolved_at, resolved_by_name, outcome, repaired_by, job_ref, resolution_note }, when) {
  const work = present([OUTCOME_LABELS[outcome], repaired_by && `work by ${repaired_by}`, job_ref && `job ${job_ref}`]);
  const text = present([`Resolved ${when(resolved_at)}${by(resolved_by_name)}`, work.join(', ')]).join(': ');
  return { text, note: resolution_note };
}

function stepsOf(defect, { when }) {
  const { severity, current_severity = severity, acknowledged_at, deferred_until } = defect;
  return present([
    { text: `Reported ${when(defect.created_at)}${by(defect.driver_name)}` },
    acknowledged_at && { text: `Acknowledged ${when(acknowledged_at)}${by(defect.acknowledged_by_name)}` },
    current_severity !== severity && { text: `Since graded ${SEVERITY_LABELS[current_severity]}` },
    deferred_until && { text: `Deferred to ${calendarDay(deferred_until)}`, note: defect.deferral_note },
    defect.resolved_at && resolution(defect, when),
  ]);
}

/** One report as its driver made it, and what the office did. With `context.namesUnits` it says which unit it is on. */
const faultEntry = (defect, context) => ({
  id: defect.id,
  title: defect.item_label ?? (defect.shift_id ? 'Reported on shift' : 'Reported outside a check'),
  details: present([
    context.namesUnits && defect.registration,
    defect.item_label && !defect.prestart_id && defect.shift_id && 'Reported on shift',
    origin(defect),
  ]),
  marks: defectMarks(defect, context.isAdmin),
  description: defect.description,
  photos: photosOf(defect),
  steps: stepsOf(defect, context),
});

/** @returns {import('./blocks').Faults} */
export const faultsBlock = (defects, context) => ({
  type: 'faults',
  id: 'faults',
  icon: 'construct-outline',
  tone: defects.length > 0 ? 'warning' : 'neutral',
  title: defects.length > 0 ? counted(defects.length, 'fault') : 'No faults reported',
  faults: defects.map((defect) => faultEntry(defect, context)),
});

/** The resolved faults that a check's driver was shown, as they were worded then. */
export const repairsBlock = ({ id, repairs_seen = [], repairs_signed, ...check }, context) =>
  repairs_seen.length > 0 && {
    type: 'faults',
    id: `repairs ${id}`,
    icon: 'build-outline',
    tone: 'neutral',
    title: titleFor(repairs_signed ? 'Repairs the driver signed for' : 'Repairs the driver was shown', check, context),
    faults: repairs_seen.map((repair) => ({
      id: repair.id,
      title: repair.item_label ?? 'Reported outside a check',
      details: [],
      marks: [],
      description: repair.description,
      photos: photosOf({}),
      steps: [{ text: OUTCOME_LABELS[repair.outcome] ?? 'Resolved', note: repair.resolution_note }],
    })),
  };
