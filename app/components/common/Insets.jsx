import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Tells what is inside that only the bottom edge is left to keep clear of, or with `docked` none at all. */
export default function Insets({ docked, children }) {
  const { bottom } = useSafeAreaInsets();
  const left = useMemo(() => ({ top: 0, left: 0, right: 0, bottom: docked ? 0 : bottom }), [docked, bottom]);
  return <SafeAreaInsetsContext value={left}>{children}</SafeAreaInsetsContext>;
}
