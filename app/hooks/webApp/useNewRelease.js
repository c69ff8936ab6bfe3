import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import { selectDrafts } from '../../redux/draftsSlice';
import { activate, newRelease } from '../../services/webApp/releases';
import useRuntime from '../common/useRuntime';

const isSheetOpen = () => Boolean(document.querySelector('[aria-modal=true]'));

/**
 * For a screen that holds no typing. Starts a new release of the web app by `update`, or by itself when the page is
 * put away with no check unfinished. Neither happens from another screen, with a sheet open, or before all is saved.
 */
export default function useNewRelease() {
  const worker = useSyncExternalStore(newRelease.subscribe, newRelease.get);
  const { store, save } = useRuntime();
  const navigation = useNavigation();
  const [isUpdating, setUpdating] = useState(false);

  const update = useCallback(async () => {
    const isIdle = () => navigation.isFocused() && !isSheetOpen();
    if (!isIdle()) return;
    setUpdating(true);
    await activate(worker);
    if ((await save()) && isIdle()) location.reload();
    else setUpdating(false);
  }, [worker, navigation, save]);

  useEffect(() => {
    if (!worker) return undefined;
    const updateIfHidden = () => document.hidden && !selectDrafts(store.getState()).draft && update();
    document.addEventListener('visibilitychange', updateIfHidden);
    return () => document.removeEventListener('visibilitychange', updateIfHidden);
  }, [worker, store, update]);

  return { isReady: Boolean(worker), isUpdating, update };
}
