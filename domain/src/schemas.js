import { array, object } from 'yup';

import { DEFECT_STATUSES, SEVERITIES } from './faults.js';
import {
  choiceField,
  codeField,
  flagField,
  lineField,
  odometerField,
  optionalLine,
  paragraphField,
  phoneField,
  requiredLine,
  requiredParagraph,
} from './fields.js';
import { LIMITS } from './limits.js';
import { groupDigits } from './odometer.js';

// One schema a form. The app's forms and the server's routes validate with the same ones.

export const ROLES = Object.freeze(['owner', 'admin', 'driver']);

export const isAdminRole = (role) => role === 'owner' || role === 'admin';

const personName = () => lineField('Name', LIMITS.name);

export const phoneSchema = object({ phone: phoneField() });

export const passcodeSchema = object({ phone: phoneField(), code: codeField() });

export const nameSchema = object({ display_name: personName().required('Name is required.') });

export const companySchema = object({
  name: requiredLine('Company name', LIMITS.name),
  timezone: requiredLine('Time zone', LIMITS.name),
  display_name: personName().nullable(),
});

export const inviteSchema = object({
  phone: phoneField(),
  role: choiceField('Role', ['admin', 'driver']).required('Role is required.'),
  display_name: personName().nullable(),
});

export const memberChangeSchema = object({ role: choiceField('Role', ROLES), active: flagField('Active') });

export const vehicleSchema = object({
  registration: requiredLine('Registration', LIMITS.registration),
  name: lineField('Name', LIMITS.name),
  type: lineField('Type', LIMITS.vehicleType),
  archived: flagField('Archived'),
});

export const templateItemSchema = object({
  key: optionalLine('Key', LIMITS.name),
  section: requiredLine('Section', LIMITS.section),
  label: requiredLine('Item', LIMITS.label),
  hint: optionalLine('What to look for', LIMITS.hint),
  required: flagField('Required').default(true),
  allow_na: flagField('Allow N/A').default(false),
});

export const templateSchema = object({
  name: requiredLine('Checklist name', LIMITS.name),
  vehicle_type: optionalLine('Vehicle type', LIMITS.vehicleType),
  items: array(templateItemSchema)
    .typeError('Items must be a list.')
    .required('Items must be a list.')
    .max(LIMITS.templateItems, `A checklist holds at most ${LIMITS.templateItems} items.`),
});

export const startOdometerSchema = object({ odometer: odometerField('Odometer') });

export const endOdometerSchema = (startOdometer) =>
  object({
    end_odometer: odometerField('End odometer').min(
      startOdometer,
      `End odometer must be at least the start reading, ${groupDigits(startOdometer)}.`,
    ),
  });

export const adminEndSchema = object({ reason: requiredParagraph('Reason', LIMITS.note) });

export const faultSchema = object({
  description: requiredParagraph('Description', LIMITS.description),
  severity: choiceField('Severity', SEVERITIES).required('Severity is required.'),
});

export const defectStepSchema = object({
  status: choiceField('Status', DEFECT_STATUSES).required('Status is required.'),
  resolution_note: paragraphField('Resolution note', LIMITS.note)
    .nullable()
    .when('status', { is: 'resolved', then: (note) => note.required('Resolution note is required.') }),
});
