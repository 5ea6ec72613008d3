import { act, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { ScrollView as ActionSheetScrollView } from 'react-native-actions-sheet';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { renderElement } from '../../test/renderScreen';
import { EmptyState, Sheet, showToast } from '.';

// 300 points of keyboard, less the bottom inset of 34.
const KEYBOARD_OVERLAP = 266;

beforeEach(() => {
  useKeyboardState.mockImplementation(select =>
    select({ isVisible: true, height: 300 }),
  );
  ScrollView.prototype.scrollTo.mockClear();
});

/** Lays out a sheet's content 200 points high while a field of 50 points at fieldTop has focus. */
const shrinkSheet = async fieldTop => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_, onSuccess) => onSuccess(0, fieldTop, 300, 50),
  });
  await renderElement(<Sheet title="Address" onClose={jest.fn()} />);
  screen.UNSAFE_getByType(ActionSheetScrollView).props.onLayout({
    nativeEvent: { layout: { height: 200 } },
  });
};

test('a sheet scrolls a focused field that the keyboard hid into view', async () => {
  await shrinkSheet(400);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
    y: 400 + 50 + 16 - 200,
    animated: false,
  });
});

test('a sheet does not scroll for a field that is in view', async () => {
  await shrinkSheet(20);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test('a toast rises above the keyboard', async () => {
  await renderElement(null);

  act(() => showToast({ message: 'Choose a client.' }));

  expect(
    screen.UNSAFE_root.findAll(
      node => node.props.style?.at?.(-1)?.marginBottom === KEYBOARD_OVERLAP,
    ),
  ).not.toEqual([]);
});

test('an empty state starts at the top, clear of the keyboard', async () => {
  await renderElement(<EmptyState icon="magnify" title="Nothing matches." />);

  expect(
    screen.UNSAFE_getByType(ScrollView).props.contentContainerStyle,
  ).toContainEqual(expect.objectContaining({ justifyContent: 'flex-start' }));
});
