import { useDispatch } from 'react-redux';

import { showErrorToast } from '../Control/toast';

const runAction = async (dispatch, thunk, onSuccess) => {
  try {
    const result = await dispatch(thunk);
    await onSuccess?.(result);
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
};

/**
 * Returns runAction(thunk, onSuccess?), which passes the thunk's result to onSuccess and resolves with true, or shows
 * the error in a toast and resolves with false.
 */
export const useAction = () => {
  const dispatch = useDispatch();
  return (thunk, onSuccess) => runAction(dispatch, thunk, onSuccess);
};
