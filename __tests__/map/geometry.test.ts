import fc from 'fast-check';
import { worldOutlines } from '../../scripts/worldMap/outlines';
import { tileAt, tileBounds } from '../../src/lib/geodesy/mercator';
import { boundsOf, pointIn, tilesIn } from '../../src/lib/map/frame';
import { imageryTiles, shadingTiles } from '../../src/lib/map/pictureTiles';
import { areaShapes } from '../../src/lib/map/shapes';
import { spreadNames } from '../../src/lib/map/spreadNames';
import { areaIdOf } from '../../src/lib/pack/area';
import { placeNamed } from '../names/placeNamed';
import { indexOf } from '../names/tinyIndex';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const frames = fc.record({
  centre: fc.record({ lat: between(-80, 80), lon: between(-180, 180) }),
  zoom: between(0, 11),
  widthPt: between(200, 1000),
  heightPt: between(100, 1000),
});
const frameAt = (lat, lon, zoom) => ({
  centre: { lat, lon },
  zoom,
  widthPt: 400,
  heightPt: 600,
});

test('a frame lists each tile under it once, also across 180°', () => {
  fc.assert(
    fc.property(frames, between(0.01, 0.99), (frame, share) => {
      const z = Math.round(frame.zoom) + 1;
      const ids = tilesIn(frame, z).map(areaIdOf);
      const { minLat, maxLat, minLon, maxLon } = boundsOf(frame);
      const inside = {
        lat: minLat + share * (maxLat - minLat),
        lon: minLon + share * (maxLon - minLon),
      };
      const { x, y } = pointIn(frame, inside);
      expect(ids).toContain(areaIdOf(tileAt(inside, z)));
      expect(new Set(ids).size).toBe(ids.length);
      expect(Math.abs(x / frame.widthPt - 0.5)).toBeLessThan(0.5);
      expect(Math.abs(y / frame.heightPt - 0.5)).toBeLessThan(0.5);
      expect(shadingTiles(frame).length).toBeLessThanOrEqual(25);
    }),
  );
});

test('only ready areas are striped, and stripes stay in their cell', () => {
  const column = fc.integer({ min: 0, max: 255 });
  fc.assert(
    fc.property(column, column, (x, y) => {
      const id = areaIdOf({ z: 8, x, y });
      const { minLat, maxLat, minLon, maxLon } = tileBounds({ z: 8, x, y });
      const [, stripes] = areaShapes([{ id, status: 'ready' }]).features;
      const outside = stripes.geometry.coordinates
        .flat()
        .filter(
          ([lon, lat]) =>
            !(lon >= minLon && lon <= maxLon && lat >= minLat && lat <= maxLat),
        );
      expect(outside).toEqual([]);
      expect(
        areaShapes([{ id, status: 'paused' }]).features.map(f => f.properties),
      ).toEqual([{ role: 'unfinished' }]);
    }),
    { numRuns: 30 },
  );
});

test('imagery falls back to a coarser stored tile, and is absent where none is', () => {
  const stored = { 'imagery/7/66/45': 'a', 'imagery/9/266/182': 'b' };
  const names = frame => imageryTiles(frame, stored).map(areaIdOf).sort();
  expect(names(frameAt(45.9, 7.6, 8))).toEqual(['7-66-45', '9-266-182']);
  expect(names(frameAt(45.9, 7.6, 6))).toEqual(['7-66-45']);
  expect(names(frameAt(-30, 7.6, 8))).toEqual([]);
});

test('the best-known names are shown, clear of each other and of the marks', async () => {
  const at = (name, lat, lon, importance, kind = 'peak') =>
    placeNamed(name, { lat, lon, importance, kind });
  const index = await indexOf([
    at('West', -17, 179, 5),
    at('Beside West', -17.05, 179.2, 4),
    at('East', -18, -179.5, 1, 'town'),
    at('Far', -17, 10, 9),
  ]);
  const frame = frameAt(-17, 179.9, 6);
  const places = await index.landmarks(boundsOf(frame));
  const shown = marks =>
    spreadNames(places, frame, marks, 'en').map(({ text }) => text);
  expect(shown([])).toEqual(['West', 'East']);
  expect(shown([{ lat: -18, lon: -179.5 }])).toEqual(['West']);
});

test('no coast or border jumps across the map, and lakes lie within their land', () => {
  const spanOf = ring => {
    const lons = ring.map(([lon]) => lon).sort((a, b) => a - b);
    return [lons[0], lons[lons.length - 1]];
  };
  const faults = worldOutlines().features.filter(({ geometry }) => {
    const isLand = geometry.type === 'Polygon';
    const lines = isLand ? geometry.coordinates : [geometry.coordinates];
    const [west, east] = spanOf(lines[0]);
    return lines.some(
      line =>
        spanOf(line)[0] < west ||
        spanOf(line)[1] > east ||
        line.some(
          ([lon, lat], i) =>
            i > 0 && lat > -90 && Math.abs(lon - line[i - 1][0]) > 90,
        ),
    );
  });
  expect(faults).toHaveLength(0);
});
