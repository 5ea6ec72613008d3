import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { searchClients } from '../../Core/clientSearch';
import {
  indexDocuments,
  indexJobs,
  searchDocuments,
  searchJobs,
} from '../../Core/recordSearch';
import { buildJobSections } from '../../Core/sortedJobs';
import { useSearchIndexing } from '../../Hooks/useSearchIndexing';
import { useToday } from '../../Hooks/useToday';
import { selectSortedClients } from '../../Redux/Clients/clientSelectors';
import { selectSortedEstimates } from '../../Redux/Estimates/estimateSelectors';
import { selectSortedInvoices } from '../../Redux/Invoices/invoiceSelectors';
import {
  selectDayBounds,
  selectSortedJobs,
} from '../../Redux/Jobs/jobSelectors';
import { selectClients } from '../../Redux/Records/recordSelectors';

/** Returns the non-empty [{ key, title, data }] of cached records that match query. */
export const useSearchSections = query => {
  const sortedClients = useSelector(selectSortedClients);
  const clients = useSelector(selectClients);
  const jobs = useSelector(selectSortedJobs);
  const invoices = useSelector(selectSortedInvoices);
  const estimates = useSelector(selectSortedEstimates);
  const today = useToday();
  const todayBounds = useSelector(state => selectDayBounds(state, today));

  useSearchIndexing(indexJobs, jobs, clients);
  useSearchIndexing(indexDocuments, invoices, clients);

  return useMemo(() => {
    if (!query) {
      return [];
    }
    const findDocuments = documents =>
      searchDocuments(documents, clients, query);
    const jobGroups = buildJobSections(
      searchJobs(jobs, clients, query),
      todayBounds,
    ).map(section => section.data);
    return [
      {
        key: 'clients',
        title: 'Clients',
        data: searchClients(sortedClients, query),
      },
      {
        key: 'jobs',
        title: 'Jobs',
        data: [].concat(...jobGroups),
      },
      { key: 'invoices', title: 'Invoices', data: findDocuments(invoices) },
      { key: 'estimates', title: 'Estimates', data: findDocuments(estimates) },
    ].filter(section => section.data.length > 0);
  }, [query, sortedClients, clients, jobs, invoices, estimates, todayBounds]);
};
