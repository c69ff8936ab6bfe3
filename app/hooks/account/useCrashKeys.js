import { useEffect } from 'react';

import { crashReporter } from '../../services/crash/crashReporter';
import useSession from '../common/useSession';

/** Tags crash reports with the member and company that are signed in. */
export default function useCrashKeys() {
  const { member } = useSession();
  const memberId = member?.id ?? null;
  const companyId = member?.company_id ?? null;
  useEffect(() => void crashReporter.identify({ memberId, companyId }), [memberId, companyId]);
}
