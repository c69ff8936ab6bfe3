import { isAdminRole } from './schemas.js';

/** Whether `actor` may change a member, leaving them with `role`. Admins manage drivers; the rest is an owner's to do. */
export function mayChangeMember(actor, member, role = member.role) {
  const needsOwner = isAdminRole(member.role) || role === 'owner';
  return needsOwner ? actor.role === 'owner' : isAdminRole(actor.role);
}
