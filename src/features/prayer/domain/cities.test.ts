import { isTimeZone } from '../../../lib/calendar';
import { CITIES, findNearbyCity, searchCities } from './cities';

const listMatchingIds = (query) =>
  searchCities(query, 'QA').flatMap(({ cities }) => cities.map(({ id }) => id));

describe('the city list', () => {
  it('has at least 300 cities with distinct ids', () => {
    expect(new Set(CITIES.map(({ id }) => id)).size).toBe(CITIES.length);
    expect(CITIES.length).toBeGreaterThanOrEqual(300);
  });

  it('gives every city an Arabic name and an IANA time zone', () => {
    expect(
      CITIES.filter(
        ({ name, timeZone }) => !/^[\u0600-\u06ff ]+$/.test(name.ar) || !isTimeZone(timeZone),
      ),
    ).toEqual([]);
  });
});

describe('searchCities', () => {
  it.each(['doha', 'الدوحه'])('finds Doha for "%s"', (query) => {
    expect(listMatchingIds(query)).toEqual(['qa-doha']);
  });

  it('lists the given country first', () => {
    expect(searchCities('', 'OM')[0].code).toBe('OM');
  });
});

describe('findNearbyCity', () => {
  it('returns no city for a remote position', () => {
    expect(findNearbyCity(-50, 70)).toBeUndefined();
  });
});
