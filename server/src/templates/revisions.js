import { createHash } from 'node:crypto';

/** A fingerprint of a checklist's wording. Publishing leaves it as it is, and so does saving the same words again. */
export function revisionOf({ name, vehicle_type, items }) {
  const lines = items.map((item) => [item.key, item.section, item.label, item.hint, item.required, item.allow_na]);
  return createHash('sha256')
    .update(JSON.stringify([name, vehicle_type, lines]))
    .digest('base64url')
    .slice(0, 22);
}

export const withRevision = (template) => ({ ...template, revision: revisionOf(template) });

/** Whether a write that names the revision it began from would act on wording that its sender hasn't seen. */
export const isOvertaken = (base, newest) => Boolean(base) && base !== revisionOf(newest);
