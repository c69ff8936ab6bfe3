import { isAdminRole } from '@prestart/domain';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import useRuntime from './useRuntime';
import { selectAccount } from '../../redux/sessionSlice';

const NOBODY = {
  phone: null,
  member: null,
  company: null,
  memberships: [],
  invites: [],
  contacts: [],
  may_create_company: true,
};

function statusOf(details) {
  if (!details) return 'signedOut';
  if (details.state === 'deactivated') return 'noAccess';
  return details.me.member ? 'member' : 'newcomer';
}

/** Who is signed in, as last loaded from the server. `notice` says why they were signed out, if they didn't ask. */
export default function useSession() {
  const { session } = useRuntime();
  const account = useSelector(selectAccount);
  const details = useSelector((state) => state.session.accounts[account]);
  const notice = useSelector((state) => state.session.notice);
  // A member's token goes only to the server that issued it, even while the phone is moving to another.
  const server = useSelector(() => details?.server ?? session.server());

  return useMemo(() => {
    const me = { ...NOBODY, ...details?.me };
    return { ...me, status: statusOf(details), isAdmin: isAdminRole(me.member?.role), account, server, notice };
  }, [account, details, notice, server]);
}
