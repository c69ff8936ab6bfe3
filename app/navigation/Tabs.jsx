import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { tabsFor } from './routes';
import TabDock from './TabDock';
import Insets from '../components/common/Insets';
import useSession from '../hooks/common/useSession';

const Tab = createBottomTabNavigator();

const aboveTheDock = ({ children }) => <Insets docked>{children}</Insets>;

/** The tabs of the signed-in member's role. */
export default function Tabs() {
  const tabs = tabsFor(useSession().isAdmin);
  return (
    <Tab.Navigator
      tabBar={(props) => <TabDock {...props} tabs={tabs} />}
      screenLayout={aboveTheDock}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ name, component, label }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ title: label }} />
      ))}
    </Tab.Navigator>
  );
}
