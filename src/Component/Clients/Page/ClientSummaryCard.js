import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  ActionTiles,
  AppText,
  Avatar,
  Card,
  StatusChip,
} from '../../../Control';
import { addEmailBreaks } from '../../../Core/text';
import { useIsLargeText } from '../../../Hooks';
import { ROUTES } from '../../../routeNames';
import { SPACING } from '../../../Themes';
import { copyText } from '../../../Utils/copyText';
import { sendEmail } from '../../../Utils/links';
import SyncMark from '../../Sync/SyncMark';
import { buildPhoneActions } from '../phoneActions';

/** A long press copies the email address; a selection would include its invisible line break characters. */
const ClientSummaryCard = ({ client }) => {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { phone, email, tags } = client;

  const actions = [
    ...buildPhoneActions(phone),
    {
      icon: 'email-outline',
      label: 'Email',
      disabled: !email,
      onPress: () => sendEmail(email),
    },
    {
      icon: 'creation-outline',
      label: 'Assistant',
      onPress: () =>
        navigation.navigate(ROUTES.ASSISTANT, {
          contextType: 'client',
          contextId: client.id,
        }),
    },
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        {!isLargeText && <Avatar name={client.name} size={56} />}
        <View style={styles.text}>
          <AppText role="heading" aria-level={2} variant="subtitle">
            {client.name}
          </AppText>
          {Boolean(phone) && (
            <AppText selectable variant="caption" color="textMuted">
              {phone}
            </AppText>
          )}
          {Boolean(email) && (
            <AppText
              variant="caption"
              color="textMuted"
              onLongPress={() => copyText(email)}
            >
              {addEmailBreaks(email)}
            </AppText>
          )}
          <SyncMark recordId={client.id} />
        </View>
      </View>
      {(tags.length > 0 || client.taxExempt) && (
        <View style={styles.tags}>
          {client.taxExempt && (
            <StatusChip label="Tax exempt" icon="percent" tone="info" />
          )}
          {tags.map(tag => (
            <StatusChip key={tag} label={tag} icon="tag-outline" />
          ))}
        </View>
      )}
      <ActionTiles actions={actions} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

export default ClientSummaryCard;
