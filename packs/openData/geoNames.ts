import { cacheFolder, download, type Fetching } from './download';

/** Fetches the dump of the whole world. */
export function worldDump(fetching: Fetching): Promise<string> {
  const { geoNamesUrl } = fetching.settings;
  return download(
    {
      url: `${geoNamesUrl}/allCountries.zip`,
      file: `${cacheFolder('geonames', geoNamesUrl)}/allCountries.zip`,
      kind: 'a zip archive',
    },
    fetching,
  );
}
