import fc from 'fast-check';

import { HOUR_MS, toIsoString } from './dates';
import { sortJobsByStart } from './jobList';
import { RecordMap } from './RecordMap';
import { buildJobSections, createJobSorter } from './sortedJobs';

const buildJob = (id, hour) => ({ id, startAt: toIsoString(hour * HOUR_MS) });

test('incremental sorting equals a full sort after any edits and removals', () => {
  const id = fc.nat(12).map(number => `job-${number}`);
  const update = fc.tuple(
    fc.array(fc.tuple(id, fc.nat(4)).map(pair => buildJob(...pair))),
    fc.array(id, { maxLength: 2 }),
  );

  fc.assert(
    fc.property(fc.array(update), updates => {
      const sortJobs = createJobSorter();
      let jobMap = new RecordMap();
      updates.forEach(([jobs, removedIds]) => {
        jobMap = jobMap.update(jobs, removedIds);
        expect(sortJobs(jobMap)).toEqual(sortJobsByStart(jobMap.values()));
      });
    }),
    { seed: 1 },
  );
});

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
