import { signOutOtherDevices } from '../../services/api/account.service';
import { counted } from '../../utils/counted';
import { showFailure, showToast } from '../../utils/toast';
import useConfirm from '../common/useConfirm';
import useRemoteAction from '../common/useRemoteAction';
import useRuntime from '../common/useRuntime';
import useSession from '../common/useSession';
import useOutbox from '../outbox/useOutbox';
import useActiveShift from '../shifts/useActiveShift';

/** Signs out after a question that says what is left unfinished. */
export default function useSignOut() {
  const { session } = useRuntime();
  const { pendingCount, attentionCount } = useOutbox();
  const { shift } = useActiveShift();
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
