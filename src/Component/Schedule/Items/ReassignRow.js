import { StyleSheet } from 'react-native';

import { ListRow } from '../../../Control';
import { formatDateTime } from '../../../Core/dateFormat';
import { joinDetails, joinLabel } from '../../../Core/text';
import { useTimeZone, useToday } from '../../../Hooks/useToday';
import IconText from '../../Jobs/Items/IconText';
import { useJobSummary } from '../../Jobs/useJobSummary';
import { useOverlapMessage } from '../../Jobs/useOverlapMessage';

/** A checkbox row that warns when the job would overlap one of assigneeId's. */
const ReassignRow = ({ job, assigneeId, isSelected, onToggle }) => {
  const time = formatDateTime(job.startAt, useTimeZone(), useToday());
  const { clientName } = useJobSummary(job);
  const overlapMessage = useOverlapMessage({
    ...job,
    assigneeId: isSelected ? assigneeId : null,
  });
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      icon={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
      title={job.title}
      subtitle={joinDetails(time, clientName)}
      label={joinLabel(job.title, time, clientName, overlapMessage)}
      onPress={onToggle}
      style={styles.row}
    >
      {overlapMessage && (
        <IconText icon="alert" color="warning">
          {overlapMessage}
        </IconText>
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
});

export default ReassignRow;
