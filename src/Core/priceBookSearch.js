import { buildMatcher, createSearchIndex } from './search';

const getItemText = createSearchIndex(item => ({ texts: [item.description] }));

export const searchPriceBookItems = (items, query) => {
  const isMatch = buildMatcher(query);
  return items.filter(item => isMatch(getItemText(item)));
};
