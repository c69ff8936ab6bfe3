import { SECOND } from '@prestart/domain';
import { useIsFocused } from '@react-navigation/native';

/** A read's `refetchInterval` for positions, which arrive with no alert. It rests while the screen is covered. */
export default function useLiveInterval() {
  return useIsFocused() && 15 * SECOND;
}
