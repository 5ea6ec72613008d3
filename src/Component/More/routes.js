import { ROUTES } from '../../routeNames';
import ServiceTypesScreen from '../Settings/ServiceTypesScreen';
import SettingsScreen from '../Settings/SettingsScreen';
import MoreScreen from './MoreScreen';

export default [
  { name: ROUTES.MORE, component: MoreScreen },
  { name: ROUTES.SETTINGS, component: SettingsScreen },
  { name: ROUTES.SERVICE_TYPES, component: ServiceTypesScreen },
];
