import { LIMITS } from '#domain';

// Parts of the bodies that a phone's queue writes. They are JSON Schema because it compiles to something much faster
// than yup; what a person typed in them is then read by the same domain rules as in the app's forms.

export const UUID = /^[0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12}$/;
export const WRITE_ID = /^[\w-]{1,64}$/;

export const isUuid = (text) => UUID.test(text);

export const uuid = { type: 'string', pattern: UUID.source };
export const writeId = { type: 'string', pattern: WRITE_ID.source };
export const time = { type: 'string', format: 'date-time', maxLength: 40 };
export const flag = { type: 'boolean' };
export const orNull = (schema) => ({ ...schema, nullable: true });

export const typed = (description) => ({ description });
export const odometer = typed(`A whole number from 0 to ${LIMITS.odometer}`);

export const objectOf = (required, optional = {}) => ({
  type: 'object',
  required: Object.keys(required),
  properties: { ...required, ...optional },
});

export const listOf = (items, maxItems) => ({ type: 'array', maxItems, items });
