import { useDispatch } from 'react-redux';
import { showToast } from '../../Control';

/** Returns runAction(thunk), which shows the thunk's error as a toast and resolves with whether it succeeded. */
export const useReviewAction = () => {
  const dispatch = useDispatch();

  return async thunk => {
    try {
      await dispatch(thunk);
      return true;
    } catch (error) {
      showToast({ tone: 'danger', message: error.message });
      return false;
    }
  };
};
