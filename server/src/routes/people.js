import { object } from 'yup';

import {
  SEVERITIES,
  choiceField,
  companySchema,
  flagField,
  inviteSchema,
  memberChangeSchema,
  nameSchema,
  newNumberSchema,
  numberSchema,
  optionalLine,
  SECOND,
  SPANS,
} from '#domain';

import { readSubscription, WEB_PUSH, webPushKeys } from '../gateways/webPush.js';
import { zoneNames } from '../core/zones.js';
import { withClientId } from '../http/forms.js';
import { sendOnce } from '../http/idempotency.js';
import { route } from '../http/route.js';
import { changeCompany, createCompany, deleteCompany } from '../people/companies.js';
import { acceptInvite, createInvite, listInvites, revokeInvite } from '../people/invites.js';
import { changeSelf, deleteAccount, describeCaller, forgetDevice } from '../people/me.js';
import { changeMember, changeNumberOf, listMembers, signOutDevicesOf } from '../people/members.js';
import { changeOwnNumber, sendCodeToNewNumber } from '../people/numberChanges.js';

/** Well under what an entry of a PostgreSQL index can hold. */
const PUSH_TOKEN_BYTES = 1024;

const selfSchema = object({
  display_name: nameSchema.fields.display_name.optional().min(1, 'Name is required.'),
  notify_fault: flagField('notify_fault'),
  notify_shift: flagField('notify_shift'),
  shift_exceptions_only: flagField('shift_exceptions_only'),
  text_min_severity: choiceField('text_min_severity', SEVERITIES),
  push_token: optionalLine('push_token', PUSH_TOKEN_BYTES)
    .test(
      'bytes',
      `push_token must be ${PUSH_TOKEN_BYTES} bytes or fewer.`,
      (token) => Buffer.byteLength(token ?? '') <= PUSH_TOKEN_BYTES,
    )
    .test(
      'subscription',
      'push_token must be a Web Push subscription whose endpoint is HTTPS on a public address.',
      (token, { parent }) => parent.push_platform !== WEB_PUSH || token === null || Boolean(readSubscription(token)),
    ),
  push_platform: choiceField('push_platform', ['ios', 'android', 'web', WEB_PUSH, 'install']).nullable(),
});

const companyChangeSchema = object({
  name: companySchema.fields.name.optional().min(1, 'Company name is required.'),
  timezone: companySchema.fields.timezone.optional().min(1, 'Time zone is required.'),
});

function selfRoutes(app, deps) {
  app.get('/me', route('account', 'The caller, with their companies and invites'), ({ caller }) =>
    describeCaller(deps, caller),
  );

  app.patch('/me', route('member', 'Change name, toggles or device', { body: selfSchema }), ({ caller, body }) =>
    changeSelf(deps, caller, body),
  );

  app.get('/me/web-push', route('member', 'The key that a browser subscribes with, if Web Push is on'), async () => ({
    public_key: deps.config.webPushContact && (await webPushKeys(deps.db)).publicKey,
  }));

  app.post(
    '/me/phone/code',
    route('member', 'Send a passcode to a new number', { body: numberSchema }),
    async ({ caller, body, ip }) => ({
      phone: await sendCodeToNewNumber(deps, caller, { phone: body.phone, address: ip }),
      resend_after_s: SPANS.codeResend / SECOND,
    }),
  );

  app.put(
    '/me/phone',
    route('member', 'Move to a new number with its passcode', { body: newNumberSchema }),
    async ({ caller, body }) => ({ phone: await changeOwnNumber(deps, caller, body) }),
  );

  app.delete('/me', route('account', "Delete the caller's account"), async ({ caller }) => {
    await deleteAccount(deps, caller);
    return { ok: true };
  });

  app.delete(
    '/me/device',
    route('account', 'Stop alerts to this device', { deactivated: 'always' }),
    async ({ caller }) => {
      await forgetDevice(deps, caller);
      return { ok: true };
    },
  );
}

function companyRoutes(app, deps) {
  const zones = { items: zoneNames() };
  app.get('/timezones', route('account', 'Time zone names'), () => zones);

  app.post(
    '/companies',
    route('account', 'Create a company', { body: withClientId(companySchema) }),
    async ({ caller, body }, reply) => sendOnce(reply, await createCompany(deps, caller, body)),
  );

  app.patch(
    '/companies/:id',
    route('owner', "Correct the company's name or time zone", { body: companyChangeSchema }),
    ({ caller, params, body }) => changeCompany(deps, caller, params.id, body),
  );

  app.delete(
    '/companies/:id',
    route('owner', 'Delete the company and all its records', { body: companySchema.pick(['name']) }),
    ({ caller, params, body }) => deleteCompany(deps, caller, params.id, body),
  );
}

function memberRoutes(app, deps) {
  app.get('/members', route('admin', "The company's people"), async ({ caller }) => ({
    items: await listMembers(deps, caller),
  }));

  app.patch(
    '/members/:id',
    route('admin', 'Change a role, deactivate or bring back', { body: memberChangeSchema }),
    ({ caller, params, body }) => changeMember(deps, caller, params.id, body),
  );

  app.put(
    '/members/:id/phone',
    route('admin', 'Move a member to a new number', { body: numberSchema }),
    ({ caller, params, body }) => changeNumberOf(deps, caller, params.id, body.phone),
  );

  app.post('/members/:id/sign-out', route('admin', "Sign out all of a member's devices"), ({ caller, params }) =>
    signOutDevicesOf(deps, caller, params.id),
  );
}

function inviteRoutes(app, deps) {
  const filters = object({ include_expired: flagField('include_expired') });
  app.get('/invites', route('admin', 'Pending invites', { query: filters }), async ({ caller, query }) => ({
    items: await listInvites(deps, caller, query),
  }));

  app.post(
    '/invites',
    route('admin', 'Invite a phone number', { body: withClientId(inviteSchema) }),
    async ({ caller, body }, reply) => sendOnce(reply, await createInvite(deps, caller, body)),
  );

  app.delete('/invites/:id', route('admin', 'Withdraw an invite'), ({ caller, params }) =>
    revokeInvite(deps, caller, params.id),
  );

  app.post(
    '/invites/:id/accept',
    route('account', 'Join a company', { body: inviteSchema.pick(['display_name']) }),
    async ({ caller, params, body }, reply) => sendOnce(reply, await acceptInvite(deps, caller, params.id, body)),
  );
}

export function peopleRoutes(app, deps) {
  for (const routes of [selfRoutes, companyRoutes, memberRoutes, inviteRoutes]) routes(app, deps);
}
