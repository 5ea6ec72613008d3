import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useStore } from 'react-redux';

import { useDiscardGuard } from '../../Control';
import { useFormDraft } from '../../Control/Form/useFormDraft';
import { formatDecimal } from '../../Core/decimal';
import { useMoney } from '../../Hooks/useMoney';
import { selectMemberValue } from '../../Redux/MemberValues/memberValues';

const TEXT_FIELD_NAMES = ['title', 'discount', 'taxRate', 'message'];

const selectFormStart = (state, documentType, initialDocument) => {
  const { id, jobId, clientId } = initialDocument;
  const draftKey = `${documentType}Draft:${id ?? jobId ?? clientId ?? 'new'}`;
  const draft = selectMemberValue(state, draftKey);
  return {
    draftKey,
    record: draft?.record ?? initialDocument,
    draftValues: draft?.values,
  };
};

/**
 * Returns the editor's form, whose unsaved values survive a restart, and the document that they started from.
 * Call finishEditing() after a save and before leaving the screen.
 */
export const useDocumentForm = (
  documentType,
  initialDocument,
  dateFieldName,
) => {
  const store = useStore();
  const { formatMoneyInput } = useMoney();
  const [formStart] = useState(() =>
    selectFormStart(store.getState(), documentType, initialDocument),
  );
  const document = formStart.record;
  const form = useForm({
    defaultValues: {
      clientId: document.clientId ?? null,
      title: document.title ?? '',
      lineItems: document.lineItems,
      discount: document.discountCents
        ? formatMoneyInput(document.discountCents)
        : '',
      taxRate: formatDecimal(document.taxRate),
      date: document[dateFieldName] ?? null,
      message: document.message ?? '',
    },
  });
  const draft = useFormDraft(form, {
    ...formStart,
    textFieldNames: TEXT_FIELD_NAMES,
  });
  const { isDirty } = useFormState({ control: form.control });
  const allowLeave = useDiscardGuard(isDirty, {
    onDiscard: draft.clearDraft,
  });

  const finishEditing = () => {
    draft.clearDraft();
    allowLeave();
  };

  return { form, document, draft, finishEditing };
};
