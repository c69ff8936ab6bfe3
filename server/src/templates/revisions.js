import { createHash } from 'node:crypto';

import { storedItem } from './items.js';

/** An item with no settings keeps the fingerprint that 1.0.0 gave it. */
const lineOf = ({ settings, ...columns }) => [...Object.values(columns), ...(settings ? [settings] : [])];

/** A fingerprint of a checklist's wording. Publishing leaves it as it is, and so does saving the same words again. */
export function revisionOf({ name, vehicle_type, items }) {
  const lines = items.map(storedItem).map(lineOf);
  return createHash('sha256')
    .update(JSON.stringify([name, vehicle_type, lines]))
    .digest('base64url')
    .slice(0, 22);
}

export const withRevision = (template) => ({ ...template, revision: revisionOf(template) });

/** Whether a write that names the revision it began from would act on wording that its sender hasn't seen. */
export const isOvertaken = (base, newest) => Boolean(base) && base !== revisionOf(newest);
