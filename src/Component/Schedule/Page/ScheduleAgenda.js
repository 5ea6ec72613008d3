import { useEffect, useEffectEvent, useRef } from 'react';

import { GroupedList } from '../../../Control';
import { formatFieldDay } from '../../../Core/dateFormat';
import { useTextWidth } from '../../../Hooks/useTextWidth';
import { useToday } from '../../../Hooks/useToday';
import JobRow from '../../Jobs/Items/JobRow';
import AgendaRow from '../Items/AgendaRow';
import FreeDayRow from '../Items/FreeDayRow';

const FREE_DAY = 'free';
const MIN_TIME_COLUMN_LAYOUT_WIDTH = 350;

/** The week view, and the day view at large text sizes: each day's jobs as a list. */
const ScheduleAgenda = ({ days, jobsByDay, selectedDay, onNewJob }) => {
  const today = useToday();
  const hasTimeColumn = useTextWidth() >= MIN_TIME_COLUMN_LAYOUT_WIDTH;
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

  const renderItem = (item, { key: day }) => {
    if (item === FREE_DAY) {
      return <FreeDayRow day={day} onNewJob={onNewJob} />;
    }
    return hasTimeColumn ? (
      <AgendaRow job={item} />
    ) : (
      <JobRow jobId={item.id} showsDay={false} />
    );
  };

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
