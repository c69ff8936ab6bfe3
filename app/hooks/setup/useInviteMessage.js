import { spacedPhone } from '@prestart/domain';

import { shareText } from '../../services/device/shareText';
import { isLoopback } from '../../utils/serverAddress';
import { showFailure, showToast } from '../../utils/toast';
import useSession from '../common/useSession';

/** What to send someone who has been invited. It grants nothing: they still sign in with a code. */
export default function useInviteMessage({ phone }) {
  const { company, server, public_url } = useSession();
  const address = public_url ?? server;
  const message = `${company.name} has invited you to Driver Pre-Start. Sign in with ${spacedPhone(phone)} and accept: ${address}/app/`;
  return {
    message,
    unreachable: isLoopback(address),
    share: () => shareText(message).then((copied) => copied && showToast({ title: 'Message copied' }), showFailure),
  };
}
