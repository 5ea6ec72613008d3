import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import {
  EmptyState,
  Fab,
  FilterChips,
  GroupedList,
  Header,
  Screen,
  SearchField,
  Skeleton,
} from '../../Control';
import { getEstimateDisplayStatus } from '../../Core/estimateRules';
import { searchDocuments } from '../../Core/recordSearch';
import { useToday } from '../../Hooks/useToday';
import { selectSortedEstimates } from '../../Redux/Estimates/estimateSelectors';
import {
  selectClients,
  selectIsManager,
} from '../../Redux/Records/recordSelectors';
import { selectIsLoading } from '../../Redux/Sync/syncSelectors';
import { ROUTES } from '../../routeNames';
import { ESTIMATE_STATUS_CHIPS } from '../Documents/statusChips';
import EstimateRow from './Items/EstimateRow';

const renderEstimate = estimate => <EstimateRow estimateId={estimate.id} />;

const EstimatesScreen = ({ navigation, route }) => {
  const today = useToday();
  const isManager = useSelector(selectIsManager);
  const isLoading = useSelector(selectIsLoading);
  const clients = useSelector(selectClients);
  const estimates = useSelector(selectSortedEstimates);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(route.params?.filter ?? 'all');
  const options = useMemo(() => {
    const matches = searchDocuments(estimates, clients, query);
    const statusOptions = Object.entries(ESTIMATE_STATUS_CHIPS).map(
      ([value, { label }]) => {
        const data = matches.filter(
          estimate => getEstimateDisplayStatus(estimate, today) === value,
        );
        return { value, label: `${label} ${data.length}`, data };
      },
    );
    return [{ value: 'all', label: 'All', data: matches }, ...statusOptions];
  }, [estimates, clients, query, today]);
  const { data } = options.find(option => option.value === filter);
  const createEstimate = () => navigation.navigate(ROUTES.ESTIMATE_FORM);

  if (estimates.length === 0) {
    return (
      <Screen header={<Header title="Estimates" />} scrollable={false}>
        {isLoading ? (
          <Skeleton />
        ) : (
          <EmptyState
            icon="file-sign"
            title="No estimates yet."
            message={
              isManager
                ? 'Price the work, have the client sign on your phone, then turn it into a job.'
                : 'Open a job and choose Create estimate in its menu.'
            }
            actionLabel="New estimate"
            actionIcon="plus"
            onAction={isManager ? createEstimate : undefined}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <Header title="Estimates">
          <SearchField
            label="Search estimates"
            placeholder="Client, title or number"
            value={query}
            onChangeText={setQuery}
          />
        </Header>
      }
      fab={isManager && <Fab label="New estimate" onPress={createEstimate} />}
    >
      <FilterChips
        label="Status"
        options={options}
        value={filter}
        onChange={setFilter}
        style={styles.filters}
      />
      {data.length === 0 ? (
        <EmptyState
          icon={query ? 'magnify' : 'file-sign'}
          title={
            query ? `No estimates match "${query}".` : `No ${filter} estimates.`
          }
          message={query && "Try a client's name, a title or a number."}
        />
      ) : (
        <GroupedList
          data={data}
          renderItem={renderEstimate}
          scrollResetKey={filter}
          hasFab={isManager}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  filters: { marginVertical: 6 },
  list: { paddingTop: 0 },
});

export default EstimatesScreen;
