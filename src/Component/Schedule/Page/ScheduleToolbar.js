import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Button } from '../../../Control';
import { formatDuration } from '../../../Core/dateFormat';
import {
  ALL_ASSIGNEES,
  excludeCancelled,
  NO_ASSIGNEE,
} from '../../../Core/jobList';
import { isJobOpen } from '../../../Core/jobStatus';
import { sumJobDurations } from '../../../Core/jobTimes';
import { formatCount, joinDetails } from '../../../Core/text';
import { selectIsManager } from '../../../Redux/Records/recordSelectors';
import { selectIsLoading } from '../../../Redux/Sync/syncSelectors';
import { createStyles, SPACING } from '../../../Themes';
import AssigneeFilter from '../../Jobs/Items/AssigneeFilter';
import ReassignSheet from './ReassignSheet';

// The toolbar does not scroll, so its text must leave room for the jobs.
const MAX_TEXT_SCALE = 1.6;

/** jobs are those of the visible day or week. */
const ScheduleToolbar = ({ jobs, assigneeFilter, onChangeAssigneeFilter }) => {
  const styles = useStyles();
  const isManager = useSelector(selectIsManager);
  const [isReassigning, setIsReassigning] = useState(false);
  const countedJobs = excludeCancelled(jobs);
  const openJobs = jobs.filter(isJobOpen);
  const canReassign = assigneeFilter !== ALL_ASSIGNEES && openJobs.length > 0;
  const emptyText = useSelector(selectIsLoading) ? '' : 'No jobs';
  const countText =
    countedJobs.length === 0
      ? emptyText
      : formatCount(countedJobs.length, 'job');

  return (
    <View style={styles.toolbar}>
      {isManager ? (
        <AssigneeFilter
          value={assigneeFilter}
          onChange={onChangeAssigneeFilter}
        />
      ) : (
        <AppText variant="labelStrong" maxScale={MAX_TEXT_SCALE}>
          Your jobs
        </AppText>
      )}
      <View style={styles.summary}>
        <AppText variant="caption" color="textMuted" maxScale={MAX_TEXT_SCALE}>
          {joinDetails(
            countText,
            !isManager &&
              countedJobs.length > 0 &&
              formatDuration(sumJobDurations(countedJobs)),
          )}
        </AppText>
        {canReassign && (
          <Button
            label={assigneeFilter === NO_ASSIGNEE ? 'Assign' : 'Reassign'}
            variant="text"
            size="small"
            onPress={() => setIsReassigning(true)}
          />
        )}
      </View>
      {isReassigning && (
        <ReassignSheet
          jobs={openJobs}
          currentAssigneeId={
            assigneeFilter === NO_ASSIGNEE ? null : assigneeFilter
          }
          onClose={() => setIsReassigning(false)}
        />
      )}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  toolbar: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));

export default ScheduleToolbar;
