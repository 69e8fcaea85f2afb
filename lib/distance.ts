export interface Coordinates {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The straight-line distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const haversine = latTerm + Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat)) * lngTerm;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** From here on, one decimal would round to "10.0". */
const MIN_WHOLE_DISTANCE_KM = 9.95;

export function formatDistance(distanceKm: number): string {
  return `${distanceKm < MIN_WHOLE_DISTANCE_KM ? distanceKm.toFixed(1) : Math.round(distanceKm)} km`;
}
