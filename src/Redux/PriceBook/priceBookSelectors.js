import { createSelector } from '@reduxjs/toolkit';

import { createIndexSelector } from '../Records/createIndexSelector';
import {
  selectEstimates,
  selectInvoices,
  selectJobs,
  selectPriceBookItems,
} from '../Records/recordSelectors';

const getDescriptionKey = ({ description }) => description.trim().toLowerCase();

const getLineKeys = record => [
  ...new Set(record.lineItems.map(getDescriptionKey)),
];

const usageSelectors = [selectJobs, selectInvoices, selectEstimates].map(
  selectRecords => createIndexSelector(selectRecords, getLineKeys),
);

const selectUseCount = (state, item) =>
  usageSelectors.reduce(
    (count, selectUses) =>
      count + selectUses(state, getDescriptionKey(item)).length,
    0,
  );

/** The price book in alphabetical order. */
export const selectSortedPriceBookItems = createSelector(
  [selectPriceBookItems],
  items =>
    [...items.values()].sort((first, second) =>
      getDescriptionKey(first) < getDescriptionKey(second) ? -1 : 1,
    ),
);

/** Returns the price book with the items on the most cached jobs, invoices and estimates first. Not memoised. */
export const listPriceBookItemsByUse = state =>
  selectSortedPriceBookItems(state)
    .map(item => ({ item, useCount: selectUseCount(state, item) }))
    .sort((first, second) => second.useCount - first.useCount)
    .map(({ item }) => item);

const selectItemsByDescriptionKey = createIndexSelector(
  selectPriceBookItems,
  getDescriptionKey,
);

export const selectPriceBookItemByDescription = (state, description) =>
  selectItemsByDescriptionKey(state, getDescriptionKey({ description }))[0];
