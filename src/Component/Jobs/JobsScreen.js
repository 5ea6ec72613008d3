import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  AppText,
  EmptyState,
  Fab,
  FilterChips,
  GroupedList,
  Header,
  Screen,
  SearchField,
  Skeleton,
} from '../../Control';
import { ALL_ASSIGNEES, JOB_FILTERS } from '../../Core/jobList';
import { formatCount } from '../../Core/text';
import { selectIsLoading } from '../../Redux/Sync/syncSelectors';
import { ROUTES } from '../../routeNames';
import { SPACING } from '../../Themes';
import AssigneeFilter from './Items/AssigneeFilter';
import JobRow from './Items/JobRow';
import { useJobSections } from './useJobSections';

const THREE_LINE_ROW_HEIGHT = 76;

/** The filter that the screen was opened with comes first, so that it is not scrolled out of view. */
const buildFilterOptions = initialFilter =>
  [...new Set(['all', initialFilter, ...Object.keys(JOB_FILTERS)])].map(
    value => ({
      value,
      label: JOB_FILTERS[value].label,
    }),
  );

const renderJob = job => <JobRow jobId={job.id} />;

const JobsScreen = ({ route }) => {
  const navigation = useNavigation();
  const isLoading = useSelector(selectIsLoading);
  const initialFilter = route.params?.filter ?? 'all';
  const [filter, setFilter] = useState(initialFilter);
  const [assigneeFilter, setAssigneeFilter] = useState(ALL_ASSIGNEES);
  const [query, setQuery] = useState('');
  const searchedQuery = useDeferredValue(query.trim());
  const { sections, jobCount } = useJobSections(
    filter,
    assigneeFilter,
    searchedQuery,
  );
  const isFiltered =
    filter !== 'all' ||
    assigneeFilter !== ALL_ASSIGNEES ||
    searchedQuery !== '';
  const openNewJob = () => navigation.navigate(ROUTES.JOB_FORM);

  const showAllJobs = () => {
    setFilter('all');
    setAssigneeFilter(ALL_ASSIGNEES);
    setQuery('');
  };

  const renderList = () => {
    if (jobCount > 0) {
      return (
        <GroupedList
          sections={sections}
          renderItem={renderJob}
          scrollResetKey={`${filter}:${assigneeFilter}:${searchedQuery}`}
          minRowHeight={THREE_LINE_ROW_HEIGHT}
          hasFab
          contentContainerStyle={styles.list}
        />
      );
    }
    if (isLoading) {
      return <Skeleton />;
    }
    return !isFiltered ? (
      <EmptyState
        icon="briefcase-outline"
        title="No jobs yet."
        message="All you need to book one is a client's name."
        actionLabel="New job"
        actionIcon="plus"
        onAction={openNewJob}
      />
    ) : (
      <EmptyState
        icon="magnify"
        title="No jobs match."
        message="Finished jobs older than 90 days are on their client's page."
        actionLabel="Show all jobs"
        onAction={showAllJobs}
      />
    );
  };

  return (
    <Screen
      scrollable={false}
      header={
        <Header title="Jobs">
          <SearchField
            label="Search jobs"
            placeholder="Title, client or address"
            value={query}
            onChangeText={setQuery}
          />
        </Header>
      }
      fab={jobCount > 0 && <Fab label="New job" onPress={openNewJob} />}
    >
      <FilterChips
        label="Status"
        options={buildFilterOptions(initialFilter)}
        value={filter}
        onChange={setFilter}
        style={styles.chips}
      />
      <View style={styles.toolbar}>
        <AssigneeFilter value={assigneeFilter} onChange={setAssigneeFilter} />
        <AppText variant="caption" color="textMuted" maxScale={1.6}>
          {!isLoading && formatCount(jobCount, 'job')}
        </AppText>
      </View>
      {renderList()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  chips: { marginTop: SPACING.xs + 2 },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  list: { paddingTop: SPACING.xs },
});

export default JobsScreen;
