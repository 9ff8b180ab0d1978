import { useMemo } from 'react';
import { useAreas } from '../../context/AreasContext';
import { useUserPosition } from '../../context/LocatingContext';
import { useViewpoint } from '../../context/PanoramaContext';
import type { MapOverlay } from '../../device/flatMapApi';
import type { LatLon } from '../../lib/geodesy/earth';
import { areaShapes, markShapes } from '../../lib/map/shapes';
import { areaIdAt } from '../../lib/pack/area';
import { useTheme } from '../../styles/theme';
import { areaLayers, markLayers } from './mapStyle';

/** The areas on the device; over them the chosen point and its cell, the viewpoint and the user. */
export function useOverlays(chosen: LatLon | null): MapOverlay[] {
  const theme = useTheme();
  const user = useUserPosition();
  const viewpoint = useViewpoint();
  // A download changes its byte counts a few times a second, and the map shows none of them.
  const states = JSON.stringify(
    useAreas().map(({ id, status }) => ({ id, status })),
  );
  const areas = useMemo(
    () => ({
      id: 'areas',
      data: areaShapes(JSON.parse(states)),
      layers: areaLayers('areas', theme),
    }),
    [states, theme],
  );
  return useMemo(() => {
    const points = { viewpoint, user, chosen };
    const data = markShapes(chosen && areaIdAt(chosen), points);
    return [areas, { id: 'marks', data, layers: markLayers('marks', theme) }];
  }, [areas, viewpoint, user, chosen, theme]);
}
