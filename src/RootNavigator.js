import { useSelector } from 'react-redux';
import CardPaymentMonitor from './Component/CardPayment/CardPaymentMonitor';
import LaunchScreen from './Component/SignIn/LaunchScreen';
import signInRoutes from './Component/SignIn/routes';
import FirstSyncScreen from './Component/Sync/FirstSyncScreen';
import InactiveScreen from './Component/Sync/InactiveScreen';
import SyncBanner from './Component/Sync/SyncBanner';
import SyncNotices from './Component/Sync/SyncNotices';
import { ScreenBannerContext } from './Context';
import { STACK_ROUTES } from './Navigation/routeTables';
import StackNavigator from './Navigation/StackNavigator';
import TabNavigator from './Navigation/TabNavigator';
import { selectSessionStatus } from './Redux/Session/sessionSelectors';
import { ROUTES } from './routeNames';

const SIGNED_IN_ROUTES = [
  { name: ROUTES.TABS, component: TabNavigator },
  ...STACK_ROUTES,
];

const SYNC_BANNER = <SyncBanner />;

const SignedInNavigator = containerProps => (
  <ScreenBannerContext value={SYNC_BANNER}>
    <StackNavigator routes={SIGNED_IN_ROUTES} {...containerProps}>
      <SyncNotices />
      <CardPaymentMonitor />
    </StackNavigator>
  </ScreenBannerContext>
);

const SignedOutNavigator = containerProps => (
  <StackNavigator routes={signInRoutes} {...containerProps} />
);

const ROOTS_BY_SESSION_STATUS = {
  starting: LaunchScreen,
  signedOut: SignedOutNavigator,
  firstSync: FirstSyncScreen,
  inactive: InactiveScreen,
  ready: SignedInNavigator,
};

/** containerProps go to the NavigationContainer, which is discarded at each sign-in and sign-out. */
const RootNavigator = containerProps => {
  const Root = ROOTS_BY_SESSION_STATUS[useSelector(selectSessionStatus)];
  return <Root {...containerProps} />;
};

export default RootNavigator;
