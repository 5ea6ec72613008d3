import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { IconButton, TabHeader } from '../../../Control';
import { formatLongDay } from '../../../Core/dateFormat';
import { useMoney } from '../../../Hooks/useMoney';
import { useToday } from '../../../Hooks/useToday';
import { selectTodaySummary } from '../../../Redux/Jobs/todaySelectors';
import { selectIsManager } from '../../../Redux/Records/recordSelectors';
import { ROUTES } from '../../../routeNames';

const TodayHeader = () => {
  const navigation = useNavigation();
  const today = useToday();
  const { formatWholeMoney } = useMoney();
  const isManager = useSelector(selectIsManager);
  const { jobCount, completedCount, bookedCents, collectedCents } = useSelector(
    state => selectTodaySummary(state, today),
  );
  const stats = [
    { value: `${completedCount} of ${jobCount}`, label: 'jobs done' },
    { value: formatWholeMoney(bookedCents), label: 'booked' },
    { value: formatWholeMoney(collectedCents), label: 'collected' },
  ];

  return (
    <TabHeader
      title="Today"
      eyebrow={formatLongDay(today, today)}
      stats={jobCount > 0 || collectedCents > 0 ? stats : undefined}
      actions={
        <>
          {isManager && (
            <IconButton
              icon="briefcase-outline"
              label="All jobs"
              color="onHeader"
              onPress={() => navigation.navigate(ROUTES.JOBS)}
            />
          )}
          <IconButton
            icon="magnify"
            label="Search"
            color="onHeader"
            onPress={() => navigation.navigate(ROUTES.SEARCH)}
          />
        </>
      }
    />
  );
};

export default TodayHeader;
