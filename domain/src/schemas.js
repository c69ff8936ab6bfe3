import { object } from 'yup';

import { choiceField, codeField, flagField, lineField, phoneField, requiredLine, requiredParagraph } from './fields.js';
import { LIMITS } from './limits.js';
import { METERS } from './odometer.js';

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

/** A number that a member types, which may be in the company's national form. `toE164` and `mobileProblem` read it. */
const memberPhone = () => requiredLine('Phone number', LIMITS.name);

export const numberSchema = object({ phone: memberPhone() });

export const newNumberSchema = object({ phone: memberPhone(), code: codeField() });

export const inviteSchema = object({
  phone: memberPhone(),
  role: choiceField('Role', ['admin', 'driver']).required('Role is required.'),
  display_name: personName().nullable(),
});

export const memberChangeSchema = object({ role: choiceField('Role', ROLES), active: flagField('Active') });

export const vehicleSchema = object({
  registration: requiredLine('Registration', LIMITS.registration),
  name: lineField('Name', LIMITS.name),
  type: lineField('Type', LIMITS.vehicleType),
  towed: flagField('Towed'),
  meter: choiceField('Meter', METERS).nullable(),
  archived: flagField('Archived'),
});

export const adminEndSchema = object({ reason: requiredParagraph('Reason', LIMITS.note) });
