import { useEffect } from 'react';

const BATCH_SIZE = 1000;

/**
 * Builds a search index in batches between frames, so that the first keystroke
 * does not pay for it. indexRecords is indexJobs or indexDocuments.
 */
export const useSearchIndexing = (indexRecords, records, clients) => {
  useEffect(() => {
    let timeoutId;
    const indexBatch = () => {
      if (!indexRecords(records, clients, BATCH_SIZE)) {
        timeoutId = setTimeout(indexBatch);
      }
    };
    indexBatch();
    return () => clearTimeout(timeoutId);
  }, [indexRecords, records, clients]);
};
