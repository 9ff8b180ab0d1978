import { getAllTimezones } from 'countries-and-timezones';
import type { Place } from '../../src/lib/place';
import {
  readGeoNames,
  WORLD_TOWNS_FILE,
  type GeoName,
} from '../features/geoNames';

/** The most populous town of each time zone, also under the old zone names that phones report. */
export async function readChiefTowns(): Promise<Map<string, Place>> {
  const largest = new Map<string, GeoName>();
  await readGeoNames(WORLD_TOWNS_FILE, town => {
    if (
      town.timeZone &&
      town.population > (largest.get(town.timeZone)?.population ?? -1)
    ) {
      largest.set(town.timeZone, town);
    }
  });
  const towns = new Map(
    [...largest].map(([zone, { place }]): [string, Place] => [zone, place]),
  );
  const aliases = Object.values(getAllTimezones({ deprecated: true }));
  // GeoNames may itself know a zone only by its old name, like Europe/Kiev.
  const pairs = aliases.flatMap(({ name, aliasOf }) =>
    aliasOf ? [[aliasOf, name]] : [],
  );
  for (const [zone, sameAs] of [...pairs, ...pairs.map(([a, b]) => [b, a])]) {
    const town = towns.get(zone) ?? towns.get(sameAs);
    if (town) {
      towns.set(zone, town);
    }
  }
  return towns;
}
