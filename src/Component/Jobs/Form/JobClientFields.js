import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { FilterChips, FormCard, TextField } from '../../../Control';
import { CLIENT_RULES } from '../../../Core/clientForm';
import { buildAddressValues } from '../../../Core/jobForm';
import { selectEstimatesByJob } from '../../../Redux/Estimates/estimateSelectors';
import { selectInvoicesByJob } from '../../../Redux/Invoices/invoiceSelectors';
import { selectClientById } from '../../../Redux/Records/recordSelectors';
import { SPACING } from '../../../Themes';
import ClientField from '../../Clients/ClientField';
import { setFormValues } from './setFormValues';

const listAddresses = client =>
  client
    ? [
        { ...client, label: 'Main address' },
        ...client.additionalAddresses,
      ].filter(entry => entry.address)
    : [];

/** The client and the address. job is set when an existing job is edited. */
const JobClientFields = ({ job }) => {
  const form = useFormContext();
  const { control } = form;
  const [clientId, address] = useWatch({
    control,
    name: ['clientId', 'address'],
  });
  const client = useSelector(state => selectClientById(state, clientId));
  // An invoice or estimate belongs to the same client as its job.
  const hasDocuments = useSelector(
    state =>
      Boolean(job) &&
      selectInvoicesByJob(state, job.id).length +
        selectEstimatesByJob(state, job.id).length >
        0,
  );
  const addresses = listAddresses(client);
  const applyAddress = source =>
    setFormValues(form, buildAddressValues(source));

  return (
    <FormCard>
      <ClientField
        control={control}
        name="clientId"
        rules={{ required: 'Choose a client.' }}
        disabled={hasDocuments}
        onChange={applyAddress}
      />
      {addresses.length > 1 && (
        <FilterChips
          label="Saved addresses"
          options={addresses.map(entry => ({
            value: entry.id,
            label: entry.label || entry.address,
          }))}
          value={addresses.find(entry => entry.address === address)?.id}
          onChange={id =>
            applyAddress(addresses.find(entry => entry.id === id))
          }
          style={styles.addressChips}
        />
      )}
      {Boolean(clientId) && (
        <TextField
          control={control}
          name="address"
          label="Address"
          rules={CLIENT_RULES.address}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
    </FormCard>
  );
};

const styles = StyleSheet.create({
  addressChips: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
});

export default JobClientFields;
