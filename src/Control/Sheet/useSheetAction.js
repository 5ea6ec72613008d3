import { useRef } from 'react';

/**
 * For a SheetFrame whose buttons act after it has closed. Spread frameProps on
 * the frame; closeWithAction(action) hides it, calls onClose and then action.
 */
export const useSheetAction = (onClose, defaultAction) => {
  const frameRef = useRef(null);
  const actionRef = useRef(null);

  const closeWithAction = action => {
    actionRef.current = actionRef.current ?? action;
    frameRef.current.hide();
  };

  const handleClose = () => {
    const action = actionRef.current ?? defaultAction;
    onClose();
    action?.();
  };

  return {
    closeWithAction,
    frameProps: { ref: frameRef, onClose: handleClose },
  };
};
