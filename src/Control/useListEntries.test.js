import { act, renderHook } from '@testing-library/react-native';
import { useListEntries } from './useListEntries';

const LIST_HEIGHT = 640;
const ROW_COUNT = 1000;
const SECTIONS = [
  { key: 'rows', data: Array.from({ length: ROW_COUNT }, (_, id) => ({ id })) },
];

const renderEntries = () =>
  renderHook(query => useListEntries(SECTIONS, query, LIST_HEIGHT), {
    initialProps: '',
  });

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

test('a list starts with every row', () => {
  expect(renderEntries().result.current).toHaveLength(ROW_COUNT);
});

test('a keystroke lists one screenful of rows', () => {
  const { result, rerender } = renderEntries();

  rerender('a');

  expect(result.current).toHaveLength(10);
});

test('every row is listed when typing pauses', () => {
  const { result, rerender } = renderEntries();
  rerender('a');

  act(() => jest.runOnlyPendingTimers());

  expect(result.current).toHaveLength(ROW_COUNT);
});
