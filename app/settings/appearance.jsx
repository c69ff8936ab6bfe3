import { createContext, use, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';

import { setNativeScheme } from './nativeScheme';

const STORAGE_KEY = 'appearance';

const AppearanceContext = createContext({ appearance: 'system', dark: false, setAppearance: () => {} });

/**
 * Keeps the choice of `system`, `light` or `dark` for this device. It draws nothing until the choice is read, so that
 * a driver in the dark never gets a white flash. A store that fails costs only the choice.
 * @param {{store: {getItem: Function, setItem: Function}}} props
 */
export function AppearanceProvider({ store, children }) {
  const [appearance, setChoice] = useState(null);
  // Read once, here: on the web, a component that re-renders during the system's change misses it.
  const system = useColorScheme();
  const dark = (appearance === 'system' ? system : appearance) === 'dark';

  useEffect(() => {
    store
      .getItem(STORAGE_KEY)
      .catch(() => null)
      .then((stored) => setChoice(stored ?? 'system'));
  }, [store]);

  useEffect(() => {
    if (appearance) setNativeScheme(appearance);
  }, [appearance]);

  const value = useMemo(() => {
    const setAppearance = (choice) => {
      setChoice(choice);
      store.setItem(STORAGE_KEY, choice).catch(() => {});
    };
    return { appearance, dark, setAppearance };
  }, [appearance, dark, store]);

  return appearance && <AppearanceContext value={value}>{children}</AppearanceContext>;
}

export const useAppearance = () => use(AppearanceContext);
