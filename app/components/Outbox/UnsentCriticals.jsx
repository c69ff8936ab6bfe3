import { WORDS } from '@prestart/domain';

import { useUnsentCriticals } from '../../hooks/outbox/useUnsentWork';
import { Notice } from '../common';

/** For the screens of someone who has lost access, whose Critical fault may have no way to the office. */
export default function UnsentCriticals() {
  return useUnsentCriticals().map((registration) => (
    <Notice
      key={registration}
      tone="error"
      title={WORDS.vehicleUnfit}
      message={`The office has not been told of a Critical fault on ${registration}. Do not drive it, and call an admin.`}
    />
  ));
}
