import { useRef } from 'react';
import ConfirmHost, { confirmDiscard } from './ConfirmHost';
import SheetFrame from './SheetFrame';

/**
 * A bottom sheet that is open while mounted. With isDirty it asks before it
 * closes. With scrollable={false} it is tall and children scroll by themselves.
 */
const Sheet = ({ isDirty = false, children, ...frameProps }) => {
  const frameRef = useRef(null);

  const handleRequestClose = () => {
    if (isDirty) {
      confirmDiscard().then(
        isConfirmed => isConfirmed && frameRef.current?.hide(),
      );
    }
    return !isDirty;
  };

  return (
    <SheetFrame
      ref={frameRef}
      onRequestClose={handleRequestClose}
      {...frameProps}
    >
      {children}
      <ConfirmHost />
    </SheetFrame>
  );
};

export default Sheet;
