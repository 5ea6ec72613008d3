import { ROUTES } from '../../routeNames';
import ReviewScreen from './ReviewScreen';

export default [{ name: ROUTES.SYNC_REVIEW, component: ReviewScreen }];
