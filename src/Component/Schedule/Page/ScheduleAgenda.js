import { useEffect, useEffectEvent, useRef } from 'react';

import { AppText, GroupedList, ListRow } from '../../../Control';
import { formatDayAs, formatFieldDay } from '../../../Core/dateFormat';
import { useToday } from '../../../Hooks/useToday';
import JobRow from '../../Jobs/Items/JobRow';

const FREE_DAY = 'free';

/** The week view, and the day view at large text sizes: each day's jobs as a list. */
const ScheduleAgenda = ({ days, jobsByDay, selectedDay, onNewJob }) => {
  const today = useToday();
  const listRef = useRef(null);
  const sections = days.map((day, index) => ({
    key: day,
    title: formatFieldDay(day, today),
    itemType: jobsByDay[index].length > 0 ? 'job' : FREE_DAY,
    data: jobsByDay[index].length > 0 ? jobsByDay[index] : [FREE_DAY],
  }));

  // Each section is one heading followed by its rows.
  const scrollToSelectedDay = () =>
    listRef.current?.scrollToIndex({
      animated: false,
      index: sections
        .slice(0, days.indexOf(selectedDay))
        .reduce((count, section) => count + 1 + section.data.length, 0),
    });
  const handleDayChange = useEffectEvent(scrollToSelectedDay);
  useEffect(() => {
    handleDayChange();
  }, [selectedDay]);

  const renderItem = (item, { key: day }) =>
    item === FREE_DAY ? (
      <ListRow
        title="No jobs"
        titleVariant="body"
        tone="textMuted"
        trailing={
          onNewJob && (
            <AppText variant="labelStrong" color="primary">
              Add job
            </AppText>
          )
        }
        label={`Add job on ${formatDayAs(day, 'dddd')}`}
        onPress={onNewJob && (() => onNewJob(day))}
      />
    ) : (
      <JobRow jobId={item.id} showsDay={false} />
    );

  return (
    <GroupedList
      ref={listRef}
      sections={sections}
      renderItem={renderItem}
      hasFab={Boolean(onNewJob)}
      onLoad={scrollToSelectedDay}
    />
  );
};

export default ScheduleAgenda;
