import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';

import { selectDrafts } from '../../redux/draftsSlice';
import { activate, newRelease } from '../../services/webApp/releases';
import useRuntime from '../common/useRuntime';

const isChecking = (state) => Boolean(selectDrafts(state).draft);
const isSheetOpen = () => Boolean(document.querySelector('[aria-modal=true]'));

/**
 * For a screen that holds no typing. Starts a new release of the web app by `update`, or by itself when the page is
 * put away on this screen. Neither happens during a check, with a sheet open, or before everything is saved.
 */
export default function useNewRelease() {
  const worker = useSyncExternalStore(newRelease.subscribe, newRelease.get);
  const { store, save } = useRuntime();
  const navigation = useNavigation();
  const checking = useSelector(isChecking);

  const update = useCallback(async () => {
    const isAtRest = () => navigation.isFocused() && !isChecking(store.getState()) && !isSheetOpen();
    if (!isAtRest()) return;
    await activate(worker);
    if ((await save()) && isAtRest()) location.reload();
  }, [worker, navigation, store, save]);

  useEffect(() => {
    if (!worker) return undefined;
    const updateIfHidden = () => document.hidden && update();
    document.addEventListener('visibilitychange', updateIfHidden);
    return () => document.removeEventListener('visibilitychange', updateIfHidden);
  }, [worker, update]);

  return { isReady: Boolean(worker) && !checking, update };
}
