import { render, screen } from '@testing-library/react-native';
import { Pressable, Text } from 'react-native';

const InvoiceButton = ({ invoice, onOpen }) => (
  <Pressable
    role="button"
    aria-label="Open"
    disabled={!invoice}
    onPress={() => onOpen(invoice.id)}
  />
);

const Label = ({ onRender }) => {
  onRender();
  return <Text>Label</Text>;
};

const Counter = ({ count, onLabelRender }) => (
  <Text>
    <Label onRender={onLabelRender} />
    {count}
  </Text>
);

test('a child with unchanged props is not rendered again', () => {
  const onLabelRender = jest.fn();
  render(<Counter count={1} onLabelRender={onLabelRender} />);

  screen.rerender(<Counter count={2} onLabelRender={onLabelRender} />);

  expect(onLabelRender).toHaveBeenCalledTimes(1);
});

test('a handler may read a property of a value that is undefined during render', () => {
  render(<InvoiceButton onOpen={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Open' })).toBeDisabled();
});
