import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Button,
  EmptyState,
  GroupedList,
  Header,
  Screen,
  SearchField,
  Skeleton,
} from '../../Control';
import { useAnnouncement } from '../../Hooks';
import { selectIsLoading } from '../../Redux/Sync/syncSelectors';
import ClientRow from '../Clients/Items/ClientRow';
import EstimateRow from '../Estimates/Items/EstimateRow';
import InvoiceRow from '../Invoices/Items/InvoiceRow';
import JobRow from '../Jobs/Items/JobRow';
import { useSearchSections } from './useSearchSections';

const MIN_QUERY_LENGTH = 2;
const PREVIEW_ROW_COUNT = 4;
const SHOW_ALL_ITEM = { id: 'showAll' };

const ROW_RENDERERS = {
  clients: client => <ClientRow client={client} />,
  jobs: job => <JobRow jobId={job.id} />,
  invoices: invoice => <InvoiceRow invoiceId={invoice.id} />,
  estimates: estimate => <EstimateRow estimateId={estimate.id} />,
};

/** Shortens each section, so that one kind of record does not push the others off screen. */
const collapseSections = (sections, expandedKeys) =>
  sections.map(({ key, title, data }) => {
    const isCollapsed =
      sections.length > 1 &&
      data.length > PREVIEW_ROW_COUNT + 1 &&
      !expandedKeys.includes(key);
    return {
      key,
      title,
      itemType: key,
      matchCount: data.length,
      data: isCollapsed
        ? [...data.slice(0, PREVIEW_ROW_COUNT), SHOW_ALL_ITEM]
        : data,
    };
  });

const SearchScreen = () => {
  const isLoading = useSelector(selectIsLoading);
  const [query, setQuery] = useState('');
  const [expandedKeys, setExpandedKeys] = useState([]);
  const searchedQuery = useDeferredValue(
    query.trim().length >= MIN_QUERY_LENGTH ? query.trim() : '',
  );
  const allSections = useSearchSections(searchedQuery);
  const sections = useMemo(
    () => collapseSections(allSections, expandedKeys),
    [allSections, expandedKeys],
  );
  const matchCount = sections.reduce(
    (count, section) => count + section.matchCount,
    0,
  );

  useAnnouncement(searchedQuery && `${matchCount} found`);

  const changeQuery = text => {
    setQuery(text);
    setExpandedKeys(keys => (keys.length > 0 ? [] : keys));
  };

  const renderItem = (item, section) =>
    item === SHOW_ALL_ITEM ? (
      <Button
        variant="text"
        size="small"
        label={`Show all ${section.matchCount} ${section.key}`}
        onPress={() => setExpandedKeys([...expandedKeys, section.key])}
      />
    ) : (
      ROW_RENDERERS[section.key](item)
    );

  const renderEmptyState = () => {
    if (!searchedQuery) {
      return (
        <EmptyState
          icon="magnify"
          title="Find anything."
          message="Search by name, phone, address, job title or invoice number."
        />
      );
    }
    return isLoading ? (
      <Skeleton />
    ) : (
      <EmptyState
        icon="magnify-close"
        title="Nothing matches."
        message="Finished work from over 90 days ago is on the client's page."
      />
    );
  };

  return (
    <Screen
      scrollable={false}
      header={
        <Header title="Search">
          <SearchField
            autoFocus
            placeholder="Client, job or invoice"
            value={query}
            onChangeText={changeQuery}
          />
        </Header>
      }
    >
      {/* The list stays mounted without results, so that the first result does not wait for it. */}
      <GroupedList
        scrollResetKey={searchedQuery}
        sections={sections}
        renderItem={renderItem}
      />
      {matchCount === 0 && (
        <View style={StyleSheet.absoluteFill}>{renderEmptyState()}</View>
      )}
    </Screen>
  );
};

export default SearchScreen;
