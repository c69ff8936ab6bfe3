import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { tabsFor } from './routes';
import TabDock from './TabDock';
import Insets from '../components/common/Insets';
import useIsDesktop from '../hooks/common/useIsDesktop';
import useSession from '../hooks/common/useSession';

const Tab = createBottomTabNavigator();

/** The tabs of the signed-in member's role. At desktop width, SideBar stands in for their dock. */
export default function Tabs() {
  const tabs = tabsFor(useSession().isAdmin);
  const isDocked = !useIsDesktop();
  return (
    <Tab.Navigator
      tabBar={(props) => isDocked && <TabDock {...props} tabs={tabs} />}
      screenLayout={({ children }) => <Insets docked={isDocked}>{children}</Insets>}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ name, component, label }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ title: label }} />
      ))}
    </Tab.Navigator>
  );
}
