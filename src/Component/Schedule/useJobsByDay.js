import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { filterByAssignee } from '../../Core/jobList';
import { selectJobsByDay } from '../../Redux/Jobs/jobSelectors';

/** One array of jobs, in start order, for each of days. */
export const useJobsByDay = (days, assigneeFilter) => {
  const jobsByDay = useSelector(
    state => days.map(day => selectJobsByDay(state, day)),
    shallowEqual,
  );
  return useMemo(
    () => jobsByDay.map(jobs => filterByAssignee(jobs, assigneeFilter)),
    [assigneeFilter, jobsByDay],
  );
};
