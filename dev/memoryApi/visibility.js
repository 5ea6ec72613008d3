import {
  EMPTY_COLLECTIONS,
  updateCollections,
} from '../../src/Core/collections';

export const isManager = member => member.role !== 'technician';

/** Returns the part of an organisation's `collections` that `member` may see. */
export const getVisibleCollections = (collections, member) => {
  if (isManager(member)) {
    return collections;
  }
  const jobs = collections.jobs
    .values()
    .filter(job => job.assigneeId === member.id);
  const jobIds = new Set(jobs.map(job => job.id));
  const isOnOwnJob = document => jobIds.has(document.jobId);
  return updateCollections(EMPTY_COLLECTIONS, {
    records: {
      organisations: collections.organisations.values(),
      members: collections.members.values(),
      priceBookItems: collections.priceBookItems.values(),
      jobs,
      clients: jobs.map(job => collections.clients.get(job.clientId)),
      invoices: collections.invoices.values().filter(isOnOwnJob),
      estimates: collections.estimates.values().filter(isOnOwnJob),
    },
  });
};
