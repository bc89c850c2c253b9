import type { LocationPayload } from '../payload.ts';
import { splitUri } from './uri-parts.ts';

export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;

const DECIMAL = String.raw`\s*([+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e-\d+)?)\s*`;
/** Latitude, longitude and an optional altitude, before any `;parameter`. */
const COORDINATES = new RegExp(`^${DECIMAL},${DECIMAL}(?:,${DECIMAL})?,?(?:;|$)`, 'i');

function parseCoordinates(text: string): LocationPayload['coordinates'] {
  const match = COORDINATES.exec(text);
  const lat = Number(match?.[1]);
  const lon = Number(match?.[2]);
  return Math.abs(lat) <= MAX_LATITUDE && Math.abs(lon) <= MAX_LONGITUDE ? { lat, lon } : null;
}

/** Parses RFC 5870 URIs, and Android's `?q=lat,lon(label)` and `geo:0,0?q=address` forms. */
export function parseGeoUri(text: string): LocationPayload | null {
  const { path, parameters } = splitUri(
    text.trim().replace(/\?.*/, (query) => query.replace(/\+/g, ' ')),
  );
  const pathCoordinates = parseCoordinates(path);
  if (pathCoordinates === null) {
    return null;
  }
  const query = parameters.get('q') ?? '';
  const [, markerText = '', label = ''] = /^([-\d.,\s]+)(?:\(([^]*)\))?$/.exec(query) ?? [];
  const markerCoordinates = parseCoordinates(markerText);
  if (markerCoordinates !== null) {
    return { kind: 'location', coordinates: markerCoordinates, label };
  }
  const isAddressSearch = query !== '' && pathCoordinates.lat === 0 && pathCoordinates.lon === 0;
  return { kind: 'location', coordinates: isAddressSearch ? null : pathCoordinates, label: query };
}

/** Rounds to six decimals, about 10 cm, which also rules out exponent notation. */
export function formatCoordinates({ lat, lon }: { lat: number; lon: number }, separator: string) {
  return [lat, lon].map((degrees) => Number(degrees.toFixed(6))).join(separator);
}

export function formatGeoUri({ coordinates, label }: Omit<LocationPayload, 'kind'>): string {
  const encodedLabel = encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
  if (coordinates === null) {
    return `geo:0,0?q=${encodedLabel}`;
  }
  const position = formatCoordinates(coordinates, ',');
  return `geo:${position}?q=${position}${label === '' ? '' : `(${encodedLabel})`}`;
}
