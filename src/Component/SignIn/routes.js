import { ROUTES } from '../../routeNames';
import HostedSignInScreen from './HostedSignInScreen';
import SignInScreen from './SignInScreen';

export default [
  { name: ROUTES.SIGN_IN, component: SignInScreen },
  { name: ROUTES.HOSTED_SIGN_IN, component: HostedSignInScreen },
];
