import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import TabBar from './TabBar';
import { TAB_ROUTES } from './routeTables';

const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

// A tab stays mounted behind the others, where keyboard focus must not reach it.
const TabScene = ({ children }) => (
  <View inert={!useIsFocused()} style={styles.scene}>
    {children}
  </View>
);

const renderScene = ({ children }) => <TabScene>{children}</TabScene>;

const renderTabBar = props => <TabBar {...props} />;

const TabNavigator = () => (
  <Tab.Navigator
    screenOptions={SCREEN_OPTIONS}
    screenLayout={renderScene}
    tabBar={renderTabBar}
  >
    {TAB_ROUTES.map(route => (
      <Tab.Screen key={route.name} {...route} />
    ))}
  </Tab.Navigator>
);

const styles = StyleSheet.create({
  scene: { flex: 1 },
});

export default TabNavigator;
