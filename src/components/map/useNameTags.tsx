import { useEffect, useState } from 'react';
import { useNameSearch } from '../../context/NameSearchContext';
import { useSettings } from '../../context/SettingsContext';
import type { MapTag } from '../../device/flatMapApi';
import { boundsOf, type MapFrame } from '../../lib/map/frame';
import { spreadNames } from '../../lib/map/spreadNames';
import { NAME_TAG_INSET_PT, NameTag } from './NameTag';

/** The look-up shares its database with the search, so passing frames must not queue any. */
const REST_MS = 150;

/** The best-known towns and summits in the frame, from the bundled index. */
export function useNameTags(frame: MapFrame | null): MapTag[] {
  const nameSearch = useNameSearch();
  const { language } = useSettings().settings;
  const [tags, setTags] = useState<MapTag[]>([]);

  useEffect(() => {
    if (!frame) {
      return undefined;
    }
    let isLatest = true;
    const timer = setTimeout(async () => {
      // The list of results says so if the index cannot be opened.
      const places = await nameSearch
        .landmarks(boundsOf(frame))
        .catch(() => []);
      if (isLatest) {
        setTags(
          spreadNames(places, frame, language).map(name => ({
            id: name.place.id,
            position: { lat: name.place.lat, lon: name.place.lon },
            insetPt: NAME_TAG_INSET_PT,
            content: <NameTag {...name} />,
          })),
        );
      }
    }, REST_MS);
    return () => {
      isLatest = false;
      clearTimeout(timer);
    };
  }, [nameSearch, frame, language]);

  return tags;
}
