import { useEffect } from 'react';

import useSession from '../../hooks/useSession';
import { crashReporter } from '../../services/crash/crashReporter';

/** Tags crash reports with the member and company that are signed in. */
export default function CrashKeysStarter() {
  const { member } = useSession();
  const memberId = member?.id ?? null;
  const companyId = member?.company_id ?? null;
  useEffect(() => void crashReporter.identify({ memberId, companyId }), [memberId, companyId]);
  return null;
}
