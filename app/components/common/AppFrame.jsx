import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import ConfirmHost from './ConfirmHost';
import ConnectionBanner from './ConnectionBanner';
import { GestureRoot } from './gestureViews';
import Insets from './Insets';
import TapShield from './TapShield';
import ToastHost from './ToastHost';
import useTheme from '../../hooks/common/useTheme';

function ClearArea({ children }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <ConnectionBanner />
      <Insets>{children}</Insets>
    </KeyboardAvoidingView>
  );
}

/** What surrounds every screen: room for the status bar and keyboard, the connection banner, overlays and toasts. */
export default function AppFrame({ children }) {
  const { colors, dark } = useTheme();
  return (
    <GestureRoot style={{ flex: 1, backgroundColor: colors.page }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        <ConfirmHost>
          <ClearArea>{children}</ClearArea>
        </ConfirmHost>
        <TapShield />
        <ToastHost />
      </SafeAreaProvider>
    </GestureRoot>
  );
}
