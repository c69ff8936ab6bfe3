import { mayChangeMember } from '@prestart/domain';

export const ROLE_POWERS = Object.freeze({
  owner: 'An owner can also remove admins and delete the company.',
  admin: 'An admin gets alerts, and sees and manages the whole fleet.',
  driver: 'A driver does pre-starts, and sees only their own records.',
});

const ROLE_ICONS = { owner: 'key-outline', admin: 'shield-checkmark-outline', driver: 'person-outline' };

const DEACTIVATE = {
  label: 'Deactivate',
  icon: 'person-remove-outline',
  effect: 'They lose access at once, and any shift ends. Their records stay.',
  change: { active: false },
  destructive: true,
};

const REACTIVATE = {
  label: 'Reactivate',
  icon: 'person-add-outline',
  effect: 'They can sign in to this company again.',
  change: { active: true },
};

/** The changes to offer `actor` for a member. */
export function memberChanges(actor, member) {
  if (!mayChangeMember(actor, member)) return [];
  if (!member.active) return member.phone ? [REACTIVATE] : [];

  const roles = Object.entries(ROLE_POWERS)
    .filter(([role]) => role !== member.role && mayChangeMember(actor, member, role))
    .map(([role, effect]) => ({ label: `Make ${role}`, icon: ROLE_ICONS[role], effect, change: { role } }));
  return member.id === actor.id ? roles : [...roles, DEACTIVATE];
}
