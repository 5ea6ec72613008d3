import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useToday } from '../../Hooks/useToday';
import {
  refreshDashboard,
  selectDashboard,
} from '../../Redux/Dashboard/dashboard';
import {
  selectIsOnline,
  selectIsServerFailing,
  selectLastSyncedAt,
} from '../../Redux/Sync/syncSelectors';

/** Returns the last figures for range, and fetches them again after every sync while the screen is focused. */
export const useDashboard = range => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const today = useToday();
  const isOnline = useSelector(selectIsOnline);
  const isServerFailing = useSelector(selectIsServerFailing);
  const lastSyncedAt = useSelector(selectLastSyncedAt);
  const dashboard = useSelector(state => selectDashboard(state, range));
  const [error, setError] = useState(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isFocused || !isOnline) {
      return;
    }
    let isCurrent = true;
    dispatch(refreshDashboard(range)).then(
      () => isCurrent && setError(null),
      failure => isCurrent && setError(failure),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, range, isFocused, isOnline, lastSyncedAt, today, retryCount]);

  const retry = () => {
    setError(null);
    setRetryCount(count => count + 1);
  };

  const isStale = !isOnline || isServerFailing || error !== null;
  return { dashboard, error, isOnline, isStale, retry };
};
