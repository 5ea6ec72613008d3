import { useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';

import {
  filterByAssignee,
  getJobStartMs,
  JOB_FILTERS,
} from '../../Core/jobList';
import { searchJobs } from '../../Core/recordSearch';
import { useToday } from '../../Hooks/useToday';
import { selectJobsFromToday } from '../../Redux/Jobs/jobListSelectors';
import { selectDayBounds } from '../../Redux/Jobs/jobSelectors';
import { selectClients } from '../../Redux/Records/recordSelectors';

/** The Jobs list's sections, for a key of JOB_FILTERS, an assignee filter and a search query. */
export const useJobSections = ({ filter, assigneeFilter, query }) => {
  const today = useToday();
  const allJobs = useSelector(state => selectJobsFromToday(state, today));
  const { startMs, endMs } = useSelector(state =>
    selectDayBounds(state, today),
  );
  const clients = useSelector(selectClients);
  const deferredQuery = useDeferredValue(query.trim());

  return useMemo(() => {
    const filteredJobs = filterByAssignee(allJobs, assigneeFilter).filter(job =>
      JOB_FILTERS[filter].matches(job, startMs),
    );
    const jobs = deferredQuery
      ? searchJobs(filteredJobs, clients, deferredQuery)
      : filteredJobs;
    const buildSection = (title, fromMs, toMs) => ({
      key: title,
      title,
      data: jobs.filter(
        job => getJobStartMs(job) >= fromMs && getJobStartMs(job) < toMs,
      ),
    });
    return {
      jobCount: jobs.length,
      sections: [
        buildSection('Today', startMs, endMs),
        buildSection('Upcoming', endMs, Infinity),
        buildSection('Earlier', -Infinity, startMs),
      ],
    };
  }, [allJobs, assigneeFilter, clients, deferredQuery, endMs, filter, startMs]);
};
