import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { Fab, Screen, Skeleton } from '../../Control';
import { buildTimestamp, getWeekDays } from '../../Core/dates';
import { ALL_ASSIGNEES, NO_ASSIGNEE } from '../../Core/jobList';
import { useIsLargeText } from '../../Hooks';
import { useTimeZone, useToday } from '../../Hooks/useToday';
import { selectIsManager } from '../../Redux/Records/recordSelectors';
import { selectIsLoading } from '../../Redux/Sync/syncSelectors';
import { ROUTES } from '../../routeNames';
import DayTimeline from './Page/DayTimeline';
import ScheduleAgenda from './Page/ScheduleAgenda';
import ScheduleHeader from './Page/ScheduleHeader';
import ScheduleToolbar from './Page/ScheduleToolbar';
import { useJobsByDay } from './useJobsByDay';

const WORKDAY_START_MINUTE = 9 * 60;

const ScheduleScreen = () => {
  const navigation = useNavigation();
  const today = useToday();
  const timeZone = useTimeZone();
  const isLargeText = useIsLargeText();
  const isManager = useSelector(selectIsManager);
  const isLoading = useSelector(selectIsLoading);
  // Null follows today across midnight.
  const [chosenDay, setChosenDay] = useState(null);
  const [view, setView] = useState('day');
  const [assigneeFilter, setAssigneeFilter] = useState(ALL_ASSIGNEES);
  const day = chosenDay ?? today;
  const days = view === 'week' ? getWeekDays(day) : [day];
  const jobsByDay = useJobsByDay(days, assigneeFilter);
  const jobs = [...new Set(jobsByDay.flat())];
  const selectDay = nextDay => setChosenDay(nextDay === today ? null : nextDay);

  /** Without minuteOfDay, today keeps the form's default time. */
  const openNewJob = (jobDay, minuteOfDay) =>
    navigation.navigate(ROUTES.JOB_FORM, {
      startAt:
        minuteOfDay === undefined && jobDay === today
          ? undefined
          : buildTimestamp(
              jobDay,
              minuteOfDay ?? WORKDAY_START_MINUTE,
              timeZone,
            ),
      assigneeId: [ALL_ASSIGNEES, NO_ASSIGNEE].includes(assigneeFilter)
        ? undefined
        : assigneeFilter,
    });
  const onNewJob = isManager ? openNewJob : undefined;

  const renderJobs = () => {
    if (isLoading && jobs.length === 0) {
      return <Skeleton />;
    }
    return view === 'day' && !isLargeText ? (
      <DayTimeline
        key={day}
        day={day}
        jobs={jobsByDay[0]}
        onNewJob={onNewJob}
      />
    ) : (
      <ScheduleAgenda
        key={view}
        days={days}
        jobsByDay={jobsByDay}
        selectedDay={day}
        onNewJob={onNewJob}
      />
    );
  };

  return (
    <Screen
      scrollable={false}
      header={
        <ScheduleHeader
          day={day}
          view={view}
          assigneeFilter={assigneeFilter}
          onSelectDay={selectDay}
          onChangeView={setView}
        />
      }
      fab={isManager && <Fab label="New job" onPress={() => openNewJob(day)} />}
    >
      <ScheduleToolbar
        jobs={jobs}
        assigneeFilter={assigneeFilter}
        onChangeAssigneeFilter={setAssigneeFilter}
      />
      {renderJobs()}
    </Screen>
  );
};

export default ScheduleScreen;
