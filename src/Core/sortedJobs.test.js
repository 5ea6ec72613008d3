import { HOUR_MS, toIsoString } from './dates';
import { buildJobSections } from './sortedJobs';

const buildJob = (id, hour) => ({ id, startAt: toIsoString(hour * HOUR_MS) });

test('a job that starts at midnight belongs to the day that begins', () => {
  const jobs = [1, 23, 24, 48].map(hour => buildJob(String(hour), hour));

  const sections = buildJobSections(jobs, {
    startMs: 24 * HOUR_MS,
    endMs: 48 * HOUR_MS,
  });

  expect(sections.map(({ data }) => data.map(job => job.id))).toEqual([
    ['24'],
    ['48'],
    ['23', '1'],
  ]);
});
