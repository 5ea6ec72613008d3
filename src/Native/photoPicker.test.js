import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { photoPicker } from './photoPicker';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const PHOTO = { uri: 'file:///tmp/photo.jpg', width: 2048, height: 1536 };

test('a photo has a registered content type', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ ...PHOTO, type: 'image/jpg', fileSize: 1 }],
  });

  expect(await photoPicker.pickPhotos('library')).toEqual([
    { ...PHOTO, contentType: 'image/jpeg' },
  ]);
});

test('the camera resizes its photo', async () => {
  launchCamera.mockResolvedValue({ assets: [] });

  await photoPicker.pickPhotos('camera');

  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 2048, maxHeight: 2048 }),
  );
});

test('cancelling returns no photos', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await photoPicker.pickPhotos('camera')).toEqual([]);
});

test('a refused camera rejects with the code permission', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'permission' });

  await expect(photoPicker.pickPhotos('camera')).rejects.toMatchObject({
    code: 'permission',
  });
});

test('a blocked camera permission stops only iOS, because Android needs none', async () => {
  request.mockResolvedValueOnce('blocked');
  launchCamera.mockResolvedValue({ didCancel: true });

  const result = await photoPicker
    .pickPhotos('camera')
    .catch(({ code }) => code);

  expect(result).toEqual(Platform.select({ ios: 'permission', android: [] }));
});
