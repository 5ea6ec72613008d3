import { formatClockTime, parseClockTime } from './dateFormat';
import { buildTimestamp, getDay } from './dates';
import {
  buildJobTimes,
  getJobDuration,
  getNextQuarterHour,
  validateJobTimes,
} from './jobTimes';
import { copyLineItems } from './lineItemRules';
import { alignRecurrence } from './recurrence';

const FALLBACK_TITLE = 'Service visit';

export const TIME_FIELD_NAMES = ['startDay', 'startTime', 'endDay', 'endTime'];

/** The form's wall-clock fields (YYYY-MM-DD and HH:mm) for a job's times. */
const buildTimeValues = ({ startAt, endAt }, timeZone) => ({
  startDay: getDay(startAt, timeZone),
  startTime: formatClockTime(startAt, timeZone),
  endDay: getDay(endAt, timeZone),
  endTime: formatClockTime(endAt, timeZone),
});

export const parseTimeValues = (values, timeZone) => ({
  startAt: buildTimestamp(
    values.startDay,
    parseClockTime(values.startTime),
    timeZone,
  ),
  endAt: buildTimestamp(
    values.endDay,
    parseClockTime(values.endTime),
    timeZone,
  ),
});

/** The time fields after the start moves to that of nextValues. An invalid duration becomes the default one. */
export const moveStart = (previousValues, nextValues, timeZone) => {
  const previousTimes = parseTimeValues(previousValues, timeZone);
  const durationMs = validateJobTimes(previousTimes)
    ? undefined
    : getJobDuration(previousTimes);
  const { startAt } = parseTimeValues(nextValues, timeZone);
  return buildTimeValues(buildJobTimes(startAt, durationMs), timeZone);
};

/**
 * The form's address fields from a job, a client or a client's additional
 * address. `coordinates` records which address its lat and lng belong to.
 */
export const buildAddressValues = source => {
  const address = source?.address ?? '';
  return {
    address,
    accessNotes: source?.accessNotes ?? '',
    coordinates: {
      address,
      lat: source?.lat ?? null,
      lng: source?.lng ?? null,
    },
  };
};

export const buildEditValues = (job, timeZone) => ({
  clientId: job.clientId,
  serviceType: job.serviceType,
  title: job.title,
  description: job.description,
  assigneeId: job.assigneeId,
  lineItems: job.lineItems,
  recurrence: null,
  ...buildTimeValues(job, timeZone),
  ...buildAddressValues(job),
});

const getDefaultAssigneeId = (members, sourceJob) => {
  const activeIds = members.filter(member => member.active).map(({ id }) => id);
  if (activeIds.includes(sourceJob?.assigneeId)) {
    return sourceJob.assigneeId;
  }
  return activeIds.length === 1 ? activeIds[0] : null;
};

/** The values of New Job. sourceJob ("Book again") supplies the content. */
export const buildNewValues = ({
  organisation,
  members,
  now,
  client,
  sourceJob,
  startAt = getNextQuarterHour(now),
  assigneeId = getDefaultAssigneeId(members, sourceJob),
}) => {
  const times = buildJobTimes(startAt, sourceJob && getJobDuration(sourceJob));
  return {
    clientId: sourceJob?.clientId ?? client?.id ?? null,
    serviceType: sourceJob?.serviceType ?? organisation.serviceTypes[0] ?? '',
    title: sourceJob?.title ?? '',
    description: sourceJob?.description ?? '',
    assigneeId,
    lineItems: copyLineItems(sourceJob?.lineItems ?? []),
    recurrence: null,
    ...buildTimeValues(times, organisation.timezone),
    ...buildAddressValues(sourceJob ?? client),
  };
};

export const getDefaultTitle = serviceType => serviceType || FALLBACK_TITLE;

const buildCommonFields = values => {
  const address = values.address.trim();
  const isLocated = address === values.coordinates.address.trim();
  return {
    clientId: values.clientId,
    assigneeId: values.assigneeId,
    title: values.title.trim() || getDefaultTitle(values.serviceType),
    description: values.description.trim(),
    serviceType: values.serviceType,
    address,
    accessNotes: values.accessNotes.trim(),
    lat: isLocated ? values.coordinates.lat : null,
    lng: isLocated ? values.coordinates.lng : null,
    lineItems: values.lineItems,
  };
};

export const buildNewJobFields = (values, timeZone) => ({
  ...buildCommonFields(values),
  ...parseTimeValues(values, timeZone),
  ...(values.recurrence && {
    recurrence: alignRecurrence(values.recurrence, values.startDay),
  }),
});

/** Untouched times are left out, because wall-clock fields lose seconds and the repeated hour of a clock change. */
export const buildEditedJobFields = (values, job, timeZone) => {
  const initialValues = buildTimeValues(job, timeZone);
  const hasMoved = TIME_FIELD_NAMES.some(
    name => values[name] !== initialValues[name],
  );
  return {
    ...buildCommonFields(values),
    ...(hasMoved && parseTimeValues(values, timeZone)),
  };
};
