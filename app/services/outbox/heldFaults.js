import { faultsOf } from '@prestart/domain';

import { withDependants } from './queueOrder';
import { itemId } from './workItems';

/** The server can't read or take the item, or doesn't know its vehicle, checklist or shift. */
const isUnstorable = ({ problem, detached }) => [400, 404, 409, 413].includes(problem?.status) && !detached;

export const hasUnstorable = (items) => items.some(isUnstorable);

function faultBodiesIn({ kind, body }) {
  if (kind === 'prestart') return body.answers.flatMap(faultsOf);
  return kind === 'fault' ? [body] : [];
}

/** A vehicle that was lost in a restore, and added again, has a new id. */
const vehicleNow = (vehicles, { company_id, vehicle_id, registration }) =>
  vehicles.find(({ id }) => id === vehicle_id) ??
  vehicles.find((vehicle) => vehicle.company_id === company_id && vehicle.registration === registration);

/**
 * A record that the server will not store must not keep the office from hearing of a fault. This gives an item that
 * reports it on its own for each fault in such a record, or waiting on one.
 * @param {object[]} vehicles as the server has just listed them
 */
export function heldFaultItems({ outbox, localRecords }, vehicles) {
  const held = new Set(outbox.filter(isUnstorable).flatMap(({ id }) => withDependants(outbox, id)));
  const isDetached = (id) => outbox.some((item) => item.id === id && item.detached);
  return [...held].flatMap((item) =>
    faultBodiesIn(item).flatMap(({ shift_id: _shift, ...fault }) => {
      const defect = localRecords.defects[fault.client_id];
      const id = itemId('fault', fault.client_id);
      const vehicle = defect && !defect.sent_at && !isDetached(id) && vehicleNow(vehicles, defect);
      if (!vehicle) return [];
      return {
        id,
        account: item.account,
        kind: 'fault',
        subject: defect.id,
        needs: [],
        body: { ...fault, vehicle_id: vehicle.id, item_key: defect.item_key, item_label: defect.item_label },
        vehicle: { id: vehicle.id, registration: vehicle.registration },
        created_at: item.created_at,
        detached: true,
      };
    }),
  );
}
