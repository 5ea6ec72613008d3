import { formatDistance } from './distance';

const ORIGIN = { lat: 0, lng: 0 };

test.each([
  [{ lat: 0.045, lng: 0 }, 'US', '3.1 mi'],
  [{ lat: 0.045, lng: 0 }, 'DE', '5.0 km'],
  [{ lat: 1, lng: 0 }, 'DE', '111 km'],
  [{ lat: null, lng: null }, 'US', null],
])('the distance to %j in %s is %p', (destination, country, expected) => {
  expect(formatDistance(ORIGIN, destination, country)).toBe(expected);
});
