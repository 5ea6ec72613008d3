import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Chip, MenuSheet } from '../../../Control';
import { isJobOpen } from '../../../Core/jobStatus';
import { useAction } from '../../../Hooks/useAction';
import { reassignJobs } from '../../../Redux/Jobs/jobThunks';
import {
  selectIsManager,
  selectMemberById,
} from '../../../Redux/Records/recordSelectors';
import IconText from '../Items/IconText';
import { useAssigneeOptions } from '../useAssigneeOptions';
import { useOverlapMessage } from '../useOverlapMessage';

const ICON = 'account-hard-hat-outline';

/** Names the assignee. An owner changes it in two taps. */
const JobAssignee = ({ job }) => {
  const runAction = useAction();
  const isManager = useSelector(selectIsManager);
  const name = useSelector(
    state => selectMemberById(state, job.assigneeId)?.name ?? 'Unassigned',
  );
  const options = useAssigneeOptions();
  const overlapMessage = useOverlapMessage(job);
  const [isOpen, setIsOpen] = useState(false);

  if (!isManager || !isJobOpen(job)) {
    // The status line above already names an assignee who changed the status.
    const isNamed =
      Boolean(job.assigneeId) && job.assigneeId === job.statusChangedBy;
    return isNamed ? null : <IconText icon={ICON}>{name}</IconText>;
  }
  return (
    <>
      {overlapMessage && (
        <IconText icon="alert" color="warning">
          {overlapMessage}
        </IconText>
      )}
      <View style={styles.chip}>
        <Chip
          label={name}
          aria-label={`${name}, change assignee`}
          icon={ICON}
          trailingIcon="chevron-down"
          onPress={() => setIsOpen(true)}
        />
      </View>
      {isOpen && (
        <MenuSheet
          title="Assign to"
          items={options.map(({ value, label }) => ({
            key: String(value),
            label,
            icon:
              value === job.assigneeId ? 'radiobox-marked' : 'radiobox-blank',
            description: value === job.assigneeId ? 'Current' : undefined,
            onPress: () => runAction(reassignJobs([job], value)),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', maxWidth: '100%', marginBottom: -6 },
});

export default JobAssignee;
