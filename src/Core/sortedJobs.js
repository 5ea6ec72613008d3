import { getJobStartMs } from './jobList';
import { findBoundary } from './recordSort';

/** The sections of the Jobs list, by start. Earlier jobs are latest first. */
export const buildJobSections = (sortedJobs, todayBounds) => {
  const [todayIndex, tomorrowIndex] = [
    todayBounds.startMs,
    todayBounds.endMs,
  ].map(boundMs =>
    findBoundary(sortedJobs, job => getJobStartMs(job) < boundMs),
  );
  return [
    { title: 'Today', data: sortedJobs.slice(todayIndex, tomorrowIndex) },
    { title: 'Upcoming', data: sortedJobs.slice(tomorrowIndex) },
    { title: 'Earlier', data: sortedJobs.slice(0, todayIndex).reverse() },
  ];
};
