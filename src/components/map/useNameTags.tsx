import { useEffect, useMemo, useState } from 'react';
import { useNameSearch } from '../../context/NameSearchContext';
import { useSettings } from '../../context/SettingsContext';
import type { MapTag } from '../../device/flatMapApi';
import { boundsOf, type MapFrame } from '../../lib/map/frame';
import type { MapMarks } from '../../lib/map/shapes';
import { spreadNames } from '../../lib/map/spreadNames';
import type { Place } from '../../lib/place';
import { NAME_TAG_INSET_PT, NameTag } from './NameTag';

/** The look-up shares its database with the search, so passing frames must not queue any. */
const REST_MS = 150;

/** The best-known towns and summits in the frame, from the bundled index. */
export function useNameTags(frame: MapFrame | null, marks: MapMarks): MapTag[] {
  const nameSearch = useNameSearch();
  const { language } = useSettings().settings;
  const [found, setFound] = useState<{ places: Place[]; frame: MapFrame }>();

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
        setFound({ places, frame });
      }
    }, REST_MS);
    return () => {
      isLatest = false;
      clearTimeout(timer);
    };
  }, [nameSearch, frame]);

  return useMemo(() => {
    const points = Object.values(marks).filter(point => point !== null);
    const names = found
      ? spreadNames(found.places, found.frame, points, language)
      : [];
    return names.map(name => ({
      id: name.place.id,
      position: { lat: name.place.lat, lon: name.place.lon },
      insetPt: NAME_TAG_INSET_PT,
      content: <NameTag {...name} />,
    }));
  }, [found, marks, language]);
}
