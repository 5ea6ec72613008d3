import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import {
  EmptyState,
  Fab,
  GroupedList,
  Header,
  Screen,
  SearchField,
  Skeleton,
} from '../../Control';
import { searchPriceBookItems } from '../../Core/priceBookSearch';
import { selectSortedPriceBookItems } from '../../Redux/PriceBook/priceBookSelectors';
import { selectIsLoading } from '../../Redux/Sync/syncSelectors';
import PriceBookItemSheet from './PriceBookItemSheet';
import PriceBookRow from './PriceBookRow';

const PriceBookScreen = () => {
  const items = useSelector(selectSortedPriceBookItems);
  const isLoading = useSelector(selectIsLoading);
  const [query, setQuery] = useState('');
  // {item} while an item is edited, and {} while one is added.
  const [sheet, setSheet] = useState(null);
  const matches = useMemo(
    () => searchPriceBookItems(items, query),
    [items, query],
  );
  const hasItems = items.length > 0;

  const renderItem = item => (
    <PriceBookRow item={item} onPress={() => setSheet({ item })} />
  );

  const renderBody = () => {
    if (matches.length > 0) {
      return <GroupedList data={matches} renderItem={renderItem} hasFab />;
    }
    if (hasItems) {
      return (
        <EmptyState
          icon="magnify"
          title={`No items match "${query}".`}
          message="Try part of its description."
        />
      );
    }
    return isLoading ? (
      <Skeleton />
    ) : (
      <EmptyState
        icon="tag-multiple-outline"
        title="Save your usual prices."
        message="Your team adds a saved item to any job, estimate or invoice in two taps."
        actionLabel="Add an item"
        actionIcon="plus"
        onAction={() => setSheet({})}
      />
    );
  };

  return (
    <Screen
      scrollable={false}
      header={
        <Header title="Price book">
          {hasItems && (
            <SearchField
              label="Search price book"
              placeholder="Search items"
              value={query}
              onChangeText={setQuery}
            />
          )}
        </Header>
      }
      fab={hasItems && <Fab label="New item" onPress={() => setSheet({})} />}
    >
      {renderBody()}
      {sheet && (
        <PriceBookItemSheet item={sheet.item} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
};

export default PriceBookScreen;
