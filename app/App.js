import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Provider } from 'react-redux';

import { AppFrame } from './components/common';
import CrashBoundary from './components/Crash/CrashBoundary';
import HaltedScreen from './components/Crash/HaltedScreen';
import AlertStarter from './components/Starters/AlertStarter';
import CrashKeysStarter from './components/Starters/CrashKeysStarter';
import TrackingStarter from './components/Starters/TrackingStarter';
import useLaunch from './hooks/useLaunch';
import useRuntime, { RuntimeContext } from './hooks/useRuntime';
import useSession from './hooks/useSession';
import { openScreen } from './navigation/outsideNavigation';
import RootNavigator from './navigation/RootNavigator';
import { keyValueStore } from './services/device/keyValueStore';
import { AppearanceProvider } from './settings/appearance';

function Shell() {
  const { account, status } = useSession();
  const { queryClient } = useRuntime();
  return (
    <QueryClientProvider client={queryClient}>
      <AppFrame>
        <CrashKeysStarter />
        <TrackingStarter />
        {status === 'member' && <AlertStarter key={account} openScreen={openScreen} />}
        <RootNavigator />
      </AppFrame>
    </QueryClientProvider>
  );
}

/** The runtime lives above the crash boundary, so a screen that crashes doesn't stop the queue. */
function Launcher() {
  const { runtime, halted, relaunch } = useLaunch();
  useFonts(Ionicons.font);
  useEffect(() => {
    if (runtime || halted) hideAsync();
  }, [runtime, halted]);

  if (halted) return <HaltedScreen reason={halted} onRelaunch={relaunch} />;
  if (!runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.screenStore}>
        <CrashBoundary>
          <Shell />
        </CrashBoundary>
      </Provider>
    </RuntimeContext>
  );
}

export default function App() {
  return (
    <AppearanceProvider store={keyValueStore}>
      <Launcher />
    </AppearanceProvider>
  );
}
