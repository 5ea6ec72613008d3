import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import Button from '../Button';
import Sheet from './Sheet';

/** A Sheet for a react-hook-form form. It closes when onSave(values) resolves, and shows the error when it rejects. */
const FormSheet = ({
  form,
  submitLabel,
  submitVariant,
  secondaryButton,
  onSave,
  onClose,
  children,
  ...sheetProps
}) => {
  const { isDirty } = useFormState({ control: form.control });
  const [saveError, setSaveError] = useState(null);

  const submit = form.handleSubmit(async values => {
    setSaveError(null);
    try {
      await onSave(values);
      onClose();
    } catch (error) {
      setSaveError(error.message);
    }
  });

  return (
    <Sheet
      isDirty={isDirty}
      errorMessage={saveError}
      onClose={onClose}
      footer={
        <>
          {secondaryButton}
          <Button
            label={submitLabel}
            variant={submitVariant}
            onPress={submit}
          />
        </>
      }
      {...sheetProps}
    >
      {children}
    </Sheet>
  );
};

export default FormSheet;
