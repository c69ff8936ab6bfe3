import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Provider } from 'react-redux';

import { AppFrame } from './components/common';
import CrashBoundary from './components/Crash/CrashBoundary';
import HaltedScreen from './components/Crash/HaltedScreen';
import useAlertReceiver from './hooks/alerts/useAlertReceiver';
import useLaunch from './hooks/common/useLaunch';
import useRuntime, { RuntimeContext } from './hooks/common/useRuntime';
import useSession from './hooks/common/useSession';
import useShiftTracker from './hooks/location/useShiftTracker';
import { openScreen } from './navigation/outsideNavigation';
import RootNavigator from './navigation/RootNavigator';
import { crashReporter } from './services/crash/crashReporter';
import { askToKeepStorage, keyValueStore } from './services/device/keyValueStore';
import { pushGateway } from './services/notifications/pushGateway';
import { AppearanceProvider } from './settings/appearance';

/** Tags crash reports with the member and company that are signed in. */
function useCrashKeys() {
  const { member } = useSession();
  const memberId = member?.id ?? null;
  const companyId = member?.company_id ?? null;
  useEffect(() => void crashReporter.identify({ memberId, companyId }), [memberId, companyId]);
}

/** Web Push is a person's choice, so it lasts through a change of company and ends when nobody is signed in. */
function useUnregisterPush() {
  const isSignedOut = useSession().status === 'signedOut';
  useEffect(() => {
    if (isSignedOut) pushGateway.unregister().catch(crashReporter.record);
  }, [isSignedOut]);
}

/** Asks the browser to keep what the app stores, once there is a member whose work could be lost. */
function usePersistentStorage() {
  const isMember = useSession().status === 'member';
  useEffect(() => {
    if (isMember) askToKeepStorage();
  }, [isMember]);
}

// These two draw nothing. They are components so that their hooks don't redraw the screens.

function BackgroundWork() {
  useCrashKeys();
  useShiftTracker();
  usePersistentStorage();
  useUnregisterPush();
  return null;
}

function AlertReceiver() {
  useAlertReceiver(openScreen);
  return null;
}

function Shell() {
  const { account, status } = useSession();
  const { queryClient } = useRuntime();
  return (
    <QueryClientProvider client={queryClient}>
      <AppFrame>
        <BackgroundWork />
        {status === 'member' && <AlertReceiver key={account} />}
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
        <CrashBoundary onError={crashReporter.record}>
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
