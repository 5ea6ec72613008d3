import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { ErrorState, IconButton } from '../../../Control';
import { PALETTES, SPACING } from '../../../Themes';
import { usePhotoGestures } from '../usePhotoGestures';
import { usePhotoUri } from '../usePhotoUri';

const FullPhoto = ({ photoId, label, onPrevious, onNext }) => {
  const { uri, hasFailed, retry } = usePhotoUri(photoId, 'full');
  const { gesture, animatedStyle, toggleZoom, handleLayout } = usePhotoGestures(
    {
      onPrevious,
      onNext,
    },
  );

  if (hasFailed) {
    return (
      <ErrorState
        title="Couldn't load the photo"
        message="This photo isn't on this phone yet. Check your connection and try again."
        onRetry={retry}
      />
    );
  }
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View style={styles.backdrop} onLayout={handleLayout}>
          {uri ? (
            <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
              <Image
                source={{ uri }}
                accessible
                aria-label={label}
                accessibilityIgnoresInvertColors
                resizeMode="contain"
                style={StyleSheet.absoluteFill}
              />
            </Animated.View>
          ) : (
            <ActivityIndicator
              aria-label="Loading photo"
              size="large"
              color={PALETTES.dark.primary}
            />
          )}
        </View>
      </GestureDetector>
      <IconButton
        icon="magnify-plus-outline"
        label="Zoom"
        color="onHeader"
        onPress={() => toggleZoom()}
        style={styles.zoom}
      />
    </>
  );
};

const styles = StyleSheet.create({
  // A photo is viewed against a dark surface in both appearances.
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: PALETTES.dark.background,
  },
  zoom: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    backgroundColor: PALETTES.dark.card,
  },
});

export default FullPhoto;
