import { hasCoordinates } from './distance';

/** An address and its coordinates, which always change together. */
export const LOCATION_FIELDS = ['address', 'lat', 'lng'];

const NUMBER = '([-+]?\\d{1,3}(?:\\.\\d+)?)';
const DECIMAL_PAIR = `${NUMBER}\\s*,\\s*${NUMBER}`;
const PLAIN_PAIR_PATTERN = new RegExp(
  `^\\(?${NUMBER}°?(?:\\s*[,;]\\s*|\\s+)${NUMBER}°?\\)?$`,
);

const ANGLE =
  '(\\d{1,3}(?:\\.\\d+)?)\\s*°?\\s*(?:(\\d{1,2}(?:\\.\\d+)?)\\s*[\'′’]\\s*)?(?:(\\d{1,2}(?:\\.\\d+)?)\\s*["″”]\\s*)?';
const HEMISPHERE_PAIR_PATTERN = new RegExp(
  `^${ANGLE}([NS])[\\s,]*${ANGLE}([EW])$`,
  'i',
);

// In order of precedence: a link can hold both a pin and the centre of the view.
const LINK_PATTERNS = [
  `!3d${NUMBER}!4d${NUMBER}`,
  `[?&](?:q|query|daddr|destination|coordinate)=(?:loc:)?${DECIMAL_PAIR}`,
  `[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  `[?&]ll=${DECIMAL_PAIR}`,
  `/(?:place|search)/${DECIMAL_PAIR}`,
  `/@${DECIMAL_PAIR}`,
  `#map=\\d+/${NUMBER}/${NUMBER}`,
  `^geo:(?!0,0)${DECIMAL_PAIR}`,
].map(source => new RegExp(source, 'i'));

/** Rounds to about 10 cm. */
const roundDegrees = degrees => Number(degrees.toFixed(6));

const buildCoordinates = (lat, lng) =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;

const convertAngle = ([degrees, minutes = 0, seconds = 0, hemisphere]) =>
  roundDegrees(Number(degrees) + minutes / 60 + seconds / 3600) *
  (/[SW]/i.test(hemisphere) ? -1 : 1);

/**
 * Returns { lat, lng } from a coordinate pair (decimal, or degrees with
 * hemispheres) or from a maps link that holds one; otherwise null.
 */
export const parseCoordinates = text => {
  const input = text
    .trim()
    .replace(/\u2212/g, '-')
    .replace(/%2C/gi, ',')
    .replace(/%20|%2B|\+/gi, ' ')
    .trim();

  const angles = HEMISPHERE_PAIR_PATTERN.exec(input);
  if (angles) {
    return buildCoordinates(
      convertAngle(angles.slice(1, 5)),
      convertAngle(angles.slice(5)),
    );
  }
  const pair = [PLAIN_PAIR_PATTERN, ...LINK_PATTERNS]
    .map(pattern => pattern.exec(input))
    .find(Boolean);
  return pair ? buildCoordinates(Number(pair[1]), Number(pair[2])) : null;
};

/** Returns text that parseCoordinates reads back, or '' without coordinates. */
export const formatCoordinates = ({ lat, lng }) =>
  hasCoordinates({ lat, lng })
    ? `${roundDegrees(lat)}, ${roundDegrees(lng)}`
    : '';
