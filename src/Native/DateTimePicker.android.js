import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Shows the system's dialog while mounted. */
export const DateTimePicker = ({
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) => {
  const confirmDate = useEffectEvent((event, date) => onConfirm(date));
  const cancelDialog = useEffectEvent(() => onCancel());
  // Opening again on a render would reset the user's selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: timeZone,
      minimumDate,
      maximumDate,
      onValueChange: confirmDate,
      onDismiss: cancelDialog,
      onError: cancelDialog,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
};
