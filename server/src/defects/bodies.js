import { LIMITS, SEVERITIES } from '#domain';

import { objectOf, time, typed, uuid } from '../http/jsonSchemas.js';

const faultWith = (required) =>
  objectOf(
    { client_id: uuid, ...required },
    {
      description: typed(`Required: text of up to ${LIMITS.description} characters`),
      severity: typed(`Required: one of ${SEVERITIES.join(', ')}`),
      photo_count: { type: 'integer', minimum: 0, maximum: LIMITS.photosPerFault },
      repeat_of: uuid,
      created_at: time,
    },
  );

export const checklistFault = faultWith({});
export const shiftFaultBody = faultWith({ shift_id: uuid });
