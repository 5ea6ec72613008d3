import moment from 'moment-timezone';
import { useEffect, useEffectEvent } from 'react';
import { openSheet } from './openSheet';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** A dialog named `label` with one input, labelled Date or Time. */
export const DateTimePicker = ({
  mode,
  value,
  timeZone,
  label,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) => {
  const formatDate = (date, inputType) =>
    date && moment.tz(date, timeZone).format(INPUT_FORMATS[inputType]);

  const handleClose = useEffectEvent(({ button, fields }) => {
    if (button !== 'Done') {
      onCancel();
      return;
    }
    const {
      date = formatDate(value, 'date'),
      time = formatDate(value, 'time'),
    } = fields;
    onConfirm(moment.tz(`${date}T${time}`, timeZone).toDate());
  });

  const openPicker = useEffectEvent(signal =>
    openSheet({
      title: label,
      content: (
        <input
          required
          type={mode}
          name={mode}
          aria-label={mode === 'date' ? 'Date' : 'Time'}
          defaultValue={formatDate(value, mode)}
          min={mode === 'date' ? formatDate(minimumDate, mode) : undefined}
          max={mode === 'date' ? formatDate(maximumDate, mode) : undefined}
        />
      ),
      buttons: ['Done', 'Cancel'],
      signal,
    }),
  );

  useEffect(() => {
    const controller = new AbortController();
    openPicker(controller.signal).then(result => {
      if (!controller.signal.aborted) {
        handleClose(result);
      }
    });
    return () => controller.abort();
  }, [mode]);

  return null;
};
