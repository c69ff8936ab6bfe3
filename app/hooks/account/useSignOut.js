import { counted } from '../../utils/counted';
import { showFailure } from '../../utils/toast';
import useConfirm from '../common/useConfirm';
import useRuntime from '../common/useRuntime';
import useOutbox from '../outbox/useOutbox';
import useActiveShift from '../shifts/useActiveShift';

/** Signs out after a question that says what is left unfinished. */
export default function useSignOut() {
  const { session } = useRuntime();
  const { pendingCount, attentionCount } = useOutbox();
  const { shift } = useActiveShift();
  const confirm = useConfirm();

  return async () => {
    const message = [
      pendingCount > 0 &&
        `The office does not have ${counted(pendingCount, 'item')} of yours yet. Unsent work stays on this phone, and is sent as you when there is a connection.`,
      attentionCount > 0 && 'What needs attention may have to wait until you sign in again.',
      shift && 'Your shift keeps running, but its location is no longer recorded.',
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
