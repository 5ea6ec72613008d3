import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/** createSelector for large results: it keeps only the latest, where the default keeps one for every live input. */
export const createLatestSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});
