import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { saveMemberValue } from '../../Redux/MemberValues/memberValues';

// Typing is stored when it pauses, and any other choice at once.
const TEXT_FIELD_NAMES = ['title', 'description', 'address', 'accessNotes'];
const TYPING_DELAY_MS = 300;

/**
 * Stores the form's values as they change, so that they survive a restart.
 * formStart is the result of selectJobFormStart. draftState is 'restored',
 * 'offered' or null.
 */
export const useJobDraft = (form, formStart) => {
  const { job, draftKey, draftValues, restoresDraft } = formStart;
  const dispatch = useDispatch();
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

  const restoreOnMount = useEffectEvent(() => restoresDraft && restoreDraft());
  useEffect(() => {
    restoreOnMount();
  }, []);

  useEffect(() => {
    const saveDraft = () =>
      dispatch(
        saveMemberValue(
          draftKey,
          form.formState.isDirty ? { job, values: form.getValues() } : null,
        ),
      );
    const subscription = form.watch((values, { name }) => {
      if (name) {
        clearTimeout(timeoutIdRef.current);
        timeoutIdRef.current = setTimeout(
          saveDraft,
          TEXT_FIELD_NAMES.includes(name) ? TYPING_DELAY_MS : 0,
        );
      }
    });
    return () => {
      subscription.unsubscribe();
      clearTimeout(timeoutIdRef.current);
    };
  }, [dispatch, draftKey, form, job]);

  return { draftState, restoreDraft, clearDraft, startOver };
};
