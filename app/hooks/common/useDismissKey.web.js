import { useEffect, useEffectEvent } from 'react';

/** Gives the Escape key to an overlay while `active`. */
export default function useDismissKey(active, onDismiss) {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!active) return undefined;
    const onKey = (event) => event.key === 'Escape' && dismiss();
    document.addEventListener('keyup', onKey);
    return () => document.removeEventListener('keyup', onKey);
  }, [active]);
}
