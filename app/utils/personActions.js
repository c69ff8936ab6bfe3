import { mayChangeMember } from '@prestart/domain';

export const ROLE_POWERS = Object.freeze({
  owner: 'An owner can also remove admins and delete the company.',
  admin: 'An admin gets alerts, and sees and manages the whole fleet.',
  driver: 'A driver does pre-starts, and sees only their own records.',
});

const ROLE_ICONS = { owner: 'key-outline', admin: 'shield-checkmark-outline', driver: 'person-outline' };

/**
 * @typedef {object} PersonAction something that an admin can do to a member or an invite
 * @property {'change'|'signOut'|'number'|'share'|'renew'|'revoke'} kind
 * @property {object} [change] the member's new role or `active`
 */

const DEACTIVATE = {
  kind: 'change',
  label: 'Deactivate',
  icon: 'person-remove-outline',
  effect: 'They lose access at once, and any shift ends. Their records stay.',
  change: { active: false },
  destructive: true,
};

const REACTIVATE = {
  kind: 'change',
  label: 'Reactivate',
  icon: 'person-add-outline',
  effect: 'They can sign in to this company again, with a new code.',
  change: { active: true },
};

const NEW_NUMBER = { kind: 'number', label: 'Change number', icon: 'call-outline', effect: 'They keep their records.' };

const SIGN_OUT = {
  kind: 'signOut',
  label: 'Sign out their devices',
  icon: 'phone-portrait-outline',
  effect: 'For a lost phone. Work already on it can still be sent for 48 hours.',
};

const SHARE = {
  kind: 'share',
  label: 'Share invite',
  icon: 'share-outline',
  effect: 'A message with the link to the app.',
};

export const RENEW = Object.freeze({ kind: 'renew', label: 'Renew', icon: 'refresh', effect: 'For another 7 days.' });

const REVOKE = {
  kind: 'revoke',
  label: 'Revoke invite',
  icon: 'close-circle-outline',
  effect: 'They can no longer join with it.',
  destructive: true,
};

/** @returns {PersonAction[]} what to offer `actor` for a member or an invite */
export function actionsFor(actor, person) {
  if (person.invited) return [person.expired ? RENEW : SHARE, REVOKE];
  if (!mayChangeMember(actor, person)) return [];
  if (!person.active) return person.phone ? [REACTIVATE, NEW_NUMBER] : [];

  const roles = Object.entries(ROLE_POWERS)
    .filter(([role]) => role !== person.role && mayChangeMember(actor, person, role))
    .map(([role, effect]) => ({
      kind: 'change',
      label: `Make ${role}`,
      icon: ROLE_ICONS[role],
      effect,
      change: { role },
    }));
  return person.id === actor.id ? roles : [...roles, NEW_NUMBER, SIGN_OUT, DEACTIVATE];
}
