import { useMutation } from '@tanstack/react-query';

import { showFailure } from '../utils/toast';
import useActiveShift from './useActiveShift';
import useConfirm from './useConfirm';
import useRuntime from './useRuntime';
import useSession from './useSession';

/** The other companies that this phone number belongs to, and the way into one. */
export default function useOtherCompanies() {
  const { session } = useRuntime();
  const { member, memberships } = useSession();
  const { shift } = useActiveShift();
  const confirm = useConfirm();
  const entry = useMutation({ mutationFn: session.enterCompany, onError: showFailure });

  const mayLeave = () =>
    !shift ||
    confirm({
      title: 'Switch during your shift?',
      message: 'Your shift keeps running, but its location is not recorded until you switch back.',
      confirmLabel: 'Switch company',
    });

  return {
    others: memberships.filter(({ member_id }) => member_id !== member?.id),
    entering: entry.isPending,
    async enter(memberId) {
      if (await mayLeave()) entry.mutate(memberId);
    },
  };
}
