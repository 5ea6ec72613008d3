import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from '../Hooks';
import { PALETTES, useColorMode } from '../Themes';
import { renderScreenLayout } from './ScreenLayout';

const Stack = createStackNavigator();

const buildTheme = (
  baseTheme,
  { primary, background, card, text, border },
) => ({
  ...baseTheme,
  colors: { ...baseTheme.colors, primary, background, card, text, border },
});

const THEMES = {
  light: buildTheme(DefaultTheme, PALETTES.light),
  dark: buildTheme(DarkTheme, PALETTES.dark),
};

const DOCUMENT_TITLE_OPTIONS = { enabled: false };

/** A themed navigation container with one stack of routes. children can use useNavigation. */
const StackNavigator = ({ routes, children, ...containerProps }) => {
  const screenOptions = {
    headerShown: false,
    cardStyle: styles.card,
    ...(useReducedMotion() && { animation: 'none' }),
  };

  return (
    <NavigationContainer
      theme={THEMES[useColorMode()]}
      documentTitle={DOCUMENT_TITLE_OPTIONS}
      {...containerProps}
    >
      <Stack.Navigator
        screenOptions={screenOptions}
        screenLayout={renderScreenLayout}
      >
        {routes.map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
});

export default StackNavigator;
