import { TZDate, tz } from '@date-fns/tz';
import { rawTimeZones } from '@vvo/tzdb';
import { transpose } from 'date-fns/transpose';
import { once, sortBy } from 'es-toolkit';

import { matchesQuery } from './text-search';

interface TimeZoneOption {
  /** The IANA name. */
  name: string;
  city: string;
  description: string;
  keywords: string;
}

/** Returns "New York" for `America/New_York`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

// Hermes has no Intl.supportedValuesOf, so the zones come from a bundled list.
const listTimeZones = once((): TimeZoneOption[] => {
  const options = rawTimeZones.map((zone) => ({
    name: zone.name,
    city: getTimeZoneCity(zone.name),
    description: `${zone.countryName} · ${zone.alternativeName}`,
    keywords: [zone.abbreviation, ...zone.mainCities, ...zone.group].join(' '),
  }));
  return sortBy(
    [...options, { name: 'UTC', city: 'UTC', description: '', keywords: 'GMT' }],
    ['city'],
  );
});

/** Zones whose own city matches come first. */
export function searchTimeZones(query: string): TimeZoneOption[] {
  const matches = listTimeZones().filter(({ name, description, keywords }) =>
    matchesQuery(`${name} ${description} ${keywords}`, query),
  );
  return sortBy(matches, [({ city }) => (matchesQuery(city, query) ? 0 : 1)]);
}

/** Returns the instant at which clocks in `targetZone` read what `instant` reads in `sourceZone`. */
export function transposeInstant(instant: string, sourceZone: string, targetZone: string): string {
  return new Date(
    transpose(new TZDate(instant, sourceZone), tz(targetZone)).getTime(),
  ).toISOString();
}
