import { useDispatch, useSelector } from 'react-redux';

import { confirmAction, Notice, showToast } from '../../../Control';
import { getDay } from '../../../Core/dates';
import { alignRecurrence } from '../../../Core/recurrence';
import { useAction } from '../../../Hooks/useAction';
import { useTimeZone } from '../../../Hooks/useToday';
import { changeJobRecurrence } from '../../../Redux/Jobs/jobThunks';
import { selectIsOnline } from '../../../Redux/Sync/syncSelectors';
import RepeatSheet from '../Form/RepeatSheet';

const OFFLINE_NOTICE = {
  tone: 'warning',
  icon: 'cloud-off-outline',
  message: 'Changing a repeat needs a connection.',
};
const SERIES_NOTICE = {
  message:
    "From this visit on. Later visits that don't fit are cancelled, and new ones copy this job.",
};
const SINGLE_JOB_NOTICE = { message: 'New visits copy this job.' };

/** The sheet adds the visit's own weekday, which differs from the stored one once the visit has been moved. */
const omitOwnWeekday = recurrence =>
  recurrence.weekdays?.length === 1
    ? { ...recurrence, weekdays: [] }
    : recurrence;

/** Sets how a scheduled job and the visits after it repeat. */
const ChangeRepeatSheet = ({ job, onClose }) => {
  const dispatch = useDispatch();
  const runAction = useAction();
  const isOnline = useSelector(selectIsOnline);
  const firstDay = getDay(job.startAt, useTimeZone());
  const onlineNotice = job.recurrence ? SERIES_NOTICE : SINGLE_JOB_NOTICE;

  const saveRepeat = async recurrence => {
    await dispatch(
      changeJobRecurrence(job, alignRecurrence(recurrence, firstDay)),
    );
    showToast({ message: 'Repeat saved.' });
  };

  const stopRepeat = async () => {
    const isConfirmed = await confirmAction({
      title: 'Stop repeating?',
      message: 'This visit stays, and every later one is cancelled.',
      confirmLabel: 'Cancel later visits',
      cancelLabel: 'Keep them',
      destructive: true,
    });
    if (isConfirmed) {
      onClose();
      await runAction(changeJobRecurrence(job, null), () =>
        showToast({ message: 'Later visits cancelled.' }),
      );
    }
  };

  return (
    <RepeatSheet
      recurrence={job.recurrence && omitOwnWeekday(job.recurrence)}
      firstDay={firstDay}
      notice={<Notice {...(isOnline ? onlineNotice : OFFLINE_NOTICE)} />}
      onSave={saveRepeat}
      onRemove={job.recurrence && stopRepeat}
      onClose={onClose}
    />
  );
};

export default ChangeRepeatSheet;
