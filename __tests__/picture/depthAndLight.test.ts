import { destination, directionTo } from '../../src/lib/geodesy/earth';
import { paintDepthMap, WORDS_PER_PIXEL } from '../../src/lib/picture/depthMap';
import { frameNear } from '../../src/lib/picture/groundFrame';
import { Hummocks } from '../../src/lib/picture/hummocks';
import {
  LIGHT_FINEST_CELL_M,
  LIGHT_LEVELS,
  LIGHT_SIDE,
  LightMapper,
} from '../../src/lib/picture/lightMap';
import { noiseTexture } from '../../src/lib/picture/noise';
import { survey, WHOLE_CIRCLE } from '../../src/lib/sightlines/survey';
import {
  daylightFor,
  luminanceOf,
  skyColour,
} from '../../src/lib/sky/daylight';
import {
  ladderFor,
  RayWalker,
  STANDARD,
} from '../../src/lib/terrain/rayWalker';
import { cones, madeUpLand, summit } from '../terrain/madeUpLand';

const HOME = { lat: 46, lon: 7.8 };
const peak = summit('Peak', destination(HOME, 90, 6000), 1100);
const knoll = summit('Knoll', destination(HOME, 200, 1200), 300);
const { landscape } = madeUpLand(HOME, cones(peak, knoll), {
  places: [peak, knoll],
});
const { terrain } = landscape;
const eye = { ...HOME, eleM: 500 };
const frame = frameNear(eye, null);

/** The ranges up one column of pixels, 0.01° each, with 0 for sky. */
function column(bearingDeg, bottom, top, carving = null) {
  const rows = Math.round((top - bottom) * 100);
  const grid = {
    rect: { left: bearingDeg, right: bearingDeg, bottom, top },
    columns: 1,
    rows,
    rowsPerPt: 2,
  };
  return landscape.settle(() => {
    const walker = new RayWalker(
      terrain,
      eye,
      ladderFor(terrain, eye.lat, STANDARD),
      false,
      carving,
    );
    const { words } = paintDepthMap(walker, grid, frame, () => 0);
    return [...new Float32Array(words.buffer)].filter(
      (_, word) => word % WORDS_PER_PIXEL === 0,
    );
  });
}

test('each summit’s dot is on the edge that is drawn, with hummocks too', async () => {
  const { sights } = await survey(landscape, eye, { wedge: WHOLE_CIRCLE });
  expect(sights).toHaveLength(2);
  const hummocks = new Hummocks(noiseTexture(), frame, eye, [peak, knoll]);
  for (const { anchor, distanceM } of sights) {
    const { bearingDeg, elevationDeg } = directionTo(eye, anchor);
    const rangesM = await column(
      bearingDeg,
      elevationDeg - 1,
      elevationDeg + 1,
      hummocks,
    );
    const edge = rangesM.findIndex(
      rangeM => rangeM === 0 || rangeM > distanceM * 1.2,
    );
    expect(Math.abs(edge - 100)).toBeLessThan(10);
  }
});

test('hummocks only cut into the ground well below the eye', async () => {
  const hummocks = new Hummocks(noiseTexture(), frame, eye, []);
  const plain = await column(90, -30, 8);
  const carved = await column(90, -30, 8, hummocks);
  const lowestUntouchedRow = 2860;
  expect(carved.slice(lowestUntouchedRow)).toEqual(
    plain.slice(lowestUntouchedRow),
  );
  expect(carved.every((rangeM, row) => rangeM >= plain[row] - 0.01)).toBe(true);
  expect(carved[500]).toBeGreaterThan(plain[500] + 1);
});

test('a peak casts a shadow as long as the sun is low', async () => {
  const mapper = new LightMapper(terrain, peak, {
    bearingDeg: 90,
    elevationDeg: 10,
  });
  for (let level = LIGHT_LEVELS - 1; level >= 0; level--) {
    await landscape.settle(() => mapper.read(level, 1));
    mapper.cast(level);
  }
  const isSunny = beyondM => {
    const step = LIGHT_SIDE / 2 + Math.round(beyondM / LIGHT_FINEST_CELL_M);
    return mapper.map.bytes[((LIGHT_SIDE / 2) * LIGHT_SIDE + step) * 4] > 128;
  };
  // 1,000 m over the plain, at 10°: 5,670 m.
  expect([-3000, -500, 500, 5000, 6200].map(isSunny)).toEqual([
    true,
    true,
    false,
    false,
    true,
  ]);
});

test('the sky darkens steadily as the sun sinks', () => {
  const overhead = { bearingDeg: 0, elevationDeg: 30 };
  const luminances = [40, 7, 1, -4, -10, -30].map(elevationDeg =>
    luminanceOf(
      skyColour(daylightFor({ bearingDeg: 250, elevationDeg }), overhead, 0),
    ),
  );
  expect(luminances).toEqual([...luminances].sort((a, b) => b - a));
  expect(luminances[0]).toBeGreaterThan(10 * luminances[5]);
});
