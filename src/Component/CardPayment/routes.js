import { ROUTES } from '../../routeNames';
import CollectPaymentScreen from './CollectPaymentScreen';

export default [
  { name: ROUTES.COLLECT_PAYMENT, component: CollectPaymentScreen },
];
