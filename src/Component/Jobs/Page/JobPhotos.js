import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { usePlatform } from '../../../Context';
import { Card, MenuSheet, Notice, SectionHeading } from '../../../Control';
import { useAction } from '../../../Hooks/useAction';
import { queuePhotos } from '../../../Redux/Photos/photoThunks';
import { ROUTES } from '../../../routeNames';
import { SPACING } from '../../../Themes';
import AddRowCard from '../Items/AddRowCard';
import PhotoThumbnail from '../Items/PhotoThumbnail';

const PICKER_ERROR_NOTICES = {
  permission: {
    message: "Tallyvan isn't allowed to use the camera or photos.",
    actionLabel: 'Open phone settings',
  },
  camera_unavailable: {
    message: 'This device has no camera. Choose from the library instead.',
  },
  others: { message: "Couldn't get the photo. Try again." },
};

const JobPhotos = ({ job }) => {
  const navigation = useNavigation();
  const { photoPicker } = usePlatform();
  const runAction = useAction();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [errorNotice, setErrorNotice] = useState(null);
  const hasPhotos = job.photos.length > 0;
  const openSheet = () => setIsChoosingSource(true);

  const openSettings = () => {
    setErrorNotice(null);
    Linking.openSettings();
  };

  const addPhotos = async source => {
    setErrorNotice(null);
    try {
      const photos = await photoPicker.pickPhotos(source);
      await runAction(queuePhotos(job.id, photos));
    } catch (error) {
      setErrorNotice(
        PICKER_ERROR_NOTICES[error.code] ?? PICKER_ERROR_NOTICES.others,
      );
    }
  };

  return (
    <>
      <SectionHeading
        title="Photos"
        actionLabel={hasPhotos ? 'Add photo' : undefined}
        onAction={openSheet}
      />
      {errorNotice && (
        <Notice tone="danger" {...errorNotice} onAction={openSettings} />
      )}
      {hasPhotos ? (
        <Card style={styles.grid}>
          {job.photos.map((photo, index) => (
            <View key={photo.id} style={styles.cell}>
              <PhotoThumbnail
                photo={photo}
                label={`Photo ${index + 1} of ${job.photos.length}`}
                onPress={() =>
                  navigation.push(ROUTES.PHOTO_VIEWER, {
                    jobId: job.id,
                    photoId: photo.id,
                  })
                }
              />
            </View>
          ))}
        </Card>
      ) : (
        <AddRowCard
          icon="camera-plus-outline"
          title="Add photo"
          subtitle="Before and after, or a model plate"
          onPress={openSheet}
        />
      )}
      {isChoosingSource && (
        <MenuSheet
          title="Add photo"
          items={[
            {
              icon: 'camera-outline',
              label: 'Take photo',
              onPress: () => addPhotos('camera'),
            },
            {
              icon: 'image-multiple-outline',
              label: 'Choose from library',
              onPress: () => addPhotos('library'),
            },
          ]}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACING.sm },
  cell: { width: '33.33%', padding: SPACING.xs },
});

export default JobPhotos;
