import { faultsOf, isAnswered, itemFields, prestartStatus, worstSeverity } from '@prestart/domain';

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
  company_name: me.company.name,
  driver_id: me.member.id,
  driver_name: me.member.display_name,
  vehicle_id: vehicle.id,
  registration: vehicle.registration,
  vehicle_name: vehicle.name,
  flags: [],
});

const faultBody = ({ client_id, description, severity, photos, repeat_of, worse, created_at }) => ({
  client_id,
  description,
  severity,
  photo_count: photos.length,
  created_at,
  ...(repeat_of && { repeat_of }),
  ...(worse && { worse }),
});

const defectRecord = (context, fault, origin) => ({
  ...stamp(context),
  ...faultBody(fault),
  ...origin,
  id: fault.client_id,
  status: 'open',
  kept_photos: fault.photos,
});

/**
 * A photo's subject is its fault, or its pre-start if it has the `item_id` of an answer. A kept photo's name is a UUID
 * and `.jpg`, and that UUID is its client_id.
 */
const photoItems = (context, parent, { photos, subject, ...place }) =>
  photos.map((name) => {
    const client_id = name.replace(/\.jpg$/, '');
    return {
      ...makeItem(context, 'photo', subject, { client_id, name, ...place }, [parent.id]),
      id: itemId('photo', client_id),
    };
  });

const faultPhotoItems = (context, parent, { client_id, photos }) =>
  photoItems(context, parent, { subject: client_id, photos });

function answerBody({ item, value, reading, note, photos, faults }) {
  return {
    item_id: item.item_id,
    value,
    ...(reading !== undefined && { reading }),
    ...(note && { note }),
    ...(photos.length > 0 && { photo_count: photos.length }),
    ...(faults.length > 0 && { faults: faults.map(faultBody) }),
  };
}

const lineOf = (item) => ({ ...itemFields(item), item_id: item.item_id, position: item.position });

function answerRecord({ item, value, reading = null, note, photos }) {
  return { ...lineOf(item), value, reading, note, photo_count: photos.length, photo_paths: photos };
}

/**
 * @param {object} check one unit of a draft, with its `items` and the draft's answers
 * @param {{client_id: string, location_available: boolean}|null} [shift] the start to ask for along with it
 */
export function prestartWork(context, check, shift) {
  const { id, template, items, repairs, declared } = check;
  const isOnRecord = (item) => isAnswered(check.answers[item.id]);
  const answers = items.filter(isOnRecord).map((item) => {
    const { note = '', photos = [] } = check.inputs[item.id] ?? {};
    const answer = check.answers[item.id];
    return { ...answer, item, note: note.trim() || null, photos, faults: faultsOf(answer) };
  });
  const faults = answers.flatMap((answer) => answer.faults);

  const head = {
    vehicle_id: check.vehicle.id,
    template_id: template.id,
    template_version: template.version,
    odometer: check.odometer,
    meter: check.vehicle.meter,
    started_at: check.started_at,
    submitted_at: context.at,
    duration_ms: check.spent_ms,
    declared,
    ...(declared && repairs.length > 0 && { repairs_signed: true }),
  };
  const upload = makeItem(context, 'prestart', id, {
    client_id: id,
    ...head,
    repairs_seen: repairs.map((repair) => repair.id),
    answers: answers.map(answerBody),
    ...(shift && { shift }),
  });

  return {
    items: [
      upload,
      ...faults.flatMap((fault) => faultPhotoItems(context, upload, fault)),
      ...answers.flatMap(({ item, photos }) =>
        photoItems(context, upload, { subject: id, item_id: item.item_id, photos }),
      ),
    ],
    prestart: {
      ...stamp(context),
      ...head,
      id,
      status: prestartStatus(answers),
      template_name: template.name,
      fault_count: faults.length,
      worst_severity: worstSeverity(faults.map((fault) => fault.severity)),
      answers: answers.map(answerRecord),
      unanswered: items.filter((item) => !isOnRecord(item)).map(lineOf),
      kept_photos: answers.flatMap((answer) => answer.photos),
      repairs_seen: repairs,
      shift_refused: null,
    },
    defects: answers.flatMap(({ item, faults: reports }) =>
      reports.map((fault) =>
        defectRecord(context, fault, {
          prestart_id: id,
          item_id: item.item_id,
          item_key: item.key,
          item_label: item.label,
        }),
      ),
    ),
  };
}

/** A fault that is part of no pre-start. It may have a `shift_id`, and the `item_key` and `item_label` that it is about. */
export function faultWork(context, { shift_id = null, item_key = null, item_label = null, ...fault }) {
  const body = {
    ...faultBody(fault),
    vehicle_id: context.vehicle.id,
    ...(shift_id && { shift_id }),
    ...(item_key && { item_key, item_label }),
  };
  const upload = makeItem(context, 'fault', fault.client_id, body, shift_id ? [itemId('shift_start', shift_id)] : []);
  return {
    items: [upload, ...faultPhotoItems(context, upload, fault)],
    defects: [defectRecord(context, fault, { shift_id, item_id: null, item_key, item_label })],
  };
}
