import { ITEM_FIELDS } from '@prestart/domain';

/** Of one checklist's entries in the list, its draft if it has one. */
export const newestWording = (versions) => versions.find(({ published }) => !published) ?? versions[0];

const byKey = (items) => new Map(items.map((item) => [item.key, item]));

function itemChange(old, item) {
  if (!old) return `Added ${item.label}`;
  if (old.label !== item.label) return `Renamed ${old.label} to ${item.label}`;
  return ITEM_FIELDS.some((field) => old[field] !== item[field]) && `Edited ${item.label}`;
}

/** What differs between two wordings of a checklist, a line for each change. */
export function checklistChanges(before, after) {
  const [was, is] = [byKey(before.items), byKey(after.items)];
  const orderOfShared = (items, others) => [...items.keys()].filter((key) => others.has(key)).join();
  return [
    before.name !== after.name && `Renamed the checklist to ${after.name}`,
    before.vehicle_type !== after.vehicle_type && `Set the vehicle type to ${after.vehicle_type ?? 'any vehicle'}`,
    ...after.items.map((item) => itemChange(was.get(item.key), item)),
    ...before.items.map(({ key, label }) => !is.has(key) && `Removed ${label}`),
    orderOfShared(was, is) !== orderOfShared(is, was) && 'Reordered the items',
  ].filter(Boolean);
}
