import { useMemo } from 'react';
import { useAreas } from '../../context/AreasContext';
import type { MapOverlay } from '../../device/flatMapApi';
import { areaShapes, markShapes, type MapMarks } from '../../lib/map/shapes';
import { useTheme } from '../../styles/theme';
import { areaLayers, markLayers } from './mapStyle';

/** The areas on the device; over them the chosen point and its cell, the viewpoint and the user. */
export function useOverlays(
  marks: MapMarks,
  isOverImagery: boolean,
): MapOverlay[] {
  const theme = useTheme();
  // A download changes its byte counts a few times a second, and the map shows none of them.
  const states = JSON.stringify(
    useAreas().map(({ id, status }) => ({ id, status })),
  );
  const areas = useMemo(
    () => ({
      id: 'areas',
      data: areaShapes(JSON.parse(states)),
      layers: areaLayers('areas', theme, isOverImagery),
    }),
    [states, theme, isOverImagery],
  );
  return useMemo(
    () => [
      areas,
      {
        id: 'marks',
        data: markShapes(marks),
        layers: markLayers('marks', theme),
      },
    ],
    [areas, marks, theme],
  );
}
