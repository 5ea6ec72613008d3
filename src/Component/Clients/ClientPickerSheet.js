import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Avatar,
  Button,
  confirmDiscard,
  Divider,
  EmptyState,
  GroupedList,
  ListRow,
  SearchField,
  Sheet,
  TextField,
} from '../../Control';
import SheetScrollView from '../../Control/Sheet/SheetScrollView';
import {
  buildClientValues,
  buildValuesFromQuery,
  CLIENT_RULES,
} from '../../Core/clientForm';
import { selectActiveClients } from '../../Redux/Clients/clientSelectors';
import { createClient, updateClient } from '../../Redux/Clients/clientThunks';
import { selectIsManager } from '../../Redux/Records/recordSelectors';
import { SPACING } from '../../Themes';
import ClientRow from './Items/ClientRow';
import ContactFields from './Page/ContactFields';
import DuplicateNotice from './Page/DuplicateNotice';
import { useClientSearch } from './useClientSearch';

const ClientList = ({ onSelect, onCreate }) => {
  const isManager = useSelector(selectIsManager);
  const activeClients = useSelector(selectActiveClients);
  const { query, setQuery, searchedQuery, matches } =
    useClientSearch(activeClients);
  const clients = matches ?? activeClients;

  return (
    <>
      <SearchField
        outlined
        label="Search clients"
        placeholder="Name, phone or email"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {isManager && (
        <>
          <ListRow
            leading={<Avatar icon="plus" tone="info" />}
            title="New client"
            subtitle={query.trim()}
            tone="primary"
            onPress={() => onCreate(query)}
          />
          <Divider inset />
        </>
      )}
      {clients.length > 0 ? (
        <GroupedList
          scrollResetKey={searchedQuery}
          data={clients}
          renderItem={client => (
            <ClientRow client={client} onSelect={onSelect} />
          )}
          inSheet
        />
      ) : (
        <EmptyState
          icon="account-search-outline"
          title={matches ? 'No clients match.' : 'No clients yet.'}
        />
      )}
    </>
  );
};

/** Chooses an active client or adds one, then calls onSelect(client). */
const ClientPickerSheet = ({ onSelect, onClose }) => {
  const dispatch = useDispatch();
  const [isCreating, setIsCreating] = useState(false);
  const { control, handleSubmit, reset, setError } = useForm({
    defaultValues: buildClientValues(),
  });
  const { isDirty, errors } = useFormState({ control });
  const showError = error => setError('root', { message: error.message });

  const startCreating = query => {
    reset(buildValuesFromQuery(query));
    setIsCreating(true);
  };
  const stopCreating = async () => {
    if (!isDirty || (await confirmDiscard())) {
      setIsCreating(false);
    }
  };
  const addClient = handleSubmit(values =>
    dispatch(createClient(values)).then(onSelect, showError),
  );
  const selectDuplicate = client =>
    dispatch(updateClient(client, { archived: false })).then(
      () => onSelect(client),
      showError,
    );

  return (
    <Sheet
      title={isCreating ? 'New client' : 'Choose a client'}
      scrollable={false}
      isDirty={isCreating && isDirty}
      errorMessage={errors.root?.message}
      onClose={onClose}
      footer={
        isCreating && (
          <>
            <Button variant="secondary" label="Back" onPress={stopCreating} />
            <Button label="Add client" onPress={addClient} />
          </>
        )
      }
    >
      {isCreating ? (
        <SheetScrollView contentContainerStyle={styles.form}>
          <ContactFields control={control} autoFocus />
          <DuplicateNotice
            control={control}
            actionVerb="Use"
            onAction={selectDuplicate}
          />
          <TextField
            control={control}
            name="address"
            label="Address"
            rules={CLIENT_RULES.address}
            autoCapitalize="words"
            returnKeyType="done"
          />
        </SheetScrollView>
      ) : (
        <ClientList onSelect={onSelect} onCreate={startCreating} />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
  form: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
});

export default ClientPickerSheet;
