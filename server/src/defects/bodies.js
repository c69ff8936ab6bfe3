import { LIMITS, SEVERITIES, defectStepSchema, faultEventSchema } from '#domain';

import { idField, withClientId } from '../http/forms.js';
import { flag, objectOf, time, typed, uuid } from '../http/jsonSchemas.js';

export const photoCount = { type: 'integer', minimum: 0, maximum: LIMITS.photosPerFault };

const faultWith = (optional) =>
  objectOf(
    { client_id: uuid },
    {
      description: typed(`Required: text of up to ${LIMITS.description} characters`),
      severity: typed(`Required: one of ${SEVERITIES.join(', ')}`),
      photo_count: photoCount,
      repeat_of: uuid,
      worse: flag,
      created_at: time,
      ...optional,
    },
  );

export const checklistFault = faultWith({});

export const faultBody = faultWith({
  vehicle_id: uuid,
  shift_id: uuid,
  item_key: typed('The key of the checklist item that it was found on'),
  item_label: typed("That item's label"),
});

export const statusBody = withClientId(defectStepSchema).shape({ duplicate_of: idField('duplicate_of').nullable() });

export const eventBody = withClientId(faultEventSchema);
