import { faultsOf, templateFor } from '@prestart/domain';

import { itemsOf, savedFaults } from './draftView';

const idsOf = (records) => records.map(({ id }) => id).join();

/** A newer checklist replaces a unit's until its first Pass, unless it lacks an item that the driver has written on. */
function newerTemplate({ draft, forms }, unit, template) {
  if (!template || (template.id === unit.template.id && template.version === unit.template.version)) return null;
  const items = itemsOf(draft, unit);
  const hasPasses = items.some(({ id }) => draft.answers[id] && faultsOf(draft.answers[id]).length === 0);
  const isWrittenOn = ({ id }) =>
    draft.answers[id] || draft.inputs[id] || Object.values(forms).some((form) => form.answer_id === id);
  const losesWork = items.some((item) => isWrittenOn(item) && !template.items.some(({ key }) => key === item.key));
  return hasPasses || losesWork ? null : template;
}

/**
 * What must change in a unit now that the phone knows its vehicle to be `vehicle`.
 * @returns {{changes: object, staleFaults: object[]}} `staleFaults` say Still there of a fault that has since been
 *   resolved or regraded
 */
export function unitUpdates(drafts, unit, vehicle, templates) {
  const template = newerTemplate(drafts, unit, templateFor(templates, vehicle.type));
  const isKnown = (fault) =>
    vehicle.faults.some((known) => known.id === fault.repeat_of && known.severity === fault.severity);
  return {
    changes: {
      ...(template && { template }),
      ...(idsOf(vehicle.repairs) !== idsOf(unit.repairs) && { repairs: vehicle.repairs }),
    },
    staleFaults: savedFaults(drafts.draft, unit).filter((fault) => fault.worse === false && !isKnown(fault)),
  };
}
