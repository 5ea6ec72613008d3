import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { fetchHistoryPage } from '../../Redux/Records/historyThunks';
import { selectIsOnline } from '../../Redux/Sync/syncSelectors';

export const HISTORY_PAGE_SIZE = 10;

/**
 * Fetches a client's 'jobs' or 'invoices' page by page, the first as soon as
 * the phone is online. The records arrive in the ordinary selectors.
 * status is 'idle', 'loading' or 'failed'; isComplete means no page is left.
 */
export const useClientHistory = (collection, clientId) => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [{ status, cursor, isComplete }, setState] = useState({
    status: 'idle',
    isComplete: false,
  });
  const needsFirstPage = isOnline && !cursor && !isComplete;

  const fetchNextPage = useCallback(async () => {
    setState(state => ({ ...state, status: 'loading' }));
    try {
      const { nextCursor } = await dispatch(
        fetchHistoryPage(collection, {
          clientId,
          cursor,
          limit: HISTORY_PAGE_SIZE,
        }),
      );
      setState({ status: 'idle', cursor: nextCursor, isComplete: !nextCursor });
    } catch {
      setState(state => ({ ...state, status: 'failed' }));
    }
  }, [dispatch, collection, clientId, cursor]);

  useEffect(() => {
    if (needsFirstPage) {
      fetchNextPage();
    }
  }, [needsFirstPage, fetchNextPage]);

  return { status, isComplete, isOnline, fetchNextPage };
};
