import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { startTransition, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsLoading } from '../Redux/Sync/syncSelectors';
import { TAB_ROUTES } from './routeTables';
import { renderScreenLayout } from './ScreenLayout';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = props => <TabBar {...props} />;

/** Once every record is loaded, counts up by one tab in each idle period, so that a first visit finds its tab mounted. */
const usePreloadedTabCount = () => {
  const isLoading = useSelector(selectIsLoading);
  const [tabCount, setTabCount] = useState(1);

  useEffect(() => {
    if (isLoading || tabCount >= TAB_ROUTES.length) {
      return undefined;
    }
    const idleCallbackId = requestIdleCallback(() =>
      startTransition(() => setTabCount(tabCount + 1)),
    );
    return () => cancelIdleCallback(idleCallbackId);
  }, [isLoading, tabCount]);

  return tabCount;
};

const TabNavigator = () => {
  const preloadedTabCount = usePreloadedTabCount();

  return (
    <Tab.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}
    >
      {TAB_ROUTES.map((route, index) => (
        <Tab.Screen
          key={route.name}
          {...route}
          options={{ ...route.options, lazy: index >= preloadedTabCount }}
        />
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;
