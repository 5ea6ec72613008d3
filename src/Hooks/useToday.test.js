import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { createTestStore } from '../../test/createTestStore';
import { buildTime } from '../../test/workday';
import { MINUTE_MS } from '../Core/dates';
import { useToday } from './useToday';

const renderToday = () => {
  const store = createTestStore();
  const wrapper = ({ children }) => (
    <Provider store={store}>{children}</Provider>
  );
  return renderHook(useToday, { wrapper }).result;
};

beforeEach(() => jest.useFakeTimers({ now: Date.parse(buildTime('23:59')) }));
afterEach(() => jest.useRealTimers());

test("today changes at the organisation's midnight", () => {
  const result = renderToday();
  expect(result.current).toBe('2027-03-09');

  act(() => jest.advanceTimersByTime(MINUTE_MS));

  expect(result.current).toBe('2027-03-10');
});

test('today catches up when the app returns from the background', () => {
  const result = renderToday();
  jest.setSystemTime(Date.parse(buildTime('07:00', '2027-03-12')));
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  act(() => handleAppStateChange('active'));

  expect(result.current).toBe('2027-03-12');
});
