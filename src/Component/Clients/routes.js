import { ROUTES } from '../../routeNames';
import ClientDetailScreen from './ClientDetailScreen';
import ClientFormScreen from './ClientFormScreen';
import ClientsScreen from './ClientsScreen';

export default [
  { name: ROUTES.CLIENTS, component: ClientsScreen },
  { name: ROUTES.CLIENT_DETAIL, component: ClientDetailScreen },
  { name: ROUTES.CLIENT_FORM, component: ClientFormScreen },
];
