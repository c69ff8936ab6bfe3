import { checklistProgress, faultsOf, hasMeter, isAnswered, meterName, owedBy, sectionsOf } from '@prestart/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { answerId } from '../../redux/draftsSlice';
import { isEdited } from '../../utils/faultForm';

// What is read off a member's drafts: `{draft, forms, openForm}`, as in redux/draftsSlice.js.

/**
 * A run's sections and items, unit after unit. Here an item's `id` is its answer's, `item_id` is the checklist's own,
 * and `sectionIndex` counts over the whole run. A section that `opens` its unit is that unit's first.
 */
export const outlineOf = weakMapMemoize((units) => {
  const sections = units
    .flatMap((unit) => sectionsOf(unit.template.items).map((section, at) => ({ ...section, unit, opens: at === 0 })))
    .map(({ unit, items, ...section }, sectionIndex) => ({
      ...section,
      unit,
      items: items.map((item) => ({
        ...item,
        id: answerId(unit.vehicle.id, item.key),
        item_id: item.id,
        vehicle: unit.vehicle,
        sectionIndex,
      })),
    }));
  return { sections, items: sections.flatMap((section) => section.items) };
});

export const itemsOf = (draft, unit) =>
  draft ? outlineOf(draft.units).items.filter((item) => !unit || item.vehicle.id === unit.vehicle.id) : [];

/** The saved faults of a run, or of one of its units, each with its vehicle and item. */
export const savedFaults = (draft, unit) =>
  itemsOf(draft, unit)
    .filter(({ id }) => draft.answers[id]?.faults)
    .flatMap(({ id, key, label, vehicle }) =>
      draft.answers[id].faults.map((fault) => ({ ...fault, answer_id: id, vehicle, item_key: key, item_label: label })),
    );

/** The units that hold a saved Critical fault. */
export function unfitUnits(draft) {
  const critical = savedFaults(draft).filter((fault) => fault.severity === 'critical');
  return (draft?.units ?? []).filter((unit) => critical.some((fault) => fault.vehicle.id === unit.vehicle.id));
}

/** Whether an answer lacks the photo that the office asks for. */
export function owesPhoto(item, answer, input) {
  if (!item.photo_required || !answer) return false;
  const photo_count = [input, ...faultsOf(answer)].flatMap((holder) => holder?.photos ?? []).length;
  return owedBy(item, { value: answer.value, photo_count }).includes('photo');
}

/** Whether a number item was failed without its reading. That may be sent, as a gauge can be broken. */
export const owesReading = (item, answer) => owedBy(item, answer).includes('reading');

export function isDone({ answers, inputs }, item) {
  const [answer, input] = [answers[item.id], inputs[item.id]];
  const awaitsEnter = Boolean(input?.typed) && answer?.reading === undefined;
  return isAnswered(answer) && !awaitsEnter && !owesPhoto(item, answer, input);
}

function isBegun({ answers, inputs }, { id }) {
  const { note, typed, photos } = inputs[id] ?? {};
  return Boolean(answers[id] || note?.trim() || typed || photos?.length);
}

export const meterRowId = (unit) => `${unit.id} meter`;

/** What stands between a draft and Submit: required items, optional ones that were begun, and meter readings. */
export const stillToAnswer = weakMapMemoize((draft) =>
  (draft ? outlineOf(draft.units).sections : []).flatMap(({ unit, opens, items }, sectionIndex) => [
    ...(opens && hasMeter(unit.vehicle.meter) && unit.odometer == null
      ? [{ id: meterRowId(unit), label: meterName(unit.vehicle.meter), sectionIndex }]
      : []),
    ...items.filter((item) => (item.required || isBegun(draft, item)) && !isDone(draft, item)),
  ]),
);

export const progressOf = (draft) => checklistProgress(itemsOf(draft), draft?.answers);

/** The forms that hold work and are not on screen, each with its `key`. */
export const formsPutAside = weakMapMemoize((forms, openForm) =>
  Object.entries(forms)
    .filter(([key, form]) => key !== openForm && isEdited(form))
    .map(([key, form]) => ({ ...form, key })),
);

/** The first of a check's own half-typed faults, if it has one. */
export const unsavedInRun = ({ forms }) => formsPutAside(forms, null).find((form) => form.answer_id);

/** Faults or repairs that belong to none of these items, such as one reported during a shift. */
export const offChecklist = (entries, items) =>
  entries.filter((entry) => !items.some((item) => item.key === entry.item_key));

/** A check that is cut short has not shown the repairs on the items it never reached. They wait for the next driver. */
export function repairsReached(draft, unit) {
  const unreached = itemsOf(draft, unit).filter((item) => !draft.answers[item.id]);
  return offChecklist(unit.repairs, unreached);
}
