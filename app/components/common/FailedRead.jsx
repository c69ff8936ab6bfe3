import { WORDS } from '@prestart/domain';

import NothingHere from './NothingHere';

/** Why something could not be loaded, with a retry where one could help. */
export default function FailedRead({ error, onRetry }) {
  if (error.status === 403) {
    return (
      <NothingHere
        icon="lock-closed-outline"
        tone="neutral"
        title={WORDS.noAccess}
        message="Ask an admin of your company if you need to see this."
      />
    );
  }
  return (
    <NothingHere
      icon={error.offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={error.offline ? 'neutral' : 'error'}
      title={error.offline ? 'Not on this phone yet' : 'This could not be loaded'}
      message={error.message}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}
