import Toast from 'react-native-toast-message';

/** A brief message at the top of the screen. With `onPress` it can be tapped, and stays longer. */
export function showToast({ title, message, tone = 'success', icon, onPress }) {
  Toast.show({
    type: 'notice',
    visibilityTime: onPress || tone === 'error' ? 6000 : 3000,
    props: { title, message, tone, icon, onPress },
  });
}

/** For an action with no form to show its error beside. */
export const showFailure = (error) => showToast({ tone: 'error', title: error.message });

export const hideToast = () => Toast.hide();
