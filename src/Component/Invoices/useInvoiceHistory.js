import { useState } from 'react';

import { useAction } from '../../Hooks/useAction';
import { fetchOlderInvoices } from '../../Redux/Invoices/invoiceThunks';

/** Pages through the invoices that are older than the cache. */
export const useInvoiceHistory = () => {
  const runAction = useAction();
  // Undefined before the first page, and null after the last.
  const [cursor, setCursor] = useState();
  const [isLoading, setIsLoading] = useState(false);

  const loadMore = async () => {
    setIsLoading(true);
    await runAction(fetchOlderInvoices(cursor), setCursor);
    setIsLoading(false);
  };

  return { hasMore: cursor !== null, isLoading, loadMore };
};
