import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
  // Converts HEIC, which the server refuses, to JPEG.
  assetRepresentationMode: 'compatible',
};

const LIBRARY_OPTIONS = {
  ...PICKER_OPTIONS,
  selectionLimit: 10,
  restrictMimeTypes: ['image/jpeg', 'image/png', 'image/heic', 'image/heif'],
};

const convertAsset = ({ uri, width, height, type }) => ({
  uri,
  width,
  height,
  // iOS reports the unregistered type image/jpg.
  contentType: type === 'image/jpg' ? 'image/jpeg' : type,
});

// The library never checks the camera permission on iOS, where a refused camera opens as a black screen.
const takePhoto = async () =>
  Platform.OS === 'ios' &&
  (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED
    ? { errorCode: 'permission' }
    : launchCamera(PICKER_OPTIONS);

export const photoPicker = {
  /**
   * Resolves to [] when the user cancels. An error's `code` is `permission`,
   * `camera_unavailable` or `others`.
   */
  async pickPhotos(source) {
    const { assets, errorCode, errorMessage } = await (source === 'camera'
      ? takePhoto()
      : launchImageLibrary(LIBRARY_OPTIONS));
    if (errorCode) {
      const message = `Photo source "${source}" failed: ${errorMessage ?? errorCode}`;
      throw Object.assign(new Error(message), { code: errorCode });
    }
    return (assets ?? []).map(convertAsset);
  },
};
