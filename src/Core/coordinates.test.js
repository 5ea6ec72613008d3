import fc from 'fast-check';
import { formatCoordinates, parseCoordinates } from './coordinates';

test.each([
  '39.925, -83.8',
  ' (39.925,-83.8) ',
  '+39.925 −83.8',
  '39.925° N, 83.8° W',
  '39°55\'30.0"N 83°48\'00.0"W',
  'geo:39.925,-83.8?z=17',
  'geo:0,0?q=39.925,-83.8(Home)',
  'https://maps.apple.com/?address=418%20Juniper&ll=39.925,-83.8&q=Home',
  'https://maps.apple.com/place?coordinate=39.925%2C-83.8',
  'https://www.google.com/maps/search/?api=1&query=39.925%2C+-83.8',
  'https://www.google.com/maps/@39.925,-83.8,15z',
  'https://www.google.com/maps/place/Home/@39.1,-83.1,17z/data=!3m1!4b1!8m2!3d39.925!4d-83.8',
  'https://www.openstreetmap.org/?mlat=39.925&mlon=-83.8#map=12/39.1/-83.1',
])('%s holds 39.925, -83.8', text => {
  expect(parseCoordinates(text)).toEqual({ lat: 39.925, lng: -83.8 });
});

test.each([
  '',
  '418 Juniper Lane',
  '39.925',
  '39,925',
  '91, 10',
  '10.5, 181',
  'geo:0,0?q=Juniper+Lane',
  'https://maps.app.goo.gl/AbC123',
])('"%s" holds no coordinates', text => {
  expect(parseCoordinates(text)).toBeNull();
});

test('formatted coordinates parse back', () => {
  const buildDegrees = limit =>
    fc
      .integer({ min: -limit * 1e6, max: limit * 1e6 })
      .map(value => value / 1e6);

  fc.assert(
    fc.property(
      fc.record({ lat: buildDegrees(90), lng: buildDegrees(180) }),
      coordinates => {
        expect(parseCoordinates(formatCoordinates(coordinates))).toEqual(
          coordinates,
        );
      },
    ),
    { seed: 1 },
  );
});
