import { ROUTES } from '../../routeNames';
import ScheduleScreen from '../Schedule/ScheduleScreen';
import TodayScreen from '../Today/TodayScreen';
import JobDetailScreen from './JobDetailScreen';
import JobFormScreen from './JobFormScreen';
import JobsScreen from './JobsScreen';
import PhotoViewerScreen from './PhotoViewerScreen';

export default [
  { name: ROUTES.TODAY, component: TodayScreen },
  { name: ROUTES.SCHEDULE, component: ScheduleScreen },
  { name: ROUTES.JOBS, component: JobsScreen },
  { name: ROUTES.JOB_DETAIL, component: JobDetailScreen },
  { name: ROUTES.JOB_FORM, component: JobFormScreen },
  { name: ROUTES.PHOTO_VIEWER, component: PhotoViewerScreen },
];
