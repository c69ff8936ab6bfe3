import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import useConfirm from './useConfirm';
import useUnloadWarning from './useUnloadWarning';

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
    const leave =
      saved.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'They have not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
    navigation.goBack();
  };
}
