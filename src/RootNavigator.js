import { useSelector } from 'react-redux';
import signInRoutes from './Component/SignIn/routes';
import LaunchScreen from './Component/SignIn/LaunchScreen';
import StackNavigator from './Navigation/StackNavigator';
import TabNavigator from './Navigation/TabNavigator';
import { STACK_ROUTES } from './Navigation/routeTables';
import { selectSessionStatus } from './Redux/Session/sessionSelectors';
import { ROUTES } from './routeNames';

const SIGNED_IN_ROUTES = [{ name: ROUTES.TABS, component: TabNavigator }, ...STACK_ROUTES];

/** Shows the routes of the session's status. The keys discard navigation state at sign-in and sign-out. */
const RootNavigator = containerProps => {
  const status = useSelector(selectSessionStatus);

  switch (status) {
    case 'ready':
      return <StackNavigator key={status} routes={SIGNED_IN_ROUTES} {...containerProps} />;
    case 'signedOut':
      return <StackNavigator key={status} routes={signInRoutes} {...containerProps} />;
    default:
      return <LaunchScreen />;
  }
};

export default RootNavigator;
