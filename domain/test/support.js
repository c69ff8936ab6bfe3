import fc from 'fast-check';

/** Checks a property on the same few hundred cases at every run. */
export const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 430, numRuns: 300 });

/** The message that a schema gives for some input, or null if it is valid. */
export function messageOf(schema, input) {
  try {
    schema.validateSync(input);
    return null;
  } catch (error) {
    return error.message;
  }
}
