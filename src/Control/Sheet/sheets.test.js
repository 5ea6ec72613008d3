import { act, screen, waitFor } from '@testing-library/react-native';
import { Keyboard, Modal, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { pressButton, renderElement } from '../../../test/renderScreen';
import { confirmAction, MenuSheet, Sheet } from '..';

afterEach(() => jest.restoreAllMocks());

test('a sheet dismisses the keyboard of the screen below it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await renderElement(<Sheet title="Note" onClose={jest.fn()} />);

  expect(dismiss).toHaveBeenCalled();
});

test("a sheet's content ends above the keyboard", async () => {
  const getClosedState = useKeyboardState.getMockImplementation();
  useKeyboardState.mockImplementation(select =>
    select({ isVisible: true, height: 300 }),
  );

  await renderElement(<Sheet title="Note" onClose={jest.fn()} />);
  useKeyboardState.mockImplementation(getClosedState);

  // The sheet already clears the bottom inset of 34.
  expect(screen.getByLabelText('Note')).toHaveStyle({ paddingBottom: 266 });
});

test("a menu item runs after the menu's modal has been dismissed", async () => {
  const isModalVisible = () =>
    screen.UNSAFE_queryByType(Modal)?.props.visible ?? false;
  const onPress = jest.fn(() => Platform.OS === 'ios' && isModalVisible());
  await renderElement(
    <MenuSheet
      title="Job"
      items={[{ label: 'Share', onPress }]}
      onClose={jest.fn()}
    />,
  );

  await pressButton('Share');

  expect(onPress.mock.results).toEqual([{ type: 'return', value: false }]);
});

test('a confirmation can follow another at once', async () => {
  await renderElement(null);
  const confirmTwice = async () =>
    (await confirmAction({ title: 'Void?', confirmLabel: 'Void' })) &&
    confirmAction({ title: 'Copy?', confirmLabel: 'Copy' });
  let result;
  act(() => {
    result = confirmTwice();
  });

  await pressButton('Void');
  await pressButton('Copy');

  expect(await result).toBe(true);
});

describe('a sheet with edits', () => {
  const requestClose = async () => {
    const onClose = jest.fn();
    await renderElement(<Sheet isDirty title="Note" onClose={onClose} />);
    await pressButton('Close');
    return onClose;
  };

  test('closes once the user discards them', async () => {
    const onClose = await requestClose();

    await pressButton('Discard');

    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });

  test('stays open when the user keeps editing', async () => {
    const onClose = await requestClose();

    await pressButton('Keep editing');

    expect(screen.queryByText('Discard changes?')).toBeNull();
    expect(onClose).not.toHaveBeenCalled();
  });
});
