import { ROUTES } from '../../routeNames';
import SearchScreen from '../Search/SearchScreen';
import ServiceTypesScreen from '../Settings/ServiceTypesScreen';
import SettingsScreen from '../Settings/SettingsScreen';
import MoreScreen from './MoreScreen';

export default [
  { name: ROUTES.MORE, component: MoreScreen },
  { name: ROUTES.SEARCH, component: SearchScreen },
  { name: ROUTES.SETTINGS, component: SettingsScreen },
  { name: ROUTES.SERVICE_TYPES, component: ServiceTypesScreen },
];
