import type { Look } from '../../src/lib/camera/look';
import {
  standingAt,
  type Standpoint,
  type Viewpoint,
} from '../../src/lib/viewpoint';
import type { FromPage, ScreenLabel } from '../../src/panorama/messages';

export const GORNERGRAT = standingAt({ lat: 45.9835, lon: 7.7845 });
export const NIESEN = standingAt({ lat: 46.6455, lon: 7.6519 });
export const WESTWARD: Look = {
  headingDeg: 268,
  pitchDeg: 2,
  rollDeg: 0,
  fovDeg: 40,
};

export const MATTERHORN: ScreenLabel = {
  place: {
    id: 'node/26863664',
    sourceRef: 'node/26863664',
    kind: 'peak',
    name: 'Matterhorn',
    altNames: [],
    names: {},
    lat: 45.9764,
    lon: 7.6586,
    elevationM: 4478,
    countryCode: 'CH',
    importance: 17,
    wikipedia: null,
    wikidata: null,
  },
  spoken: 'Matterhorn, 4,478 m',
  box: { x: 160, y: 280, width: 100, height: 36 },
  dot: { x: 160, y: 330 },
};

export function viewReport(look = WESTWARD, compassOffsetDeg = 0): FromPage {
  return { type: 'view', look, compassOffsetDeg, labels: [MATTERHORN] };
}

export function standpointReport(
  viewpoint: Viewpoint,
  eleM: number,
  rough = false,
): FromPage {
  const standpoint: Standpoint = {
    eye: { lat: viewpoint.lat, lon: viewpoint.lon, eleM: eleM + 20 },
    groundM: eleM,
    shownEleM: eleM,
    summit: null,
    rough,
  };
  return { type: 'standpoint', viewpoint, standpoint };
}
