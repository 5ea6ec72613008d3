import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { withRepeat, withTiming } from 'react-native-reanimated';
import Toast from 'react-native-toast-message';
import { pressButton, renderElement } from '../../test/renderScreen';
import TypingBubble from '../Component/Assistant/Items/TypingBubble';
import ReaderEmblem from '../Component/CardPayment/Items/ReaderEmblem';
import FullPhoto from '../Component/Jobs/Items/FullPhoto';
import { FilterChips, Sheet, Skeleton } from '.';

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...reanimated,
    withRepeat: jest.fn(reanimated.withRepeat),
    withTiming: jest.fn(reanimated.withTiming),
  };
});

jest.mock('../Component/Jobs/usePhotoUri', () => ({
  usePhotoUri: () => ({ uri: 'file:///photo.jpg' }),
}));

describe.each([
  ['stand still', true],
  ['move', false],
])('controls %s when reduced motion is %s', (_name, isMotionReduced) => {
  const getProps = type => screen.UNSAFE_getAllByType(type)[0].props;

  test('screen transitions', async () => {
    const { navigation } = await renderElement(null, { isMotionReduced });

    expect(navigation.getCurrentOptions().animation === 'none').toBe(
      isMotionReduced,
    );
  });

  test('sheets', async () => {
    await renderElement(<Sheet title="Note" onClose={jest.fn()} />, {
      isMotionReduced,
    });

    expect(getProps(ActionSheet).animated).toBe(!isMotionReduced);
  });

  test('toasts', async () => {
    await renderElement(null, { isMotionReduced });

    expect(getProps(Toast).animationConfig.duration === 0).toBe(
      isMotionReduced,
    );
  });

  test('the scroll to a chosen chip', async () => {
    const options = [{ value: 'all', label: 'All' }];

    await renderElement(
      <FilterChips label="Status" options={options} value="all" />,
      { isMotionReduced },
    );

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      x: 0,
      animated: !isMotionReduced,
    });
  });

  test("a photo's zoom", async () => {
    await renderElement(<FullPhoto photoId="photo-1" label="Photo" />, {
      isMotionReduced,
    });

    await pressButton('Zoom');

    expect(withTiming.mock.lastCall[1].duration === 0).toBe(isMotionReduced);
  });

  test.each([
    ['skeletons', <Skeleton />],
    ['the typing indicator', <TypingBubble />],
    [
      'the card tap animation',
      <ReaderEmblem icon="contactless-payment" tone="info" isPulsing />,
    ],
  ])('%s', async (_title, element) => {
    withRepeat.mockClear();

    await renderElement(element, { isMotionReduced });

    expect(withRepeat.mock.calls.length === 0).toBe(isMotionReduced);
  });
});
