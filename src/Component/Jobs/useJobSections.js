import { useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { filterByAssignee, JOB_FILTERS } from '../../Core/jobList';
import { indexJobs, searchJobs } from '../../Core/recordSearch';
import { buildJobSections } from '../../Core/sortedJobs';
import { useSearchIndexing } from '../../Hooks/useSearchIndexing';
import { useToday } from '../../Hooks/useToday';
import {
  selectDayBounds,
  selectSortedJobs,
} from '../../Redux/Jobs/jobSelectors';
import { selectClients } from '../../Redux/Records/recordSelectors';

/** The Jobs list's sections, for a key of JOB_FILTERS, an assignee filter and a search query. */
export const useJobSections = (filter, assigneeFilter, query) => {
  const today = useToday();
  const todayBounds = useSelector(state => selectDayBounds(state, today));
  const clients = useSelector(selectClients);
  // Filtering a large table must not delay a tap on a screen above this one.
  const sortedJobs = useDeferredValue(useSelector(selectSortedJobs));

  // The search index is cached for each array, so this one must not change with the query.
  const filteredJobs = useMemo(
    () =>
      filterByAssignee(sortedJobs, assigneeFilter).filter(job =>
        JOB_FILTERS[filter].matches(job, todayBounds.startMs),
      ),
    [assigneeFilter, filter, sortedJobs, todayBounds],
  );
  useSearchIndexing(indexJobs, filteredJobs, clients);

  return useMemo(() => {
    const jobs = query
      ? searchJobs(filteredJobs, clients, query)
      : filteredJobs;
    return {
      jobCount: jobs.length,
      sections: buildJobSections(jobs, todayBounds),
    };
  }, [clients, query, filteredJobs, todayBounds]);
};
