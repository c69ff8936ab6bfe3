import { withShiftFacts } from '@prestart/domain';

import { itemId, makeItem } from '../outbox/workItems';

export const vehicleOf = (record) => ({
  id: record.vehicle_id,
  registration: record.registration,
  name: record.vehicle_name,
});

/**
 * Something that a driver did on a shift: its queue item, and the shift with that fact laid over it.
 * @param {{me: object, at: string}} context
 * @param {{kind: string, body: object, needs?: string[], id?: string, vehicle?: object}} item `body.client_id` is the fact's id
 * @param {object} fact one of domain's ShiftFacts, without its id and its maker
 */
export function factWork({ me, at }, { defects: _defects, sync: _sync, ...shift }, item, fact) {
  const { kind, body, needs = [], id = body.client_id, vehicle = vehicleOf(shift) } = item;
  const context = { me, at, vehicle };
  const made = { id: body.client_id, by_id: me.member.id, by_name: me.member.display_name, ...fact };
  return {
    account: me.member.id,
    items: [
      { ...makeItem(context, kind, shift.id, body, [itemId('shift_start', shift.id), ...needs]), id: itemId(kind, id) },
    ],
    shift: withShiftFacts(shift, [made]),
  };
}
