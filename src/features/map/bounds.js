export const KM_PER_DEGREE_LAT = 111.2;

const COORDINATE_DECIMAL_COUNT = 5;

export const COUNTRY_BOUNDS = {
  DE: { south: 47.2, west: 5.8, north: 55.1, east: 15.1 },
  AT: { south: 46.3, west: 9.5, north: 49.1, east: 17.2 },
  CH: { south: 45.8, west: 5.9, north: 47.9, east: 10.5 },
};

export const ALL_COUNTRIES_BOUNDS = { south: 45.8, west: 5.2, north: 55.1, east: 17.6 };

function normalizeCoordinate(degrees, limit) {
  return Number(Math.min(limit, Math.max(-limit, degrees)).toFixed(COORDINATE_DECIMAL_COUNT));
}

/** A zoomed-out map reports edges beyond the coordinate range, which the API refuses. */
export function normalizeBounds({ south, west, north, east }) {
  return {
    south: normalizeCoordinate(south, 90),
    west: normalizeCoordinate(Math.min(west, east), 180),
    north: normalizeCoordinate(north, 90),
    east: normalizeCoordinate(Math.max(west, east), 180),
  };
}

export function getBoundsCenter({ south, west, north, east }) {
  return {
    lat: normalizeCoordinate((south + north) / 2, 90),
    lng: normalizeCoordinate((west + east) / 2, 180),
  };
}

/** Moves `bounds` south until `point` lies above the lowest `heightRatio` of their height. */
export function shiftBoundsBelow(bounds, point, heightRatio) {
  const { south, north } = bounds;
  const latOffset = Math.min(point.lat - (south + (north - south) * heightRatio), 0);
  return { ...bounds, south: south + latOffset, north: north + latOffset };
}

export function getBoundsAround({ lat, lng }, radiusKm) {
  const latRadius = radiusKm / KM_PER_DEGREE_LAT;
  const lngRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  return {
    south: lat - latRadius,
    west: lng - lngRadius,
    north: lat + latRadius,
    east: lng + lngRadius,
  };
}
