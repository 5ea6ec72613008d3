import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  AppText,
  Button,
  FieldFrame,
  FormCard,
  Header,
  Notice,
  Screen,
  SectionHeading,
  SegmentedControl,
  showToast,
  TextField,
  useDiscardGuard,
} from '../../../Control';
import { validateRequiredName } from '../../../Core/limits';
import { isSignatureDrawn } from '../../../Core/signature';
import { useAction } from '../../../Hooks/useAction';
import { useMoney } from '../../../Hooks/useMoney';
import { approveEstimate } from '../../../Redux/Estimates/estimateThunks';
import { selectClientById } from '../../../Redux/Records/recordSelectors';
import { SPACING } from '../../../Themes';
import MessageSection from '../../Documents/Page/MessageSection';
import LineItemsCard from '../../LineItems/LineItemsCard';
import SignaturePad from './SignaturePad';

const METHOD_OPTIONS = [
  { value: 'draw', label: 'Draw' },
  { value: 'type', label: 'Type name' },
];

const validateSignerName = text =>
  validateRequiredName(text, 'Enter your name.');

/** The screen that is handed to the client. */
const SignatureForm = ({ estimate }) => {
  const navigation = useNavigation();
  const runAction = useAction();
  const { organisation, formatMoney } = useMoney();
  const clientName = useSelector(
    state => selectClientById(state, estimate.clientId)?.name ?? '',
  );
  const [method, setMethod] = useState('draw');
  const [path, setPath] = useState('');
  const form = useForm({ defaultValues: { signerName: clientName } });
  const { isSubmitted } = useFormState({ control: form.control });
  const allowLeave = useDiscardGuard(path !== '');
  const total = formatMoney(estimate.totalCents);
  const isDrawing = method === 'draw';
  const isUnsigned = isDrawing && !isSignatureDrawn(path);
  const hasPadError = isUnsigned && isSubmitted;

  // A typed name is the signature, so it is never filled in for the client.
  const changeMethod = value => {
    setMethod(value);
    form.reset({ signerName: value === 'draw' ? clientName : '' });
  };

  const approve = form.handleSubmit(async ({ signerName }) => {
    if (isUnsigned) {
      return;
    }
    const approval = {
      signerName: signerName.trim(),
      signaturePath: isDrawing ? path : null,
    };
    await runAction(approveEstimate(estimate, approval), () => {
      allowLeave();
      navigation.goBack();
      showToast({ message: 'Estimate approved.' });
    });
  });

  return (
    <Screen
      header={<Header title="Approve estimate" />}
      footer={
        <Button
          label={`Approve ${total}`}
          icon="check"
          disabled={estimate.status === 'approved'}
          onPress={approve}
        />
      }
    >
      {estimate.status === 'approved' && (
        <Notice
          tone="success"
          message={`${estimate.signerName} has approved this estimate.`}
        />
      )}
      <FormCard>
        <View style={styles.terms}>
          <AppText variant="subtitle">{estimate.title || 'Estimate'}</AppText>
          <AppText color="textMuted">
            {`By signing, I approve this work by ${organisation.name} for ${total}.`}
          </AppText>
        </View>
        <SegmentedControl
          label="How to sign"
          options={METHOD_OPTIONS}
          value={method}
          onChange={changeMethod}
        />
        {isDrawing && (
          <FieldFrame
            error={hasPadError && 'Sign in the box, or choose Type name.'}
          >
            <View>
              <SignaturePad
                path={path}
                hasError={hasPadError}
                onChange={setPath}
              />
              {path !== '' && (
                <Button
                  variant="text"
                  size="small"
                  label="Clear"
                  aria-label="Clear signature"
                  onPress={() => setPath('')}
                  style={styles.clear}
                />
              )}
            </View>
          </FieldFrame>
        )}
        <TextField
          control={form.control}
          name="signerName"
          label="Your name"
          hint={isDrawing ? undefined : 'Typing your name counts as signing.'}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          rules={{ validate: validateSignerName }}
        />
      </FormCard>
      <SectionHeading title="What you're approving" />
      <LineItemsCard lineItems={estimate.lineItems} totals={estimate} />
      <MessageSection message={estimate.message} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  terms: { gap: SPACING.xs },
  clear: { position: 'absolute', top: 0, right: SPACING.sm },
});

export default SignatureForm;
