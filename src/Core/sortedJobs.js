import { getJobStartMs, sortJobsByStart } from './jobList';
import { RecordMap } from './RecordMap';

const MAX_INCREMENTAL_CHANGE_COUNT = 100;

/** The index of the first job for which isBefore is false. */
const findBoundary = (sortedJobs, isBefore) => {
  let low = 0;
  let high = sortedJobs.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(sortedJobs[middle])) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

const findJobIndex = (sortedJobs, job) =>
  findBoundary(
    sortedJobs,
    otherJob =>
      getJobStartMs(otherJob) < getJobStartMs(job) ||
      (getJobStartMs(otherJob) === getJobStartMs(job) && otherJob.id < job.id),
  );

/**
 * Returns sortJobs(jobMap), which equals sortJobsByStart of the map's values. A
 * few changes since its last call are spliced in, so an edit sorts nothing.
 */
export const createJobSorter = () => {
  let lastMap = new RecordMap();
  let sortedJobs = [];

  return jobMap => {
    const differences = [];
    jobMap.forEachDifference(lastMap, (...pair) => differences.push(pair));
    lastMap = jobMap;
    if (differences.length > MAX_INCREMENTAL_CHANGE_COUNT) {
      sortedJobs = sortJobsByStart(jobMap.values());
      return sortedJobs;
    }
    sortedJobs = sortedJobs.slice();
    differences.forEach(([job, previousJob]) => {
      if (previousJob) {
        sortedJobs.splice(findJobIndex(sortedJobs, previousJob), 1);
      }
      if (job) {
        sortedJobs.splice(findJobIndex(sortedJobs, job), 0, job);
      }
    });
    return sortedJobs;
  };
};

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
