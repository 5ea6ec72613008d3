import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Fab, GroupedList, Screen, Skeleton } from '../../Control';
import { hasCoordinates } from '../../Core/distance';
import { findCurrentJob } from '../../Core/jobList';
import { useDevicePosition } from '../../Hooks/useDevicePosition';
import { useToday } from '../../Hooks/useToday';
import { selectTodayJobs } from '../../Redux/Jobs/todaySelectors';
import {
  selectCurrentMember,
  selectIsManager,
} from '../../Redux/Records/recordSelectors';
import { selectIsLoading } from '../../Redux/Sync/syncSelectors';
import { ROUTES } from '../../routeNames';
import JobCard from './Items/JobCard';
import LocationPrompt from './Page/LocationPrompt';
import NeedsAttention from './Page/NeedsAttention';
import NoJobsToday from './Page/NoJobsToday';
import TodayHeader from './Page/TodayHeader';

const TodayScreen = () => {
  const navigation = useNavigation();
  const today = useToday();
  const jobs = useSelector(state => selectTodayJobs(state, today));
  const memberId = useSelector(state => selectCurrentMember(state)?.id);
  const isManager = useSelector(selectIsManager);
  const isLoading = useSelector(selectIsLoading);
  const { permission, position, requestPermission } = useDevicePosition(
    jobs.some(hasCoordinates),
  );
  const currentJob = findCurrentJob(jobs, memberId);
  const openNewJob = () => navigation.navigate(ROUTES.JOB_FORM);

  if (jobs.length === 0) {
    return (
      <Screen header={<TodayHeader />} scrollable={!isLoading}>
        {isLoading ? (
          <Skeleton />
        ) : (
          <>
            {isManager && <NeedsAttention />}
            <NoJobsToday onNewJob={isManager ? openNewJob : undefined} />
          </>
        )}
      </Screen>
    );
  }

  return (
    <Screen
      header={<TodayHeader />}
      fab={isManager && <Fab label="New job" onPress={openNewJob} />}
      scrollable={false}
    >
      <GroupedList
        data={jobs}
        separateCards
        hasFab={isManager}
        renderItem={job => (
          <JobCard
            job={job}
            position={position}
            isCurrent={job === currentJob}
          />
        )}
        ListHeaderComponent={
          <>
            {isManager && <NeedsAttention />}
            {permission === 'undetermined' && (
              <LocationPrompt onAllow={requestPermission} />
            )}
          </>
        }
      />
    </Screen>
  );
};

export default TodayScreen;
