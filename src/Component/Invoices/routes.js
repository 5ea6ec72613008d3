import { ROUTES } from '../../routeNames';
import DashboardScreen from '../Dashboard/DashboardScreen';
import EstimateDetailScreen from '../Estimates/EstimateDetailScreen';
import EstimateFormScreen from '../Estimates/EstimateFormScreen';
import EstimateSignatureScreen from '../Estimates/EstimateSignatureScreen';
import EstimatesScreen from '../Estimates/EstimatesScreen';
import PriceBookScreen from '../PriceBook/PriceBookScreen';
import InvoiceDetailScreen from './InvoiceDetailScreen';
import InvoiceFormScreen from './InvoiceFormScreen';
import InvoicesScreen from './InvoicesScreen';
import UnappliedPaymentsScreen from './UnappliedPaymentsScreen';

export default [
  { name: ROUTES.INVOICES, component: InvoicesScreen },
  { name: ROUTES.INVOICE_DETAIL, component: InvoiceDetailScreen },
  { name: ROUTES.INVOICE_FORM, component: InvoiceFormScreen },
  { name: ROUTES.UNAPPLIED_PAYMENTS, component: UnappliedPaymentsScreen },
  { name: ROUTES.DASHBOARD, component: DashboardScreen },
  { name: ROUTES.ESTIMATES, component: EstimatesScreen },
  { name: ROUTES.ESTIMATE_DETAIL, component: EstimateDetailScreen },
  { name: ROUTES.ESTIMATE_FORM, component: EstimateFormScreen },
  {
    name: ROUTES.ESTIMATE_SIGNATURE,
    component: EstimateSignatureScreen,
    // The pad overlaps the edge where the back swipe starts.
    options: { gestureEnabled: false },
  },
  { name: ROUTES.PRICE_BOOK, component: PriceBookScreen },
];
