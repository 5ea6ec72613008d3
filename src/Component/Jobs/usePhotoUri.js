import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { loadPhotoUri } from '../../Redux/Photos/photoThunks';
import { selectIsOnline } from '../../Redux/Sync/syncSelectors';

/**
 * Loads a photo in size 'thumbnail' or 'full', and again on reconnect or
 * retry(). While it loads, uri is null and hasFailed is false.
 */
export const usePhotoUri = (photoId, size) => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadPhotoUri(photoId, size))
      .catch(() => null)
      .then(uri => isCurrent && setResult({ photoId, attempt, uri }));
    return () => {
      isCurrent = false;
    };
  }, [attempt, dispatch, isOnline, photoId, size]);

  const isSettled = result.photoId === photoId && result.attempt === attempt;
  return {
    uri: isSettled ? result.uri : null,
    hasFailed: isSettled && !result.uri,
    retry: () => setAttempt(attempt + 1),
  };
};
