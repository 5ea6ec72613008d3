import { EmptyState } from '../../../Control';

const FILTER_TITLES = {
  draft: 'No drafts.',
  sent: 'No sent invoices are waiting.',
  partially_paid: 'No partially paid invoices.',
  overdue: 'Nothing is overdue.',
  paid: 'No recent paid invoices.',
  void: 'No recent void invoices.',
};

/** onCreate and onLoadOlder are offered when given. */
const NoInvoices = ({ filter, query, onCreate, onLoadOlder }) => {
  if (filter === 'all' && !query) {
    return (
      <EmptyState
        icon="receipt-text-outline"
        title="No invoices yet."
        message="Complete a job and tap Create invoice."
        actionLabel="New invoice"
        actionIcon="plus"
        onAction={onCreate}
      />
    );
  }
  return (
    <EmptyState
      icon={query ? 'magnify' : 'check-all'}
      title={query ? `No invoices match "${query}".` : FILTER_TITLES[filter]}
      message={query && "Try a client's name or an invoice number."}
      actionLabel="Load older invoices"
      actionIcon="history"
      onAction={onLoadOlder}
    />
  );
};

export default NoInvoices;
