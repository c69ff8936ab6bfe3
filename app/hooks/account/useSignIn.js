import { codeField, passcodeSchema, phoneSchema, SECOND, SPANS, toE164 } from '@prestart/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import useForm from '../common/useForm';
import useNow from '../common/useNow';
import useRuntime from '../common/useRuntime';

const EXPIRED = 'That code has expired. Ask for a new one.';

/** The two steps of signing in, with the waits between codes and the lock after too many wrong ones. */
export default function useSignIn() {
  const { session, clock } = useRuntime();
  const tick = useNow(SECOND / 2);
  const [sent, setSent] = useState(null);
  const [lock, setLock] = useState(null);

  // The sixth digit submits, so a tap on Sign in just after would spend a second attempt on the same wrong code.
  const [refusal, setRefusal] = useState(null);

  const waitOf = (ms) => ({ from: clock.now(), ms });
  const secondsLeft = (wait) => (wait ? Math.max(Math.ceil((wait.ms - Math.max(tick - wait.from, 0)) / SECOND), 0) : 0);

  function noteLock(error, phone) {
    if (error.code !== 'locked') return false;
    setLock({ phone, ...waitOf(error.retryAfterS * SECOND) });
    setSent(null);
    return true;
  }

  async function send(phone) {
    try {
      await session.sendCode(phone);
      setSent({ phone, ...waitOf(SPANS.codeResend) });
    } catch (error) {
      // A code went out moments ago and is still good, so it is asked for all the same.
      const justSent = error.code === 'too_soon' && error.retryAfterS * SECOND <= SPANS.codeResend;
      if (justSent) setSent({ phone, ...waitOf(error.retryAfterS * SECOND) });
      else if (!noteLock(error, phone)) throw error;
    }
    codeForm.resetForm({ values: { phone, code: '' } });
  }

  const phoneForm = useForm({
    initialValues: { phone: '' },
    schema: phoneSchema,
    onSubmit: ({ phone }) => send(phone),
  });

  const codeForm = useForm({
    initialValues: { phone: '', code: '' },
    schema: passcodeSchema,
    async onSubmit({ phone, code }) {
      if (refusal?.code === code) throw refusal.error;
      try {
        await session.verifyCode(phone, code);
      } catch (error) {
        if (error.code === 'wrong_code') setRefusal({ code, error });
        if (!noteLock(error, phone)) throw error;
      }
    },
  });

  const resend = useMutation({
    mutationFn: () => send(sent.phone),
    onError: (error) => codeForm.setStatus(error.message),
  });

  return {
    phoneForm,
    codeForm,
    sentTo: sent?.phone,
    resendIn: secondsLeft(sent),
    lockedFor: lock?.phone === toE164(phoneForm.values.phone) ? secondsLeft(lock) : 0,
    expiry: sent && tick - sent.from > SPANS.codeLife ? EXPIRED : null,
    resend: resend.mutate,
    resending: resend.isPending,
    changeNumber: () => setSent(null),
    /** The sixth digit signs in, which saves a gloved tap. */
    typeCode(text) {
      codeForm.setFieldValue('code', text, false);
      codeForm.setErrors({});
      setRefusal(null);
      if (codeField().isValidSync(text)) codeForm.submit();
    },
  };
}
