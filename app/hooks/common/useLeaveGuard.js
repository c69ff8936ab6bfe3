import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import useConfirm from './useConfirm';
import useUnloadWarning from './useUnloadWarning';

export const DISCARD_QUESTION = Object.freeze({
  title: 'Discard your changes?',
  message: 'They have not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
});

/**
 * Asks before a screen with unsaved changes is left, by any route.
 * @returns {() => void} goes back without asking, for after a save
 */
export default function useLeaveGuard(unsaved) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  useUnloadWarning(unsaved);
  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await confirm(DISCARD_QUESTION))) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
    if (navigation.isFocused()) navigation.goBack();
  };
}
