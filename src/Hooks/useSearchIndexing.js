import { useEffect } from 'react';

const BATCH_SIZE = 1000;

/**
 * Builds a search index in batches while the thread is idle, so that the first
 * keystroke does not pay for it. indexRecords is indexJobs or indexDocuments.
 */
export const useSearchIndexing = (indexRecords, records, clients) => {
  useEffect(() => {
    const indexBatch = () => {
      if (!indexRecords(records, clients, BATCH_SIZE)) {
        idleCallbackId = requestIdleCallback(indexBatch);
      }
    };
    let idleCallbackId = requestIdleCallback(indexBatch);
    return () => cancelIdleCallback(idleCallbackId);
  }, [indexRecords, records, clients]);
};
