import { OUTCOME_LABELS } from '@prestart/domain';

import { counted } from '../counted';
import { defectMarks } from '../recordMarks';
import { photosOf, present } from './blocks';

const by = (name) => (name ? ` by ${name}` : '');

function origin({ worse, repeat_of, follows }) {
  if (repeat_of) return worse ? 'A known fault, reported as worse' : 'A known fault, reported again';
  return follows && 'Follows an earlier fault';
}

const stepsOf = (defect, { when, date }) =>
  present([
    { text: `Reported ${when(defect.created_at)}${by(defect.driver_name)}` },
    defect.acknowledged_at && {
      text: `Acknowledged ${when(defect.acknowledged_at)}${by(defect.acknowledged_by_name)}`,
    },
    defect.deferred_until && { text: `Deferred until ${date(defect.deferred_until)}`, note: defect.deferral_note },
    defect.resolved_at && {
      text: present([
        `Resolved ${when(defect.resolved_at)}${by(defect.resolved_by_name)}`,
        OUTCOME_LABELS[defect.outcome],
      ]).join(': '),
      note: defect.resolution_note,
    },
  ]);

/** One report as its driver made it, and what the office did. With `context.namesUnits` it says which unit it is on. */
export const faultEntry = (defect, context) => ({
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
export const repairsBlock = ({ id, repairs_seen = [], repairs_signed }, { ofUnit }) =>
  repairs_seen.length > 0 && {
    type: 'faults',
    id: `repairs ${id}`,
    icon: 'build-outline',
    tone: 'neutral',
    title: ofUnit(repairs_signed ? 'Repairs the driver signed for' : 'Repairs the driver was shown'),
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
