import { LIMITS, requiredLine } from '@prestart/domain';
import { useSelector } from 'react-redux';
import { object } from 'yup';

import { selectActiveShift } from '../../redux/selectors';
import { signOutOtherDevices } from '../../services/api/account.service';
import { counted } from '../../utils/counted';
import { showFailure, showToast } from '../../utils/toast';
import useConfirm from '../common/useConfirm';
import useForm from '../common/useForm';
import useRemoteAction from '../common/useRemoteAction';
import useRuntime from '../common/useRuntime';
import useSession from '../common/useSession';
import useUnsentWork from '../outbox/useUnsentWork';

/** Signs out after a question that says what is left unfinished. */
export function useSignOut() {
  const { session } = useRuntime();
  const { pendingCount, attentionCount } = useUnsentWork();
  const shift = useSelector(selectActiveShift);
  const deactivated = useSession().status === 'noAccess';
  const confirm = useConfirm();

  return async () => {
    const message = [
      pendingCount > 0 &&
        `The office does not have ${counted(pendingCount, 'item')} of yours yet. Unsent work stays on this phone, and is sent as you when there is a connection${deactivated ? ', for up to 48 hours after your deactivation' : ''}.`,
      pendingCount > 0 && deactivated && 'Work from after your deactivation may wait until an admin brings you back.',
      attentionCount > 0 && !deactivated && 'What needs attention may have to wait until you sign in again.',
      shift && !deactivated && 'Your shift keeps running, but its location is no longer recorded.',
      'You will need a connection and a new code to sign in again.',
    ];
    const agreed = await confirm({
      title: 'Sign out?',
      message: message.filter(Boolean).join('\n\n'),
      confirmLabel: 'Sign out',
    });
    if (agreed) await session.signOut().catch(showFailure);
  };
}

/** For a lost phone: signs this number out everywhere but here. */
export function useSignOutElsewhere() {
  const confirm = useConfirm();
  const { mutate } = useRemoteAction(signOutOtherDevices, {
    onSuccess: () => showToast({ title: 'Your other devices are signed out' }),
    onError: showFailure,
  });
  return async () => {
    const agreed = await confirm({
      title: 'Sign out your other devices?',
      message: 'Each needs a new code to sign in. For 48 hours they can still send work that was already on them.',
      confirmLabel: 'Sign them out',
    });
    if (agreed) mutate();
  };
}

/** Deletes the account, after saying what goes and what stays. A refusal stays up until it has been read. */
export function useAccountDeletion() {
  const { session } = useRuntime();
  const shift = useSelector(selectActiveShift);
  const confirm = useConfirm();
  return async () => {
    const agreed = await confirm({
      title: 'Delete your account?',
      message: `${shift ? 'Your shift ends now, with no end reading. ' : ''}Your phone number is erased from every company, and all your devices are signed out. Pre-starts, faults and shifts stay in company records under your name. This cannot be undone.`,
      confirmLabel: 'Delete my account',
      destructive: true,
    });
    if (!agreed) return;
    try {
      await session.deleteAccount();
      showToast({ title: 'Account deleted' });
    } catch ({ message }) {
      await confirm({ title: 'Your account was not deleted', message, confirmLabel: 'OK', cancelLabel: null });
    }
  };
}

const companyNameSchema = object({ name: requiredLine('Company name', LIMITS.name) });

/** The form in which an owner types the company's name to delete it. */
export function useCompanyDeletion(company) {
  const { session } = useRuntime();
  return useForm({
    initialValues: { name: '' },
    schema: companyNameSchema,
    async onSubmit({ name }) {
      await session.deleteCompany(name);
      showToast({ title: `${company.name} deleted` });
    },
  });
}
