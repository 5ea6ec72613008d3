import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow } from '../../../Control';
import { hasCoordinates } from '../../../Core/distance';
import { announce } from '../../../Hooks';
import { changeJobStatus } from '../../../Redux/Jobs/jobThunks';
import { ROUTES } from '../../../routeNames';
import { SPACING } from '../../../Themes';
import { openDirections } from '../../../Utils/links';
import { useAction } from '../../../Hooks/useAction';
import { NEXT_STATUS_ACTIONS } from '../../Jobs/jobStatusAppearance';

const JobCardActions = ({ job }) => {
  const navigation = useNavigation();
  const runAction = useAction();
  const { action, label, icon } = NEXT_STATUS_ACTIONS[job.status];

  const advanceStatus = () =>
    runAction(changeJobStatus(job, action), () => {
      announce(action === 'start' ? 'Job started' : 'Job completed');
      // The invoice is the next step, and the next job's Start would appear under the thumb.
      if (action === 'complete') {
        navigation.navigate(ROUTES.JOB_DETAIL, { jobId: job.id });
      }
    });

  return (
    <ButtonRow style={styles.actions}>
      {Boolean(job.address || hasCoordinates(job)) && (
        <Button
          label="Navigate"
          icon="navigation-variant-outline"
          variant="secondary"
          size="small"
          onPress={() => openDirections(job)}
        />
      )}
      <Button label={label} icon={icon} size="small" onPress={advanceStatus} />
    </ButtonRow>
  );
};

const styles = StyleSheet.create({
  actions: {
    marginTop: -2,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});

export default JobCardActions;
