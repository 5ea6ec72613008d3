import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Avatar,
  EmptyState,
  GroupedList,
  ListRow,
  SearchField,
  Sheet,
} from '../../../Control';
import { formatDateTime } from '../../../Core/dateFormat';
import { formatDocumentNumber } from '../../../Core/documents';
import { joinDetails } from '../../../Core/text';
import { useTimeZone, useToday } from '../../../Hooks/useToday';
import { selectJobsByDay } from '../../../Redux/Jobs/jobSelectors';
import { selectClientById } from '../../../Redux/Records/recordSelectors';
import { SPACING } from '../../../Themes';
import { useSearchSections } from '../../Search/useSearchSections';

const CONTEXT_TYPES = { jobs: 'job', clients: 'client', invoices: 'invoice' };

const RecordRow = ({ record, contextType, onSelect }) => {
  const timeZone = useTimeZone();
  const today = useToday();
  const clientName = useSelector(
    state => record.clientId && selectClientById(state, record.clientId)?.name,
  );

  const getRowProps = {
    job: () => ({
      title: record.title,
      subtitle: joinDetails(
        clientName,
        formatDateTime(record.startAt, timeZone, today),
      ),
      leading: <Avatar icon="briefcase-outline" tone="info" />,
    }),
    client: () => ({
      title: record.name,
      subtitle: record.address,
      leading: <Avatar name={record.name} />,
    }),
    invoice: () => ({
      title: formatDocumentNumber(record),
      subtitle: clientName,
      leading: <Avatar icon="receipt-text-outline" tone="neutral" />,
    }),
  }[contextType];

  return (
    <ListRow
      {...getRowProps()}
      onPress={() => onSelect({ contextType, contextId: record.id })}
    />
  );
};

/** Offers today's jobs, and any job, client or invoice by search. */
const AttachmentSheet = ({ onSelect, onClose }) => {
  const [query, setQuery] = useState('');
  const searchedQuery = useDeferredValue(query.trim());
  const today = useToday();
  const todayJobs = useSelector(state => selectJobsByDay(state, today));
  const matchSections = useSearchSections(searchedQuery).filter(
    section => section.key in CONTEXT_TYPES,
  );
  const sections = searchedQuery
    ? matchSections
    : [{ key: 'jobs', title: "Today's jobs", data: todayJobs }];

  return (
    <Sheet title="What is it about?" scrollable={false} onClose={onClose}>
      <SearchField
        outlined
        placeholder="Job, client or invoice"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {sections.some(section => section.data.length > 0) ? (
        <GroupedList
          scrollResetKey={searchedQuery}
          sections={sections}
          inSheet
          renderItem={(record, { key }) => (
            <RecordRow
              record={record}
              contextType={CONTEXT_TYPES[key]}
              onSelect={onSelect}
            />
          )}
        />
      ) : (
        <EmptyState
          icon="magnify"
          title={
            searchedQuery ? 'Nothing matches.' : 'Search to attach something.'
          }
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});

export default AttachmentSheet;
