import { useState } from 'react';
import { useSelector } from 'react-redux';

import { Header, RecordRemovedScreen, Screen } from '../../Control';
import { selectJobById } from '../../Redux/Records/recordSelectors';
import FullPhoto from './Items/FullPhoto';
import PhotoCaption from './Items/PhotoCaption';

const PhotoViewerScreen = ({ route }) => {
  const photos =
    useSelector(state => selectJobById(state, route.params.jobId)?.photos) ??
    [];
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const index = photos.findIndex(photo => photo.id === photoId);

  if (index < 0) {
    return <RecordRemovedScreen title="Photo" recordName="photo" />;
  }
  const title = `Photo ${index + 1} of ${photos.length}`;
  const [showPrevious, showNext] = [photos[index - 1], photos[index + 1]].map(
    photo => photo && (() => setPhotoId(photo.id)),
  );

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <PhotoCaption
          photo={photos[index]}
          onPrevious={showPrevious}
          onNext={showNext}
        />
      }
      scrollable={false}
    >
      <FullPhoto
        key={photoId}
        photoId={photoId}
        label={title}
        onPrevious={showPrevious}
        onNext={showNext}
      />
    </Screen>
  );
};

export default PhotoViewerScreen;
