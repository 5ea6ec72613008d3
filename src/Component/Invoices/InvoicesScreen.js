import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Fab, FilterChips, GroupedList, Screen, Skeleton } from '../../Control';
import { indexDocuments, searchDocuments } from '../../Core/recordSearch';
import {
  groupInvoicesByFilter,
  INVOICE_FILTERS,
  isHistoryFilter,
} from '../../Core/invoiceList';
import { useSearchIndexing } from '../../Hooks/useSearchIndexing';
import { useToday } from '../../Hooks/useToday';
import { selectInvoiceGroups } from '../../Redux/Invoices/invoiceSelectors';
import {
  selectClients,
  selectIsManager,
} from '../../Redux/Records/recordSelectors';
import { selectIsLoading } from '../../Redux/Sync/syncSelectors';
import { ROUTES } from '../../routeNames';
import { INVOICE_STATUS_CHIPS } from '../Documents/statusChips';
import InvoiceRow from './Items/InvoiceRow';
import FilterTotal from './Page/FilterTotal';
import InvoicesHeader from './Page/InvoicesHeader';
import NoInvoices from './Page/NoInvoices';
import OlderInvoicesButton from './Page/OlderInvoicesButton';
import { useInvoiceHistory } from './useInvoiceHistory';

const listFilterOptions = groups => [
  { value: 'all', label: 'All' },
  ...INVOICE_FILTERS.map(value => ({
    value,
    label: `${INVOICE_STATUS_CHIPS[value].label} ${groups[value].length}`,
  })),
];

const renderInvoice = invoice => <InvoiceRow invoiceId={invoice.id} />;

const InvoicesScreen = ({ navigation, route }) => {
  const today = useToday();
  const isManager = useSelector(selectIsManager);
  const isLoading = useSelector(selectIsLoading);
  const clients = useSelector(selectClients);
  const allGroups = useSelector(state => selectInvoiceGroups(state, today));
  const history = useInvoiceHistory();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  useSearchIndexing(indexDocuments, allGroups.all, clients);
  const groups = useMemo(
    () =>
      deferredQuery
        ? groupInvoicesByFilter(
            searchDocuments(allGroups.all, clients, deferredQuery),
            today,
          )
        : allGroups,
    [allGroups, clients, deferredQuery, today],
  );
  const filter = route.params?.filter ?? 'all';
  const invoices = groups[filter];
  const hasFab = isManager && deferredQuery === '' && allGroups.all.length > 0;
  const setFilter = value => navigation.setParams({ filter: value });
  const createInvoice = () => navigation.navigate(ROUTES.INVOICE_FORM);
  const olderButton = (filter === 'all' || isHistoryFilter(filter)) && (
    <OlderInvoicesButton history={history} />
  );

  const renderList = () => {
    if (invoices.length > 0) {
      return (
        <GroupedList
          scrollResetKey={`${filter}:${deferredQuery}`}
          data={invoices}
          renderItem={renderInvoice}
          hasFab={hasFab}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            filter === 'all' ? null : (
              <FilterTotal filter={filter} invoices={invoices} />
            )
          }
          ListFooterComponent={olderButton || null}
        />
      );
    }
    return isLoading ? (
      <Skeleton />
    ) : (
      <NoInvoices
        filter={filter}
        query={deferredQuery}
        onCreate={isManager ? createInvoice : undefined}
        onLoadOlder={
          olderButton && history.hasMore ? history.loadMore : undefined
        }
      />
    );
  };

  return (
    <Screen
      scrollable={false}
      header={
        <InvoicesHeader
          groups={allGroups}
          query={query}
          onQueryChange={setQuery}
          onFilterChange={setFilter}
        />
      }
      fab={hasFab && <Fab label="New invoice" onPress={createInvoice} />}
    >
      {allGroups.all.length > 0 && (
        <FilterChips
          label="Status"
          options={listFilterOptions(groups)}
          value={filter}
          onChange={setFilter}
          style={styles.filters}
        />
      )}
      {renderList()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  filters: { marginVertical: 6 },
  list: { paddingTop: 0 },
});

export default InvoicesScreen;
