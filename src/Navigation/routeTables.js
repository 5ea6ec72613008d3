import assistantRoutes from '../Component/Assistant/routes';
import cardPaymentRoutes from '../Component/CardPayment/routes';
import clientRoutes from '../Component/Clients/routes';
import invoiceRoutes from '../Component/Invoices/routes';
import jobRoutes from '../Component/Jobs/routes';
import moreRoutes from '../Component/More/routes';
import syncRoutes from '../Component/Sync/routes';
import { ROUTES } from '../routeNames';

/** Each feature exports [{ name, component, options? }] from its routes.js. */
const FEATURE_ROUTES = [
  ...assistantRoutes,
  ...cardPaymentRoutes,
  ...clientRoutes,
  ...invoiceRoutes,
  ...jobRoutes,
  ...moreRoutes,
  ...syncRoutes,
];

const TAB_OPTIONS = {
  [ROUTES.TODAY]: {
    title: 'Today',
    icon: 'weather-sunny',
    selectedIcon: 'white-balance-sunny',
  },
  [ROUTES.SCHEDULE]: {
    title: 'Schedule',
    icon: 'calendar-month-outline',
    selectedIcon: 'calendar-month',
  },
  [ROUTES.CLIENTS]: {
    title: 'Clients',
    icon: 'account-multiple-outline',
    selectedIcon: 'account-multiple',
  },
  [ROUTES.INVOICES]: {
    title: 'Invoices',
    icon: 'receipt-text-outline',
    selectedIcon: 'receipt-text',
  },
  [ROUTES.MORE]: {
    title: 'More',
    icon: 'dots-horizontal',
    selectedIcon: 'dots-horizontal',
  },
};

export const TAB_ROUTES = Object.entries(TAB_OPTIONS).flatMap(
  ([name, options]) =>
    FEATURE_ROUTES.filter(route => route.name === name).map(route => ({
      ...route,
      options,
    })),
);

export const STACK_ROUTES = FEATURE_ROUTES.filter(
  route => !(route.name in TAB_OPTIONS),
);
