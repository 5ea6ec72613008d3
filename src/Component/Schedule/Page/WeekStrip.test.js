import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { pressButton, renderScreen } from '../../../../test/renderScreen';
import { AS_OWNER, startClockInEachTest } from '../../../../test/workday';
import { ROUTES } from '../../../routeNames';

const INITIAL_PAGE_INDEX = 50;
const PAGE_WIDTH = Dimensions.get('window').width;

startClockInEachTest();

const getSelectedDay = () => screen.getByRole('button', { name: /selected$/ });

const getPager = () =>
  screen.root.find(
    node => node.type === 'RCTScrollView' && node.props.pagingEnabled,
  );

const scrollPager = weekOffset =>
  fireEvent.scroll(getPager(), {
    nativeEvent: {
      contentOffset: {
        x: (INITIAL_PAGE_INDEX + weekOffset) * PAGE_WIDTH,
        y: 0,
      },
    },
  });

/** The pager renders no week until the native view reports its layout and its initial offset. */
const renderStrip = async () => {
  await renderScreen(ROUTES.SCHEDULE, AS_OWNER);
  await fireEvent(getPager(), 'layout', {
    nativeEvent: { layout: { width: PAGE_WIDTH, height: 64 } },
  });
  await scrollPager(0);
  await screen.findByRole('button', { name: /selected$/ });
};

/** Emits the events of a drag from the initial week to the one weekOffset away. */
const swipeStrip = async weekOffset => {
  await fireEvent(getPager(), 'scrollBeginDrag');
  await scrollPager(weekOffset);
};

test.each([
  [1, /^Tue 16 March/],
  [-1, /^Tue 2 March/],
])('a swipe of %i week keeps the weekday', async (weekOffset, expectedName) => {
  await renderStrip();

  await swipeStrip(weekOffset);

  expect(getSelectedDay()).toHaveAccessibleName(expectedName);
});

test('a swipe keeps the weekday that was tapped last', async () => {
  await renderStrip();
  await pressButton('Fri 12 March');

  await swipeStrip(1);

  expect(getSelectedDay()).toHaveAccessibleName(/^Fri 19 March/);
});

test('after a drag that turns back, the strip scrolls to the selected week', async () => {
  await renderStrip();
  await swipeStrip(1);
  await scrollPager(0);

  await waitFor(
    () =>
      expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
        expect.objectContaining({ x: (INITIAL_PAGE_INDEX + 1) * PAGE_WIDTH }),
      ),
    { timeout: 5000 },
  );
});

test('"Go to today" returns from another week', async () => {
  await renderStrip();
  await swipeStrip(1);

  await pressButton('Go to today');

  expect(getSelectedDay()).toHaveAccessibleName(/^Tue 9 March, today/);
});
