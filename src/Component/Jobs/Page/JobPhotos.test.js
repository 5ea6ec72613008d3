import { screen } from '@testing-library/react-native';

import { buildPhoto } from '../../../../test/factories';
import { pressButton, renderScreen } from '../../../../test/renderScreen';
import { AS_SAM, buildVisit } from '../../../../test/workday';
import { ROUTES } from '../../../routeNames';

const renderPhotos = (photos, options) => {
  const job = buildVisit('09:00', '11:00', { photos });
  return renderScreen(ROUTES.JOB_DETAIL, {
    ...AS_SAM,
    jobs: [job],
    params: { jobId: job.id },
    ...options,
  });
};

test('a photo taken offline shows as waiting', async () => {
  await renderPhotos([], { isOnline: false });

  await pressButton(/^Add photo/);
  await pressButton('Take photo');

  expect(
    await screen.findByRole('button', { name: 'Photo 1 of 1, Waiting' }),
  ).toBeOnTheScreen();
});

test('a refused camera says how to allow it', async () => {
  const pickPhotos = () => Promise.reject({ code: 'permission' });
  await renderPhotos([], { platform: { photoPicker: { pickPhotos } } });

  await pressButton(/^Add photo/);
  await pressButton('Take photo');

  expect(
    await screen.findByRole('button', { name: 'Open phone settings' }),
  ).toBeOnTheScreen();
});

test('the viewer moves to the next photo', async () => {
  await renderPhotos([buildPhoto(), buildPhoto()]);

  await pressButton('Photo 1 of 2');
  await pressButton('Next photo');

  expect(
    await screen.findByRole('heading', { name: 'Photo 2 of 2' }),
  ).toBeOnTheScreen();
});
