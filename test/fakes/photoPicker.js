const PHOTO = {
  uri: 'file:///picked/photo.jpg',
  width: 2048,
  height: 1536,
  contentType: 'image/jpeg',
};

/** `sources` records the argument of each pickPhotos call. */
export const buildPhotoPicker = ({ photos = [PHOTO] } = {}) => {
  const sources = [];
  return {
    sources,
    async pickPhotos(source) {
      sources.push(source);
      return photos;
    },
  };
};
