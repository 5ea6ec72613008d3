import { createSelector } from '@reduxjs/toolkit';

import { createIndexSelector } from '../Records/createIndexSelector';
import {
  selectEstimates,
  selectInvoices,
  selectJobs,
  selectPriceBookItems,
} from '../Records/recordSelectors';

const getDescriptionKey = ({ description }) => description.trim().toLowerCase();

// A sample of each table ranks the usual items, and keeps the line editor instant with a large cache.
const MAX_SAMPLE_SIZE = 2000;

const countLinesByDescriptionKey = state => {
  const counts = new Map();
  [selectJobs, selectInvoices, selectEstimates]
    .flatMap(selectRecords =>
      selectRecords(state).values().slice(0, MAX_SAMPLE_SIZE),
    )
    .flatMap(record => record.lineItems.map(getDescriptionKey))
    .forEach(key => counts.set(key, (counts.get(key) ?? 0) + 1));
  return counts;
};

/** The price book in alphabetical order. */
export const selectSortedPriceBookItems = createSelector(
  [selectPriceBookItems],
  items =>
    [...items.values()].sort((first, second) =>
      getDescriptionKey(first) < getDescriptionKey(second) ? -1 : 1,
    ),
);

/** Returns the price book with the items on the most cached jobs, invoices and estimates first. Not memoised. */
export const listPriceBookItemsByUse = state => {
  const items = selectSortedPriceBookItems(state);
  if (items.length === 0) {
    return items;
  }
  const counts = countLinesByDescriptionKey(state);
  const getCount = item => counts.get(getDescriptionKey(item)) ?? 0;
  return [...items].sort((first, second) => getCount(second) - getCount(first));
};

const selectItemsByDescriptionKey = createIndexSelector(
  selectPriceBookItems,
  getDescriptionKey,
);

export const selectPriceBookItemByDescription = (state, description) =>
  selectItemsByDescriptionKey(state, getDescriptionKey({ description }))[0];
