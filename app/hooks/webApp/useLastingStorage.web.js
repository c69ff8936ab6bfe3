import { useEffect } from 'react';

import { askToKeepStorage } from '../../services/webApp/installing';
import useSession from '../common/useSession';

/** Asks the browser to keep what the app stores, once there is a member whose work could be lost. */
export default function useLastingStorage() {
  const isMember = useSession().status === 'member';
  useEffect(() => {
    if (isMember) askToKeepStorage();
  }, [isMember]);
}
