import { useDeferredValue, useMemo, useState } from 'react';
import { searchClients } from '../../Core/clientSearch';

/** Holds a search text. matches is null while the text is blank. Typing never waits for the search. */
export const useClientSearch = sortedClients => {
  const [query, setQuery] = useState('');
  const searchedQuery = useDeferredValue(query.trim());
  const matches = useMemo(
    () => (searchedQuery ? searchClients(sortedClients, searchedQuery) : null),
    [sortedClients, searchedQuery],
  );

  return { query, setQuery, searchedQuery, matches };
};
