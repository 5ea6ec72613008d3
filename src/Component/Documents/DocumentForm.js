import { useNavigation } from '@react-navigation/native';
import { useController, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import {
  Button,
  FieldFrame,
  FormCard,
  Header,
  Notice,
  Screen,
  showErrorToast,
  TextField,
} from '../../Control';
import RestoredDraftNotice from '../../Control/Form/RestoredDraftNotice';
import { formatDecimal, parseDecimal } from '../../Core/decimal';
import { getDefaultTaxRate } from '../../Core/invoiceRules';
import { NAME_RULES } from '../../Core/limits';
import { validateTaxRate } from '../../Core/lineItemRules';
import { calculateTotals } from '../../Core/totals';
import { useMoney } from '../../Hooks/useMoney';
import {
  createDocument,
  updateDocument,
} from '../../Redux/Documents/documentThunks';
import ClientField from '../Clients/ClientField';
import LineItemsEditor from '../LineItems/LineItemsEditor';
import DocumentPartyCard from './Page/DocumentPartyCard';
import DocumentTermsFields from './Page/DocumentTermsFields';
import { useDocumentForm } from './useDocumentForm';

const LINE_ITEMS_RULES = {
  validate: lineItems => lineItems.length > 0 || 'Add at least one line item.',
};

/**
 * The editor of invoices and estimates. initialDocument is a stored record, or the fields of a new one (no id); only
 * its first value is read. dateField is {name, label, placeholder, resetLabel, isRequired?}. lockMessage, when set,
 * says why saving is off.
 */
const DocumentForm = ({
  documentType,
  title,
  initialDocument,
  dateField,
  depositCents = 0,
  lockMessage,
  onCreated,
}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { organisation, parseMoney } = useMoney();
  const { form, document, draft, finishEditing } = useDocumentForm(
    documentType,
    initialDocument,
    dateField.name,
  );
  const { control } = form;
  const hasTitle = document.title !== undefined;
  const { field: linesField, fieldState: linesState } = useController({
    control,
    name: 'lineItems',
    rules: LINE_ITEMS_RULES,
  });
  const [discount, taxRateText] = useWatch({
    control,
    name: ['discount', 'taxRate'],
  });
  const terms = {
    lineItems: linesField.value,
    taxRate: validateTaxRate(taxRateText) ? 0 : parseDecimal(taxRateText),
    discountCents: parseMoney(discount) ?? 0,
  };
  const totals = { ...terms, ...calculateTotals({ ...terms, depositCents }) };

  const saveDocument = async values => {
    const fields = {
      ...terms,
      ...(hasTitle && { title: values.title.trim() }),
      [dateField.name]: values.date,
      message: values.message.trim(),
    };
    if (document.id) {
      await dispatch(updateDocument(documentType, document, fields));
      finishEditing();
      navigation.goBack();
    } else {
      const parents = { clientId: values.clientId, jobId: document.jobId };
      const id = await dispatch(
        createDocument(documentType, { ...fields, ...parents }),
      );
      finishEditing();
      onCreated(id);
    }
  };

  const submit = form.handleSubmit(values =>
    saveDocument(values).catch(showErrorToast),
  );

  const applyClientTaxRate = client => {
    if (!form.getFieldState('taxRate').isDirty) {
      const taxRate = getDefaultTaxRate(organisation, client);
      form.resetField('taxRate', { defaultValue: formatDecimal(taxRate) });
    }
  };

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <Button
          label={`Save ${documentType}`}
          disabled={Boolean(lockMessage)}
          onPress={submit}
        />
      }
    >
      {Boolean(lockMessage) && <Notice tone="warning" message={lockMessage} />}
      <RestoredDraftNotice draft={draft} />
      {document.clientId && (
        <DocumentPartyCard
          clientId={document.clientId}
          jobId={document.jobId}
          isLink={false}
        />
      )}
      {(!document.clientId || hasTitle) && (
        <FormCard>
          {!document.clientId && (
            <ClientField
              control={control}
              name="clientId"
              rules={{ required: 'Choose a client.' }}
              onChange={applyClientTaxRate}
            />
          )}
          {hasTitle && (
            <TextField
              control={control}
              name="title"
              label="Title"
              placeholder="What the work is"
              returnKeyType="done"
              rules={NAME_RULES}
            />
          )}
        </FormCard>
      )}
      <LineItemsEditor
        lineItems={linesField.value}
        totals={totals}
        onChange={linesField.onChange}
      />
      {linesState.error && <FieldFrame error={linesState.error.message} />}
      <DocumentTermsFields form={form} dateField={dateField} />
    </Screen>
  );
};

export default DocumentForm;
