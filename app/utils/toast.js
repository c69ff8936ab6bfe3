import Toast from 'react-native-toast-message';

let shown = 0;

/**
 * A brief message at the top of the screen. With `onPress` it can be tapped, and stays longer.
 * @returns {() => boolean} whether no other has replaced it
 */
export function showToast({ title, message, tone = 'success', icon, onPress }) {
  Toast.show({
    type: 'notice',
    visibilityTime: onPress || tone === 'error' ? 6000 : 3000,
    props: { title, message, tone, icon, onPress },
  });
  const number = (shown += 1);
  return () => number === shown;
}

/** For an action with no form to show its error beside. */
export const showFailure = (error) => showToast({ tone: 'error', title: error.message });

export const hideToast = () => Toast.hide();
