import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Calls back when the phone joins or leaves a network. That is a hint to try the server, and never stops a request. */
export function onNetworkChange(listener) {
  // Left on, NetInfo would probe a Google host. The connection monitor asks our own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(listener);
}

/** Calls back with true when the app comes to the front, and false when it goes behind. */
export function onForegroundChange(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}
