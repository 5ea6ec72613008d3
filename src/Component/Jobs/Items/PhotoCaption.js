import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '../../../Control';
import { SPACING } from '../../../Themes';
import SyncMark from '../../Sync/SyncMark';
import { useAuthorLine } from '../useAuthorLine';

const buildArrowProps = onPress => ({
  onPress,
  size: 28,
  disabled: !onPress,
  color: onPress ? 'primary' : 'border',
});

const PhotoCaption = ({ photo, onPrevious, onNext }) => (
  <View style={styles.row}>
    <IconButton
      icon="chevron-left"
      label="Previous photo"
      {...buildArrowProps(onPrevious)}
    />
    <View style={styles.caption}>
      <AppText variant="label" align="center" maxScale={1.5}>
        {useAuthorLine(photo.uploadedBy, photo.createdAt)}
      </AppText>
      <SyncMark recordId={photo.id} style={styles.syncMark} />
    </View>
    <IconButton
      icon="chevron-right"
      label="Next photo"
      {...buildArrowProps(onNext)}
    />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  syncMark: { alignSelf: 'center', marginTop: SPACING.xs },
  caption: { flex: 1, alignItems: 'center' },
});

export default PhotoCaption;
