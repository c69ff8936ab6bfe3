import { placeReport, raisedSeverity, templateFor } from '#domain';

import { listTemplates } from '../templates/queries.js';
import { namedFault } from './queries.js';

// Still there repeats the office's own grading, which may be below its item's lowest severity. Every other report is
// raised to that. Whether a repeat is only Still there depends on the fault that it names, so this needs the lock.

async function raisedUnlessStillThere(tx, vehicleId, fault, item) {
  const severity = raisedSeverity(item, fault.severity);
  if (severity === fault.severity) return fault;
  const { root } = await namedFault(tx, vehicleId, fault);
  return placeReport(root, fault) === 'still_there' ? fault : { ...fault, severity };
}

/** A check's faults, each with its `item`, at the severities to store. */
export async function raiseRepeats(tx, vehicleId, faults) {
  const raised = [];
  for (const fault of faults) raised.push(await raisedUnlessStillThere(tx, vehicleId, fault, fault.item));
  return raised;
}

/** The same for a repeat outside a check, whose item is looked up in its vehicle's checklist. */
export async function raiseLoneRepeat(tx, vehicle, fault) {
  if (!fault.repeat_of) return fault;
  const key = fault.item.key ?? (await namedFault(tx, vehicle.id, fault)).root?.item_key;
  const template = key && templateFor(await listTemplates(tx, vehicle.company_id), vehicle.type);
  return raisedUnlessStillThere(
    tx,
    vehicle.id,
    fault,
    template?.items.find((item) => item.key === key),
  );
}
