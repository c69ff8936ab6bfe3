import { useMutation } from '@tanstack/react-query';

import { showFailure, showToast } from '../../utils/toast';
import useRuntime from '../common/useRuntime';
import useSession from '../common/useSession';

/** For a deactivated member: asks the server whether that still holds. */
export default function useNoAccess() {
  const { session } = useRuntime();
  const { company } = useSession();
  const check = useMutation({
    mutationFn: () => session.refresh(),
    onError(error) {
      if (error.status === 403) showToast({ tone: 'neutral', title: 'Still no access' });
      // After a 401, the sign-in screen says why.
      else if (error.status !== 401) showFailure(error);
    },
  });
  return { companyName: company.name, checkAgain: check.mutate, checking: check.isPending };
}
