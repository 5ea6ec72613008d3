import { MINUTE_MS } from '../Core/dates';
import { getCurrentMinute } from './useNow';

afterEach(() => jest.restoreAllMocks());

test('the current minute is exact while the clock advances', () => {
  let nowMs = 5 * MINUTE_MS + 100;
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs++);

  expect(getCurrentMinute()).toBe(5 * MINUTE_MS);
});
