import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useDispatch, useSelector, useStore } from 'react-redux';
import {
  Button,
  FormCard,
  Header,
  RecordRemovedScreen,
  Screen,
  SectionHeading,
  showErrorToast,
  showToast,
  SwitchField,
  TextField,
  useDiscardGuard,
} from '../../Control';
import {
  buildClientValues,
  buildValuesFromQuery,
  CLIENT_RULES,
} from '../../Core/clientForm';
import { createClient, saveClient } from '../../Redux/Clients/clientThunks';
import {
  selectClientById,
  selectIsManager,
} from '../../Redux/Records/recordSelectors';
import { ROUTES } from '../../routeNames';
import AdditionalAddressesField from './Page/AdditionalAddressesField';
import AddressFields from './Page/AddressFields';
import ContactFields from './Page/ContactFields';
import DuplicateNotice from './Page/DuplicateNotice';
import TagsField from './Page/TagsField';

const ClientForm = ({ clientId, query, navigation }) => {
  const dispatch = useDispatch();
  const store = useStore();
  const isManager = useSelector(selectIsManager);
  // Edits are compared with the record that the form loaded, not with later updates.
  const [client] = useState(() => selectClientById(store.getState(), clientId));
  const form = useForm({
    defaultValues: client
      ? buildClientValues(client)
      : buildValuesFromQuery(query),
  });
  const { control, handleSubmit } = form;
  const { isDirty, dirtyFields } = useFormState({ control });
  const isContactEdited = Boolean(dirtyFields.phone || dirtyFields.email);
  const allowLeave = useDiscardGuard(isDirty);

  const save = async values => {
    if (client) {
      await dispatch(saveClient(client, values));
      allowLeave();
      navigation.goBack();
    } else {
      const { id } = await dispatch(createClient(values));
      allowLeave();
      navigation.replace(ROUTES.CLIENT_DETAIL, { clientId: id });
    }
    showToast({ message: 'Client saved.' });
  };

  return (
    <Screen
      header={<Header title={client ? 'Edit client' : 'New client'} />}
      footer={
        <Button
          label="Save client"
          onPress={() => handleSubmit(save)().catch(showErrorToast)}
        />
      }
    >
      <FormCard>
        <ContactFields control={control} autoFocus={!client} />
        {(!client || isContactEdited) && (
          <DuplicateNotice
            control={control}
            clientId={client?.id}
            actionVerb="Open"
            onAction={({ id }) =>
              navigation.push(ROUTES.CLIENT_DETAIL, { clientId: id })
            }
          />
        )}
      </FormCard>
      <SectionHeading title="Where the work is" />
      <FormCard>
        <AddressFields form={form} />
      </FormCard>
      <AdditionalAddressesField control={control} />
      {isManager && (
        <>
          <SectionHeading title="For your team" />
          <FormCard>
            <TagsField form={form} />
            <TextField
              control={control}
              name="notes"
              label="Notes"
              hint="Shown on this client's jobs, never to the client."
              rules={CLIENT_RULES.notes}
              multiline
            />
            <SwitchField
              control={control}
              name="taxExempt"
              label="Tax exempt"
              hint="New invoices start at 0% tax."
            />
          </FormCard>
        </>
      )}
    </Screen>
  );
};

const ClientFormScreen = ({ navigation, route }) => {
  const { clientId, query = '' } = route.params ?? {};
  const isRemoved = useSelector(
    state => Boolean(clientId) && !selectClientById(state, clientId),
  );

  if (isRemoved) {
    return <RecordRemovedScreen title="Edit client" recordName="client" />;
  }
  return (
    <ClientForm clientId={clientId} query={query} navigation={navigation} />
  );
};

export default ClientFormScreen;
