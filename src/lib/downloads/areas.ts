import { distanceM, type LatLon } from '../geodesy/earth';
import { tileBounds, tileCentre } from '../geodesy/mercator';
import { areaTile, type AreaId } from '../pack/area';
import type { Area, AreaState } from '../records';

export type AreaBytes = Pick<Area, 'bytesTotal' | 'bytesDone'>;

export function areaOf(
  state: AreaState,
  { bytesTotal, bytesDone }: AreaBytes,
): Area {
  return { ...state, ...tileBounds(areaTile(state.id)), bytesTotal, bytesDone };
}

export function isUnderWay({ status }: AreaState): boolean {
  return status === 'queued' || status === 'downloading';
}

export function areaCentre(id: AreaId): LatLon {
  return tileCentre(areaTile(id));
}

export function nearestReadyArea(areas: Area[], from: LatLon): Area | null {
  const rangeM = (area: Area): number => distanceM(from, areaCentre(area.id));
  const ready = areas.filter(area => area.status === 'ready');
  return ready.sort((a, b) => rangeM(a) - rangeM(b))[0] ?? null;
}
