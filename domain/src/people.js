import { object } from 'yup';

import { codeField, requiredLine } from './fields.js';
import { LIMITS } from './limits.js';
import { inviteSchema, isAdminRole } from './schemas.js';

/** A number that a member types, which may be in the company's national form. `toE164` and `mobileProblem` read it. */
const memberPhone = () => requiredLine('Phone number', LIMITS.name);

export const numberSchema = object({ phone: memberPhone() });

export const newNumberSchema = object({ phone: memberPhone(), code: codeField() });

export const newInviteSchema = inviteSchema.shape({ phone: memberPhone() });

/** Whether `actor` may change a member, leaving them with `role`. Admins manage drivers; the rest is an owner's to do. */
export function mayChangeMember(actor, member, role = member.role) {
  const needsOwner = isAdminRole(member.role) || role === 'owner';
  return needsOwner ? actor.role === 'owner' : isAdminRole(actor.role);
}
