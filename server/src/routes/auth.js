import { object } from 'yup';

import { SECOND, SPANS, passcodeSchema, phoneSchema } from '#domain';

import { sendPasscode } from '../auth/passcodes.js';
import { idField } from '../http/forms.js';
import { route } from '../http/route.js';
import { refuseUnlessMobile } from '../people/numbers.js';
import { signIn, signOut, signOutOtherDevices, switchCompany } from '../people/sessions.js';
import { refuseIfSignUpClosed } from '../people/signUp.js';

const switchSchema = object({ member_id: idField('member_id').required() });

export function authRoutes(app, deps) {
  app.post('/auth/otp/send', route('public', 'Send a passcode', { body: phoneSchema }), async ({ body, ip }) => {
    await refuseUnlessMobile(deps, body.phone);
    await refuseIfSignUpClosed(deps, body.phone);
    await sendPasscode(deps, { phone: body.phone, address: ip });
    return { phone: body.phone, resend_after_s: SPANS.codeResend / SECOND };
  });

  app.post('/auth/otp/verify', route('public', 'Sign in with a passcode', { body: passcodeSchema }), ({ body }) =>
    signIn(deps, body),
  );

  app.post(
    '/auth/switch',
    route('account', "Get a token for another of the caller's companies", { body: switchSchema }),
    ({ caller, body }) => switchCompany(deps, caller, body.member_id),
  );

  app.post('/auth/sign-out-others', route('account', "Sign out the caller's other devices"), async ({ caller }) => {
    await signOutOtherDevices(deps, caller);
    return { ok: true };
  });

  app.post('/auth/sign-out', route('account', 'Revoke this token', { deactivated: 'always' }), async ({ caller }) => {
    await signOut(deps, caller);
    return { ok: true };
  });
}
