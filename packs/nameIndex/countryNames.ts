import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getAllCountries } from 'countries-and-timezones';

const SRC_DIR = path.join(__dirname, '../../src');
/** GeoNames also uses Kosovo's provisional code. */
const COUNTRY_CODES = [...Object.keys(getAllCountries()), 'XK'];

function countryNamesIn(language: string): Record<string, string | undefined> {
  const names = new Intl.DisplayNames(language, { type: 'region' });
  return Object.fromEntries(COUNTRY_CODES.map(code => [code, names.of(code)]));
}

/** Hermes has no `Intl.DisplayNames`, so Node's names are stored for each of the app's languages. */
export async function writeCountryNames(): Promise<void> {
  const files = await readdir(path.join(SRC_DIR, 'locales'));
  const translated = files
    .filter(file => file.endsWith('.json'))
    .map(file => path.basename(file, '.json'));
  const table = ['en', ...translated].map(tag => [tag, countryNamesIn(tag)]);
  await mkdir(path.join(SRC_DIR, 'generated'), { recursive: true });
  await writeFile(
    path.join(SRC_DIR, 'generated/countryNames.json'),
    JSON.stringify(Object.fromEntries(table)),
  );
}
