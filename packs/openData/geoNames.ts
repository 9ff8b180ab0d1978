import { download, type Fetching } from './download';

/** Fetches the dump of the whole world. */
export function worldDump(fetching: Fetching): Promise<string> {
  return download(
    {
      url: `${fetching.settings.geoNamesUrl}/allCountries.zip`,
      file: 'geonames/allCountries.zip',
      kind: 'a zip archive',
    },
    fetching,
  );
}
