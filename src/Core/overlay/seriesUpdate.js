import {
  buildTimestamp,
  getDay,
  getMinuteOfDay,
  toMilliseconds,
} from '../dates';
import { buildJobTimes, getJobDuration } from '../jobTimes';
import { followMove } from '../recurrence';
import { buildLineItem } from './recordDefaults';

// The rules of the server's job.UpdateSeries and job.CancelSeries. test/integration/seriesEdits.test.js compares them.

const UUID_HALF_LENGTH = 19;

/** Returns true when changedFields give job other times than it has. */
export const isRescheduled = (job, { startAt, endAt }) =>
  startAt !== undefined &&
  (toMilliseconds(startAt) !== toMilliseconds(job.startAt) ||
    toMilliseconds(endAt) !== toMilliseconds(job.endAt));

/** A first visit has no occurrenceDate until the server has received it. */
const getOccurrenceDay = (job, timeZone) =>
  job.occurrenceDate ?? getDay(job.startAt, timeZone);

/** The server derives the same ids, so an edit of a copy can be queued before the copy exists. */
const copyLinesToVisit = (lineItems, visitId) =>
  lineItems.map((lineItem, index) =>
    buildLineItem(
      {
        ...lineItem,
        id:
          visitId.slice(0, UUID_HALF_LENGTH) +
          lineItem.id.slice(UUID_HALF_LENGTH),
        parentType: 'job',
        parentId: visitId,
      },
      index,
    ),
  );

/** Returns getTimes(visit): the times of a later visit once editedVisit has moved to newTimes. */
const createRescheduler = (editedVisit, newTimes, timeZone) => {
  const move = {
    occurrenceDay: getOccurrenceDay(editedVisit, timeZone),
    newDay: getDay(newTimes.startAt, timeZone),
  };
  const isDayChanged = move.newDay !== getDay(editedVisit.startAt, timeZone);
  const minuteOfDay = getMinuteOfDay(newTimes.startAt, timeZone);

  return visit => {
    const day = isDayChanged
      ? followMove(visit.recurrence, move, getOccurrenceDay(visit, timeZone))
      : getDay(visit.startAt, timeZone);
    return buildJobTimes(
      buildTimestamp(day, minuteOfDay, timeZone),
      getJobDuration(newTimes),
    );
  };
};

/**
 * Returns the scheduled visits among seriesJobs that an edit of editedVisit "and later jobs" changes, with changedFields
 * applied. Only a cancellation reaches a visit that was moved individually. changedFields.lineItems are for the later,
 * uninvoiced visits: editedVisit has line_items changes of its own.
 */
export const applySeriesUpdate = (
  seriesJobs,
  editedVisit,
  { startAt, endAt, lineItems, ...fields },
  timeZone,
) => {
  const newTimes = startAt && { startAt, endAt };
  const getTimes = isRescheduled(editedVisit, { startAt, endAt })
    ? createRescheduler(editedVisit, newTimes, timeZone)
    : () => null;
  const firstDay = getOccurrenceDay(editedVisit, timeZone);

  const laterVisits = seriesJobs
    .filter(job => getOccurrenceDay(job, timeZone) > firstDay)
    .filter(job => !job.individuallyMoved || fields.status === 'cancelled')
    .map(job => ({
      ...job,
      ...getTimes(job),
      ...(lineItems &&
        !job.invoiceId && { lineItems: copyLinesToVisit(lineItems, job.id) }),
    }));
  return [{ ...editedVisit, ...newTimes }, ...laterVisits]
    .filter(job => job.status === 'scheduled')
    .map(job => ({ ...job, ...fields }));
};
