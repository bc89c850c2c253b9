import { CITIES } from '../../src/features/prayer/domain/cities';
import { getUtcOffsetMs } from '../../src/lib/calendar';
import { normalizeSearchText } from '../../src/lib/text';
import { readReferenceJson } from './reference-data';

const MAX_DISTANCE_KM = 25;
const SAMPLE_INSTANTS_MS = [Date.parse('2027-01-15'), Date.parse('2027-07-15')];

function hasSameName(city, reference) {
  return (
    normalizeSearchText(reference.nameEn) === normalizeSearchText(city.name.en) ||
    normalizeSearchText(reference.nameAr ?? '') === normalizeSearchText(city.name.ar)
  );
}

function getDistanceKm(city, { latitude, longitude }) {
  return (
    111.2 *
    Math.hypot(city.lat - latitude, (city.lon - longitude) * Math.cos((latitude * Math.PI) / 180))
  );
}

const referenceCities = readReferenceJson('cities.json');
const pairs = CITIES.map((city) => ({
  city,
  namesakes: referenceCities.filter(
    (reference) => reference.countryCode === city.countryCode && hasSameName(city, reference),
  ),
})).filter(({ namesakes }) => namesakes.length > 0);

const listIdsWithoutMatch = (isMatch) =>
  pairs
    .filter(({ city, namesakes }) => !namesakes.some((reference) => isMatch(city, reference)))
    .map(({ city }) => city.id);

describe('the city list', () => {
  it('shares at least 250 names with the reference', () => {
    expect(pairs.length).toBeGreaterThanOrEqual(250);
  });

  it(`places each shared city within ${MAX_DISTANCE_KM} km`, () => {
    expect(
      listIdsWithoutMatch((city, reference) => getDistanceKm(city, reference) <= MAX_DISTANCE_KM),
    ).toEqual([]);
  });

  it('gives each shared city the same UTC offsets in winter and summer', () => {
    const hasSameOffsets = (city, reference) =>
      SAMPLE_INSTANTS_MS.every(
        (instantMs) =>
          getUtcOffsetMs(instantMs, city.timeZone) ===
          getUtcOffsetMs(instantMs, reference.timeZone),
      );

    expect(listIdsWithoutMatch(hasSameOffsets)).toEqual([]);
  });
});
