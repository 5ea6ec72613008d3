import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Avatar, Card, IconButton, ListRow } from '../../../Control';
import {
  saveMemberValue,
  selectMemberValue,
} from '../../../Redux/MemberValues/memberValues';
import { SPACING } from '../../../Themes';

// Android reports a refused permission as undetermined, so the answer is stored.
const ANSWERED_KEY = 'isLocationPromptAnswered';

/** Explains the location permission before the system asks for it, once. */
const LocationPrompt = ({ onAllow }) => {
  const dispatch = useDispatch();
  const isAnswered = useSelector(state =>
    selectMemberValue(state, ANSWERED_KEY),
  );
  const dismiss = () => dispatch(saveMemberValue(ANSWERED_KEY, true));

  if (isAnswered) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar icon="crosshairs-gps" tone="info" size={36} />}
        title="Show distances"
        subtitle="Uses your location"
        style={styles.row}
        onPress={() => {
          dismiss();
          onAllow();
        }}
      />
      <IconButton icon="close" label="Not now" onPress={dismiss} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: SPACING.xs,
    marginBottom: SPACING.md,
    overflow: 'hidden',
  },
  row: { flex: 1, paddingRight: 0 },
});

export default LocationPrompt;
