import { object } from 'yup';

import {
  choiceField,
  codeField,
  flagField,
  lineField,
  odometerField,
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

export const startOdometerSchema = object({ odometer: odometerField('Odometer') });

export const endOdometerSchema = (startOdometer) =>
  object({
    end_odometer: odometerField('End odometer').min(
      startOdometer,
      `End odometer must be at least the start reading, ${groupDigits(startOdometer)}.`,
    ),
  });

export const adminEndSchema = object({ reason: requiredParagraph('Reason', LIMITS.note) });

/** Mends one or both of a shift's readings. `shift` has them as they stand. */
export const correctionSchema = (shift) =>
  object({
    start_odometer: odometerField('Start reading').optional(),
    end_odometer: odometerField('End reading').optional(),
    reason: requiredParagraph('Reason', LIMITS.note),
  }).test('readings', ({ start_odometer, end_odometer }, { createError }) => {
    const refuse = (path, message) => createError({ path, message });
    const [start, end] = [start_odometer ?? shift.start_odometer, end_odometer ?? shift.end_odometer];
    if ((start_odometer ?? end_odometer) == null) return refuse('start_odometer', 'Give the right reading.');
    if (end == null) return true;
    if (shift.end_at == null) return refuse('end_odometer', 'This shift has not ended, so it has no end reading.');
    if (!(end < start)) return true;
    return end_odometer == null
      ? refuse('start_odometer', `Start reading must be at most the end reading, ${groupDigits(end)}.`)
      : refuse('end_odometer', `End reading must be at least the start reading, ${groupDigits(start)}.`);
  });
