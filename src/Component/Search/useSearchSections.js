import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { searchClients } from '../../Core/clientSearch';
import { getDayBounds } from '../../Core/dates';
import { sortDocuments } from '../../Core/documents';
import { sortJobsFromToday } from '../../Core/jobList';
import { searchDocuments, searchJobs } from '../../Core/recordSearch';
import { useTimeZone, useToday } from '../../Hooks/useToday';
import { selectSortedClients } from '../../Redux/Clients/clientSelectors';
import {
  selectClients,
  selectEstimates,
  selectInvoices,
  selectJobs,
} from '../../Redux/Records/recordSelectors';

/** Returns the non-empty [{ key, title, data }] of cached records that match query. */
export const useSearchSections = query => {
  const sortedClients = useSelector(selectSortedClients);
  const clients = useSelector(selectClients);
  const jobs = useSelector(selectJobs);
  const invoices = useSelector(selectInvoices);
  const estimates = useSelector(selectEstimates);
  const todayStartMs = getDayBounds(useToday(), useTimeZone()).startMs;

  return useMemo(() => {
    if (!query) {
      return [];
    }
    const findDocuments = documents =>
      sortDocuments(searchDocuments(documents.values(), clients, query));
    return [
      {
        key: 'clients',
        title: 'Clients',
        data: searchClients(sortedClients, query),
      },
      {
        key: 'jobs',
        title: 'Jobs',
        data: sortJobsFromToday(
          searchJobs(jobs.values(), clients, query),
          todayStartMs,
        ),
      },
      { key: 'invoices', title: 'Invoices', data: findDocuments(invoices) },
      { key: 'estimates', title: 'Estimates', data: findDocuments(estimates) },
    ].filter(section => section.data.length > 0);
  }, [query, sortedClients, clients, jobs, invoices, estimates, todayStartMs]);
};
