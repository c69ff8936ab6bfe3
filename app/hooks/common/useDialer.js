import { dial } from '../../services/device/dialer';
import { showFailure } from '../../utils/toast';

const call = (phone) => dial(phone).catch(showFailure);

/** Rings a number, or says why this device can't. */
export default function useDialer() {
  return call;
}
