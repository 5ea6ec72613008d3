import './filterLibraryWarnings';
import { createNavigationContainerRef } from '@react-navigation/native';
import {
  act,
  configure,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import AppProviders from '../src/AppProviders';
import StackNavigator from '../src/Navigation/StackNavigator';
import { TAB_ROUTES } from '../src/Navigation/routeTables';
import RootNavigator from '../src/RootNavigator';
import { ROUTES } from '../src/routeNames';
import { createTestStore } from './createTestStore';
import { buildPlatform } from './fakes/platform';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

// React Native's mock reports a font scale of 2, which would select the large-text layouts.
const WINDOW_METRICS = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: WINDOW_METRICS, screen: WINDOW_METRICS });

configure({ asyncUtilTimeout: 15_000 });

const renderWithProviders = async (
  renderNavigator,
  { platform: platformOverrides, isMotionReduced = true, ...storeOptions },
) => {
  // Without animations, transitions and sheets finish inside the press that starts them.
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isMotionReduced);
  const platform = buildPlatform(platformOverrides);
  const store =
    storeOptions.store ?? createTestStore({ platform, ...storeOptions });
  const navigation = createNavigationContainerRef();

  render(
    <AppProviders
      platform={platform}
      store={store}
      initialMetrics={SAFE_AREA_METRICS}
    >
      {renderNavigator(navigation)}
    </AppProviders>,
  );
  // Settles the providers' asynchronous start-up.
  await act(async () => {});

  return { store, platform, navigation, user: userEvent.setup() };
};

const buildInitialState = (name, params) => {
  if (TAB_ROUTES.some(route => route.name === name)) {
    return {
      routes: [{ name: ROUTES.TABS, state: { routes: [{ name, params }] } }],
    };
  }
  const previousRoutes =
    name === ROUTES.SIGN_IN
      ? []
      : [{ name: ROUTES.TABS, state: { routes: [{ name: ROUTES.MORE }] } }];
  return { routes: [...previousRoutes, { name, params }] };
};

/**
 * Renders the whole app on the route `name`, above the More tab. Options are `params`, `isMotionReduced`, `platform`
 * (overrides for buildPlatform), and `store` or the options of createTestStore.
 * Resolves to { store, platform, navigation, user }.
 */
export const renderScreen = (name, { params, ...options } = {}) =>
  renderWithProviders(
    navigation => (
      <RootNavigator
        ref={navigation}
        initialState={buildInitialState(name, params)}
      />
    ),
    options,
  );

/** Renders element as the only screen, with the options and result of renderScreen. */
export const renderElement = (element, options = {}) => {
  const routes = [{ name: 'Element', children: () => element }];
  return renderWithProviders(
    navigation => <StackNavigator ref={navigation} routes={routes} />,
    options,
  );
};

/** Waits until the control is shown and enabled, then presses it. A Button is disabled briefly after each press. */
export const pressButton = async (name, role = 'button') => {
  const control = await waitFor(() =>
    screen.getByRole(role, { name, disabled: false }),
  );
  await userEvent.press(control);
};
