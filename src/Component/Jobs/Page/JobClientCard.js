import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { ActionTiles, Avatar, Card, ListRow, Notice } from '../../../Control';
import { hasCoordinates } from '../../../Core/distance';
import { selectClientById } from '../../../Redux/Records/recordSelectors';
import { ROUTES } from '../../../routeNames';
import { SPACING } from '../../../Themes';
import { openDirections } from '../../../Utils/links';
import { buildPhoneActions } from '../../Clients/phoneActions';
import OnMyWayButton from './OnMyWayButton';
import SaveLocationButton from './SaveLocationButton';

const JobClientCard = ({ job }) => {
  const navigation = useNavigation();
  const client = useSelector(state => selectClientById(state, job.clientId));
  const phone = client?.phone;
  const actions = [
    {
      icon: 'navigation-variant-outline',
      label: 'Navigate',
      disabled: !job.address && !hasCoordinates(job),
      onPress: () => openDirections(job),
    },
    ...buildPhoneActions(phone),
    {
      icon: 'creation-outline',
      label: 'Assistant',
      onPress: () =>
        navigation.push(ROUTES.ASSISTANT, {
          contextType: 'job',
          contextId: job.id,
        }),
    },
  ];

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar name={client?.name} />}
        title={client?.name ?? 'Client'}
        subtitle={job.address || 'No address'}
        truncates={false}
        hasChevron
        onPress={() =>
          navigation.push(ROUTES.CLIENT_DETAIL, { clientId: job.clientId })
        }
      />
      <View style={styles.body}>
        <ActionTiles actions={actions} />
        {job.status === 'scheduled' && Boolean(phone) && (
          <OnMyWayButton phone={phone} />
        )}
        {job.status === 'in_progress' && !hasCoordinates(job) && (
          <SaveLocationButton job={job} />
        )}
        {Boolean(job.accessNotes) && (
          <Notice
            tone="warning"
            icon="key-outline"
            title="Access"
            message={job.accessNotes}
          />
        )}
        {Boolean(client?.notes) && (
          <Notice
            tone="neutral"
            icon="account-details-outline"
            title="About this client"
            message={client.notes}
          />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  body: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});

export default JobClientCard;
