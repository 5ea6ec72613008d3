import { useSelector } from 'react-redux';
import {
  EmptyState,
  Fab,
  GroupedList,
  Screen,
  SearchField,
  Skeleton,
  TabHeader,
} from '../../Control';
import { useAnnouncement } from '../../Hooks';
import {
  selectClientSections,
  selectSortedClients,
} from '../../Redux/Clients/clientSelectors';
import { selectIsManager } from '../../Redux/Records/recordSelectors';
import { selectIsLoading } from '../../Redux/Sync/syncSelectors';
import { ROUTES } from '../../routeNames';
import ClientRow from './Items/ClientRow';
import { useClientSearch } from './useClientSearch';

const renderClient = client => <ClientRow client={client} />;

const ClientsScreen = ({ navigation }) => {
  const clients = useSelector(selectSortedClients);
  const sections = useSelector(selectClientSections);
  const isManager = useSelector(selectIsManager);
  const isLoading = useSelector(selectIsLoading);
  const { query, setQuery, searchedQuery, matches } = useClientSearch(clients);
  const isEmpty = (matches ?? clients).length === 0;
  const addClient = () => navigation.navigate(ROUTES.CLIENT_FORM, { query });

  useAnnouncement(matches && `${matches.length} found`);

  const renderContent = () => {
    if (!isEmpty) {
      return (
        <GroupedList
          scrollResetKey={searchedQuery}
          {...(matches ? { data: matches } : { sections })}
          renderItem={renderClient}
          hasFab={isManager}
        />
      );
    }
    if (isLoading) {
      return <Skeleton />;
    }
    if (matches) {
      return (
        <EmptyState
          icon="account-search-outline"
          title="No clients match."
          message="Try part of a name, phone number, email, address or tag."
          actionLabel="New client"
          actionIcon="plus"
          onAction={isManager ? addClient : undefined}
        />
      );
    }
    return isManager ? (
      <EmptyState
        icon="account-multiple-outline"
        title="Add your first client."
        message="Have a list already? Import it on your business's website."
        actionLabel="New client"
        actionIcon="plus"
        onAction={addClient}
      />
    ) : (
      <EmptyState
        icon="account-multiple-outline"
        title="No clients yet."
        message="The clients of jobs assigned to you appear here."
      />
    );
  };

  return (
    <Screen
      scrollable={false}
      header={
        <TabHeader title="Clients">
          <SearchField
            label="Search clients"
            placeholder="Name, phone or email"
            value={query}
            onChangeText={setQuery}
          />
        </TabHeader>
      }
      fab={
        isManager && !isEmpty && <Fab label="New client" onPress={addClient} />
      }
    >
      {renderContent()}
    </Screen>
  );
};

export default ClientsScreen;
