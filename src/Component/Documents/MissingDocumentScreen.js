import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import {
  ErrorState,
  Header,
  RecordRemovedScreen,
  Screen,
  Skeleton,
} from '../../Control';
import { fetchRecord } from '../../Redux/Records/historyThunks';
import { selectIsOnline } from '../../Redux/Sync/syncSelectors';

/** Shown in place of an invoice or estimate that the cache lacks, while it is fetched or when it cannot be. */
const MissingDocumentScreen = ({ documentType, title, id }) => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [error, setError] = useState(null);

  const fetchDocument = useCallback(() => {
    setError(null);
    dispatch(fetchRecord(`${documentType}s`, id)).catch(setError);
  }, [dispatch, documentType, id]);

  useEffect(fetchDocument, [fetchDocument, isOnline]);

  if (error?.status === 404) {
    return <RecordRemovedScreen title={title} recordName={documentType} />;
  }
  return (
    <Screen header={<Header title={title} />} scrollable={false}>
      {error ? (
        <ErrorState
          title={`This ${documentType} isn't on your phone`}
          message={error.message}
          onRetry={fetchDocument}
        />
      ) : (
        <Skeleton rowCount={3} />
      )}
    </Screen>
  );
};

export default MissingDocumentScreen;
