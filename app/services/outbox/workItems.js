import { isAnswered, prestartStatus, worstSeverity } from '@prestart/domain';

// Turns what a driver did into queue items, and into records in the API's shapes for the local records.

/** The id of the item that makes a record. Others name it in `needs`; once it is sent, they are free to go. */
export const itemId = (kind, subject) => `${kind}:${subject}`;

export const makeItem = ({ me, vehicle, at }, kind, subject, body, needs = []) => ({
  id: itemId(kind, subject),
  account: me.member.id,
  kind,
  subject,
  needs,
  body,
  vehicle: { id: vehicle.id, registration: vehicle.registration },
  created_at: at,
});

/** The fields that every record has. */
export const stamp = ({ me, vehicle }) => ({
  company_id: me.company.id,
  driver_id: me.member.id,
  driver_name: me.member.display_name,
  vehicle_id: vehicle.id,
  registration: vehicle.registration,
  vehicle_name: vehicle.name,
  flags: [],
});

const faultBody = ({ client_id, description, severity, photos, repeat_of, created_at }) => ({
  client_id,
  description,
  severity,
  photo_count: photos.length,
  created_at,
  ...(repeat_of && { repeat_of }),
});

const defectRecord = (context, fault, origin) => ({
  ...stamp(context),
  ...faultBody(fault),
  ...origin,
  id: fault.client_id,
  status: 'open',
  kept_photos: fault.photos,
});

/** A kept photo's name is a UUID and `.jpg`, and that UUID is its client_id. */
const photoItems = (context, fault, parent) =>
  fault.photos.map((name) => {
    const client_id = name.replace(/\.jpg$/, '');
    return {
      ...makeItem(context, 'photo', fault.client_id, { client_id, name }, [parent.id]),
      id: itemId('photo', client_id),
    };
  });

/** @param {{client_id: string, location_available: boolean}|null} shift the start to ask for along with it */
export function prestartWork(context, draft, shift) {
  const { template } = draft;
  const done = template.items.filter((item) => isAnswered(draft.answers[item.id]));
  const answers = done.map((item) => draft.answers[item.id]);
  const faulted = done.filter((item) => draft.answers[item.id].fault);
  const faultOf = (item) => draft.answers[item.id].fault;

  const head = {
    vehicle_id: draft.vehicle.id,
    template_id: template.id,
    template_version: template.version,
    odometer: draft.odometer,
    started_at: draft.started_at,
    submitted_at: context.at,
    duration_ms: draft.spent_ms,
    declared: draft.declared === true,
  };
  const item = makeItem(context, 'prestart', draft.id, {
    client_id: draft.id,
    ...head,
    repairs_seen: draft.repairs.map((repair) => repair.id),
    answers: answers.map(({ fault, ...answer }) => (fault ? { ...answer, fault: faultBody(fault) } : answer)),
    ...(shift && { shift }),
  });

  const line = ({ id, section, label }) => ({ item_id: id, section, label });
  return {
    items: [item, ...faulted.flatMap((failed) => photoItems(context, faultOf(failed), item))],
    prestart: {
      ...stamp(context),
      ...head,
      id: draft.id,
      status: prestartStatus(answers),
      template_name: template.name,
      fault_count: faulted.length,
      worst_severity: worstSeverity(faulted.map((failed) => faultOf(failed).severity)),
      answers: done.map((entry) => ({ ...line(entry), value: draft.answers[entry.id].value, note: null })),
      unanswered: template.items
        .filter((entry) => !isAnswered(draft.answers[entry.id]))
        .map((entry) => ({ ...line(entry), required: entry.required })),
      repairs_seen: draft.repairs,
      shift_refused: null,
    },
    defects: faulted.map((failed) =>
      defectRecord(context, faultOf(failed), {
        prestart_id: draft.id,
        item_id: failed.id,
        item_key: failed.key,
        item_label: failed.label,
      }),
    ),
  };
}

export function shiftFaultWork(context, shiftId, fault) {
  const body = { ...faultBody(fault), shift_id: shiftId };
  const item = makeItem(context, 'fault', fault.client_id, body, [itemId('shift_start', shiftId)]);
  return {
    items: [item, ...photoItems(context, fault, item)],
    defects: [defectRecord(context, fault, { shift_id: shiftId, item_id: null, item_key: null, item_label: null })],
  };
}
