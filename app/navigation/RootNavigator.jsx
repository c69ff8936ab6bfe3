import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { createLinks } from './links';
import { navigationRef, openWaitingScreen } from './outsideNavigation';
import { screensFor } from './routes';
import SideBar from './SideBar';
import StackHeader from './StackHeader';
import Tabs from './Tabs';
import useIsDesktop from '../hooks/common/useIsDesktop';
import useSession from '../hooks/common/useSession';
import useTheme from '../hooks/common/useTheme';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { header: (props) => <StackHeader {...props} /> };
const DOCUMENT_TITLE = { enabled: false };

function useNavigationTheme() {
  const { colors, dark } = useTheme();
  return useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, primary: colors.accent } };
  }, [colors, dark]);
}

function Frame({ children, ...stack }) {
  const hasSideBar = useIsDesktop() && stack.state.routes[0].name === 'Tabs';
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      {hasSideBar && <SideBar {...stack} />}
      <View style={{ flex: 1, minWidth: 0 }}>{children}</View>
    </View>
  );
}

/** The screens of the session's status and role. It starts afresh when either changes, or the account does. */
export default function RootNavigator() {
  const { status, member, isAdmin } = useSession();
  const theme = useNavigationTheme();
  const memberId = member?.id;
  const [linksFor] = useState(createLinks);
  const { key, linking, onReady } = useMemo(
    () => ({ key: `${status} ${memberId} ${isAdmin}`, ...linksFor(status, isAdmin) }),
    [linksFor, status, memberId, isAdmin],
  );
  return (
    <NavigationContainer
      key={key}
      ref={navigationRef}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      linking={linking}
      onReady={() => {
        onReady();
        openWaitingScreen();
      }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} layout={(props) => <Frame {...props} />}>
        {status === 'member' && <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />}
        {screensFor(status, isAdmin).map(({ name, component, title, getId, options }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            getId={getId}
            options={{ title, headerShown: Boolean(title), ...options }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
