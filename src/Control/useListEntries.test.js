import { act, renderHook } from '@testing-library/react-native';
import { useListEntries } from './useListEntries';

const SCREENFUL_COUNT = 10;
const ROW_COUNT = 1000;
const SECTIONS = [
  { key: 'rows', data: Array.from({ length: ROW_COUNT }, (_, id) => ({ id })) },
];

const renderEntries = initialQuery =>
  renderHook(query => useListEntries(SECTIONS, query, SCREENFUL_COUNT), {
    initialProps: initialQuery,
  });

const passTypingPause = () => act(() => jest.runOnlyPendingTimers());

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

test('a list without a filter starts with every row', () => {
  expect(renderEntries().result.current.entries).toHaveLength(ROW_COUNT);
});

test('the first results of a search are one screenful of rows', () => {
  expect(renderEntries('a').result.current.entries).toHaveLength(
    SCREENFUL_COUNT,
  );
});

test('a keystroke lists one screenful of rows', () => {
  const { result, rerender } = renderEntries('');
  passTypingPause();

  rerender('a');

  expect(result.current.entries).toHaveLength(SCREENFUL_COUNT);
});

test('every row is listed when typing pauses', () => {
  const { result } = renderEntries('a');

  passTypingPause();

  expect(result.current.entries).toHaveLength(ROW_COUNT);
});

test('showAllEntries lists every row without a pause', () => {
  const { result } = renderEntries('a');

  act(() => result.current.showAllEntries());

  expect(result.current.entries).toHaveLength(ROW_COUNT);
});
