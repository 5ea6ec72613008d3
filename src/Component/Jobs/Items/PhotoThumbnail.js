import { Image, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Icon, Touchable } from '../../../Control';
import { selectRecordSyncState } from '../../../Redux/Sync/syncSelectors';
import { createStyles, RADIUS, SPACING } from '../../../Themes';
import { usePhotoUri } from '../usePhotoUri';

const SYNC_BADGES = {
  unsent: { icon: 'cloud-upload-outline', label: 'Waiting', color: 'neutral' },
  review: { icon: 'alert-circle', label: 'Review', color: 'danger' },
};

const PhotoThumbnail = ({ photo, label, onPress }) => {
  const styles = useStyles();
  const { uri, hasFailed } = usePhotoUri(photo.id, 'thumbnail');
  const badge =
    SYNC_BADGES[useSelector(state => selectRecordSyncState(state, photo.id))];

  return (
    <Touchable
      role="button"
      label={badge ? `${label}, ${badge.label}` : label}
      onPress={onPress}
      style={styles.tile}
    >
      {uri ? (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={hasFailed ? 'cloud-off-outline' : 'image-outline'}
          size={28}
          color="neutral"
        />
      )}
      {badge && (
        <View style={styles.badge}>
          <Icon name={badge.icon} size={15} color={badge.color} maxScale={1} />
          <AppText variant="chip" color={badge.color} maxScale={1.2}>
            {badge.label}
          </AppText>
        </View>
      )}
    </Touchable>
  );
};

const useStyles = createStyles(colors => ({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    backgroundColor: colors.neutralSurface,
  },
  badge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: 2,
    backgroundColor: colors.neutralSurface,
  },
}));

export default PhotoThumbnail;
