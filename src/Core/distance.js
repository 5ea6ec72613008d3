import { convertDistance, getDistance } from 'geolib';

const MILE_COUNTRIES = ['US', 'GB', 'LR', 'MM'];

export const hasCoordinates = location =>
  Number.isFinite(location?.lat) && Number.isFinite(location?.lng);

/** The straight-line distance as "3.1 mi" or "12 km"; null when either point has no coordinates. */
export const formatDistance = (origin, destination, country) => {
  if (!hasCoordinates(origin) || !hasCoordinates(destination)) {
    return null;
  }
  const unit = MILE_COUNTRIES.includes(country) ? 'mi' : 'km';
  const distance = convertDistance(
    getDistance(
      { latitude: origin.lat, longitude: origin.lng },
      { latitude: destination.lat, longitude: destination.lng },
    ),
    unit,
  );
  return `${distance.toFixed(distance < 9.95 ? 1 : 0)} ${unit}`;
};
