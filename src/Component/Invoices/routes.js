import { ROUTES } from '../../routeNames';
import InvoiceFormScreen from './InvoiceFormScreen';
import InvoicesScreen from './InvoicesScreen';

export default [
  { name: ROUTES.INVOICES, component: InvoicesScreen },
  { name: ROUTES.INVOICE_FORM, component: InvoiceFormScreen },
];
