import { useSelector } from 'react-redux';

import { EmptyState } from '../../../Control';
import { formatInlineDay, formatTime } from '../../../Core/dateFormat';
import { getDay } from '../../../Core/dates';
import { useTimeZone, useToday } from '../../../Hooks/useToday';
import { selectNextJobAfterDay } from '../../../Redux/Jobs/jobSelectors';

const NoJobsToday = ({ onNewJob }) => {
  const today = useToday();
  const timeZone = useTimeZone();
  const nextJob = useSelector(state => selectNextJobAfterDay(state, today));

  const getMessage = () => {
    if (nextJob) {
      const day = formatInlineDay(getDay(nextJob.startAt, timeZone), today);
      return `Your next job is ${day} at ${formatTime(nextJob.startAt, timeZone)}.`;
    }
    return onNewJob
      ? 'Book a job and it shows up here on its day.'
      : 'Jobs show up here when the office assigns them to you.';
  };

  return (
    <EmptyState
      icon="coffee-outline"
      title="No jobs today."
      message={getMessage()}
      actionLabel="New job"
      actionIcon="plus"
      onAction={onNewJob}
    />
  );
};

export default NoJobsToday;
