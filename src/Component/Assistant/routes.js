import { ROUTES } from '../../routeNames';
import AssistantScreen from './AssistantScreen';

export default [{ name: ROUTES.ASSISTANT, component: AssistantScreen }];
