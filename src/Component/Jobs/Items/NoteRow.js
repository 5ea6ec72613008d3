import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../Control';
import { SPACING } from '../../../Themes';
import SyncMark from '../../Sync/SyncMark';
import { useAuthorLine } from '../useAuthorLine';

const NoteRow = ({ note }) => (
  <View style={styles.note}>
    <AppText selectable>{note.body}</AppText>
    <AppText variant="caption" color="textMuted">
      {useAuthorLine(note.authorId, note.createdAt)}
    </AppText>
    <SyncMark recordId={note.id} />
  </View>
);

const styles = StyleSheet.create({
  note: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
});

export default NoteRow;
