import { createContext, use, useEffect, useMemo, useState } from 'react';

const STORAGE_KEY = 'appearance';

const AppearanceContext = createContext({ appearance: 'system', setAppearance: () => {} });

/**
 * Keeps the choice of `system`, `light` or `dark` for this device. It draws nothing until the choice is read, so that
 * a driver in the dark never gets a white flash. A store that fails costs only the choice.
 * @param {{store: {getItem: Function, setItem: Function}}} props
 */
export function AppearanceProvider({ store, children }) {
  const [appearance, setChoice] = useState(null);

  useEffect(() => {
    store
      .getItem(STORAGE_KEY)
      .catch(() => null)
      .then((stored) => setChoice(stored ?? 'system'));
  }, [store]);

  const value = useMemo(() => {
    const setAppearance = (choice) => {
      setChoice(choice);
      store.setItem(STORAGE_KEY, choice).catch(() => {});
    };
    return { appearance, setAppearance };
  }, [appearance, store]);

  return appearance && <AppearanceContext value={value}>{children}</AppearanceContext>;
}

export const useAppearance = () => use(AppearanceContext);
