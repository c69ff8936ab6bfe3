import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Gives Android's back button to an overlay while `active`. */
export default function useDismissKey(active, onDismiss) {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!active) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}
