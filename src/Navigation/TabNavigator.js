import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import TabBar from './TabBar';
import { TAB_ROUTES } from './routeTables';

const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

const renderTabBar = props => <TabBar {...props} />;

const TabNavigator = () => (
  <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
    {TAB_ROUTES.map(route => (
      <Tab.Screen key={route.name} {...route} />
    ))}
  </Tab.Navigator>
);

export default TabNavigator;
