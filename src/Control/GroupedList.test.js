import { act, fireEvent, screen } from '@testing-library/react-native';
import { startTransition, Suspense, use, useState } from 'react';
import { pressButton, renderElement } from '../../test/renderScreen';
import { AppText, Button, GroupedList } from '.';

const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 64 } },
};

const NAMES = ['Ann', 'Bo', 'Cy'];

const ShrinkingList = () => {
  const [names, setNames] = useState(NAMES);
  return (
    <>
      <Button label="Shrink" onPress={() => setNames(['Ann'])} />
      <GroupedList
        data={names}
        renderItem={name => <AppText>{name}</AppText>}
      />
    </>
  );
};

const PENDING_PROMISE = new Promise(() => {});

const SuspendedView = () => use(PENDING_PROMISE);

/** Filter starts a render with other rows, which never commits. */
const InterruptedList = ({ renderItem }) => {
  const [isFiltered, setIsFiltered] = useState(false);
  return (
    <Suspense>
      <Button
        label="Filter"
        onPress={() => startTransition(() => setIsFiltered(true))}
      />
      <GroupedList
        data={isFiltered ? ['Dee'] : NAMES}
        renderItem={renderItem}
      />
      {isFiltered && <SuspendedView />}
    </Suspense>
  );
};

const findLayoutHandler = element =>
  element.props.onLayout ?? findLayoutHandler(element.parent);

test('a layout event that arrives after its row was removed is ignored', async () => {
  await renderElement(<ShrinkingList />);
  const handleLayout = findLayoutHandler(screen.getByText('Cy'));
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Shrink' })),
  );

  expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
});

test('the rows of an abandoned render do not reach the list', async () => {
  const renderItem = jest.fn(name => <AppText>{name}</AppText>);
  await renderElement(<InterruptedList renderItem={renderItem} />);

  await pressButton('Filter');

  expect(new Set(renderItem.mock.calls.map(([name]) => name))).toEqual(
    new Set(NAMES),
  );
});
