import { takePhoto } from '../../dev/browser/jobActions';
import { waitUntil } from '../../dev/stack/network';
import { expectVisible, openDevice } from './support';
import { createCrew } from './support/jobFixtures';

const TOUCH_Y = 400;
const STEP_COUNT = 10;

/** Moves one finger for each [startX, endX] of ranges, all at once. */
const dragFingers = async (page, ...ranges) => {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await sendTouches(
      step === 0 ? 'touchStart' : 'touchMove',
      ranges.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / STEP_COUNT,
        y: TOUCH_Y,
      })),
    );
  }
  await sendTouches('touchEnd', []);
};

const openFirstOfTwoPhotos = async () => {
  const { technician, bookJob } = await createCrew();
  await bookJob('Furnace tune-up', '09:00', '10:00');
  const device = await openDevice({ member: technician, hasTouch: true });
  const { page, tap } = device;
  await tap('Furnace tune-up');
  await takePhoto(device);
  await expectVisible(page.getByRole('button', { name: 'Photo 1 of 1' }));
  await takePhoto(device);
  await tap('Photo 1 of 2');
  const photo = page.getByRole('img', { name: 'Photo 1 of 2' });
  await expectVisible(photo);
  return { page, photo };
};

test('a swipe shows the next photo', async () => {
  const { page } = await openFirstOfTwoPhotos();

  await dragFingers(page, [320, 80]);

  await expectVisible(page.getByRole('heading', { name: 'Photo 2 of 2' }));
});

test('a pinch enlarges the photo', async () => {
  const { page, photo } = await openFirstOfTwoPhotos();
  const getWidth = async () => (await photo.boundingBox()).width;
  const initialWidth = await getWidth();

  await dragFingers(page, [170, 40], [220, 350]);

  await waitUntil(async () => (await getWidth()) > initialWidth, {
    description: 'the enlarged photo',
  });
  expect(await getWidth()).toBeGreaterThan(initialWidth);
});
