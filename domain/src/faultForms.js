import { number, object } from 'yup';

import { DEFECT_STATUSES, OUTCOMES, SEVERITIES } from './faults.js';
import { choiceField, dateField, optionalLine, paragraphField, requiredParagraph } from './fields.js';
import { LIMITS } from './limits.js';

// What a driver reports of a fault, and what an admin decides about it.

export const faultSchema = object({
  description: requiredParagraph('Description', LIMITS.description),
  severity: choiceField('Severity', SEVERITIES).required('Severity is required.'),
});

const WHOLE_REVISION = 'base_revision must be a whole number.';
const baseRevision = () => number().typeError(WHOLE_REVISION).integer(WHOLE_REVISION);

const requiredIf = (field, other, value, message) =>
  field.when(other, { is: value, then: (it) => it.required(message) });

export const defectStepSchema = object({
  status: choiceField('Status', DEFECT_STATUSES).required('Status is required.'),
  base_revision: baseRevision(),
  resolution_note: requiredIf(
    paragraphField('Resolution note', LIMITS.note).nullable(),
    'status',
    'resolved',
    'Resolution note is required.',
  ),
  outcome: choiceField('Outcome', OUTCOMES).default('repaired'),
  repaired_by: optionalLine('Work done by', LIMITS.name),
  job_ref: optionalLine('Job number', LIMITS.name),
  duplicate_of: requiredIf(
    optionalLine('Fault that it repeats', LIMITS.name),
    'outcome',
    'duplicate',
    'Choose the fault that this one repeats.',
  ),
});

export const faultEventSchema = object({
  kind: choiceField('Kind', ['note', 'regrade', 'defer']).required('Kind is required.'),
  base_revision: baseRevision(),
  note: paragraphField('Note', LIMITS.note).when('kind', ([kind], note) =>
    note.required(kind === 'note' ? 'Note is required.' : 'Reason is required.'),
  ),
  severity: requiredIf(choiceField('Severity', SEVERITIES).nullable(), 'kind', 'regrade', 'Severity is required.'),
  until: requiredIf(dateField('Date'), 'kind', 'defer', 'Date is required.'),
});
