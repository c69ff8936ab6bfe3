import { LIMITS } from '#domain';

// Parts of the bodies that a phone's queue writes. They are JSON Schema because it compiles to something much faster
// than yup; what a person typed in them is then read by the same domain rules as in the app's forms.

export const UUID = /^[0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12}$/;
export const WRITE_ID = /^[\w-]{1,64}$/;

export const isUuid = (text) => UUID.test(text);

/** ISO 8601 lets an offset end at its hours, as in +10, which `Date` can't read. */
export const withFullOffset = (time) => (/[+-]\d\d$/.test(time) ? `${time}:00` : time);

export const uuid = { type: 'string', pattern: UUID.source };
export const writeId = { type: 'string', pattern: WRITE_ID.source };
export const time = { type: 'string', format: 'date-time', maxLength: 40 };
export const flag = { type: 'boolean' };

export const typed = (description) => ({ description });
export const odometer = typed(`A whole number from 0 to ${LIMITS.odometer}`);

const orNull = ([name, schema]) => [name, schema.type ? { ...schema, nullable: true } : schema];

/** Many JSON libraries write null for a field that was left out, so every optional one takes it. */
export const objectOf = (required, optional = {}) => ({
  type: 'object',
  required: Object.keys(required),
  properties: { ...required, ...Object.fromEntries(Object.entries(optional).map(orNull)) },
});

export const listOf = (items, maxItems) => ({ type: 'array', maxItems, items });
