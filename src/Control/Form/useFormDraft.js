import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { saveMemberValue } from '../../Redux/MemberValues/memberValues';

const TYPING_DELAY_MS = 300;

/**
 * Stores {record, values} as the member value draftKey while the form is dirty, so that it survives a restart.
 * record is the record as the editor saw it, and draftValues are the stored values at mount. The fields in
 * textFieldNames are stored when typing pauses, and the others at once. draftState is 'restored', 'offered' or null.
 */
export const useFormDraft = (
  form,
  { draftKey, record, draftValues, restoresDraft = true, textFieldNames },
) => {
  const dispatch = useDispatch();
  const { isDirty } = useFormState({ control: form.control });
  const timeoutIdRef = useRef();
  const [draftState, setDraftState] = useState(draftValues ? 'offered' : null);

  const restoreDraft = () => {
    form.reset(draftValues, { keepDefaultValues: true });
    setDraftState('restored');
  };

  const clearDraft = () => {
    clearTimeout(timeoutIdRef.current);
    return dispatch(saveMemberValue(draftKey, null));
  };

  const startOver = () => {
    form.reset();
    clearDraft();
    setDraftState(null);
  };

  const restoreOnMount = useEffectEvent(
    () => restoresDraft && draftValues && restoreDraft(),
  );
  useEffect(() => {
    restoreOnMount();
  }, []);

  const saveDraft = useEffectEvent(() =>
    dispatch(
      saveMemberValue(
        draftKey,
        isDirty ? { record, values: form.getValues() } : null,
      ),
    ),
  );
  useEffect(() => {
    const subscription = form.watch((values, { name }) => {
      if (name) {
        clearTimeout(timeoutIdRef.current);
        timeoutIdRef.current = setTimeout(
          saveDraft,
          textFieldNames.includes(name) ? TYPING_DELAY_MS : 0,
        );
      }
    });
    return () => {
      subscription.unsubscribe();
      clearTimeout(timeoutIdRef.current);
    };
  }, [form, textFieldNames]);

  return { draftState, restoreDraft, clearDraft, startOver };
};
