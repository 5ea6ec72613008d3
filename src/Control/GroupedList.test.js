import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderElement } from '../../test/renderScreen';
import { AppText, Button, GroupedList } from '.';

const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 64 } },
};

const ShrinkingList = () => {
  const [names, setNames] = useState(['Ann', 'Bo', 'Cy']);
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
