import { clearingArcM } from '../../lib/camera/eyePath';
import {
  destination,
  RAD_PER_DEG,
  type GeoPoint,
} from '../../lib/geodesy/earth';
import { columnBearing, paintDepthMap } from '../../lib/picture/depthMap';
import { tileIsWithin, type TileId } from '../../lib/geodesy/mercator';
import { strokesOn } from '../../lib/lines/strokes';
import type { GroundFrame } from '../../lib/picture/groundFrame';
import { HUMMOCKS, Hummocks } from '../../lib/picture/hummocks';
import { LIGHT_LEVELS, LightMapper } from '../../lib/picture/lightMap';
import { noiseTexture } from '../../lib/picture/noise';
import { survey } from '../../lib/sightlines/survey';
import type { Landscape } from '../../lib/terrain/landscape';
import { Profile } from '../../lib/terrain/profile';
import {
  ladderFor,
  RayWalker,
  STANDARD,
  type Fineness,
} from '../../lib/terrain/rayWalker';
import { MIN_CLEARANCE_M } from '../../lib/terrain/standing';
import { TerrainCursor } from '../../lib/terrain/terrainCursor';
import { planRoute } from '../../lib/trails/planRoute';
import type { TrailStore } from '../../lib/trails/trailStore';
import { LineJobs } from './lineJobs';
import type { DepthReply, DepthRequest, Jobs } from './protocol';
import { SurfaceSlots } from './surfaceSlots';

/** Every so many columns are tried first, to learn which tiles a picture needs. */
const SCOUT_STRIDE = 16;

/** Lets waiting messages in. A timer would add 4 ms each time. */
function breathe(): Promise<void> {
  return new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

export function jobsOn(landscape: Landscape, trails: TrailStore): Jobs {
  const { terrain } = landscape;
  const slots = new SurfaceSlots();
  const lines = new LineJobs(landscape, trails);
  let latestSurvey = 0;
  let noise: Uint8Array | null = null;
  // Lines wait for the draft picture and its labels, which end with the call for noise.
  let endDraft!: () => void;
  const draftEnded = new Promise<void>(resolve => (endDraft = resolve));

  function aboveGround(eye: GeoPoint): GeoPoint {
    const lowestM = new TerrainCursor(terrain).heightAt(eye) + MIN_CLEARANCE_M;
    return { ...eye, eleM: Math.max(eye.eleM, lowestM) };
  }

  /** There are none in the draft picture, which comes before the noise. */
  async function hummocksRound(
    eye: GeoPoint,
    frame: GroundFrame,
  ): Promise<Hummocks | null> {
    const isNear = (tile: TileId): boolean =>
      tileIsWithin(tile, eye, HUMMOCKS.noneBeyondM);
    return (
      noise && new Hummocks(noise, frame, eye, await landscape.placesIn(isNear))
    );
  }

  /** Makes walkers over the ground as pictures show it. */
  async function walkersFrom(
    eye: GeoPoint,
    frame: GroundFrame,
    fineness: Fineness,
  ): Promise<() => RayWalker> {
    const ladder = ladderFor(terrain, eye.lat, fineness);
    const hummocks = await hummocksRound(eye, frame);
    return () =>
      new RayWalker(terrain, aboveGround(eye), ladder, false, hummocks);
  }

  async function depth(request: DepthRequest): Promise<DepthReply> {
    const { grid, frame } = request;
    const newWalker = await walkersFrom(request.eye, frame, request.fineness);
    if (request.patient) {
      await landscape.settle(() => {
        const profile = new Profile(newWalker());
        const topSlope = Math.tan(Math.min(grid.rect.top, 89) * RAD_PER_DEG);
        for (
          let column = 0;
          column < grid.columns + SCOUT_STRIDE;
          column += SCOUT_STRIDE
        ) {
          profile.trace(
            columnBearing(grid, Math.min(column, grid.columns - 1)),
            topSlope,
          );
        }
      });
    }
    const draped = noise ? await lines.drapedFor(request, newWalker) : [];
    const { slotOf, uploads, placements } = slots.lend(frame);
    const { result } = landscape.peek(() => {
      const walker = newWalker();
      return { ...paintDepthMap(walker, grid, frame, slotOf), eye: walker.eye };
    });
    landscape.tidy(request.eye);
    const strokes = strokesOn(draped, grid, result);
    return { ...result, uploads, placements, strokes };
  }

  return {
    depth,
    stand: viewpoint => landscape.stand(viewpoint),
    ground: position => landscape.groundAt(position),

    noise: async () => {
      noise = noiseTexture();
      endDraft();
      return noise.slice();
    },

    route: (from, to) => planRoute(landscape, trails, from, to),
    setLine: async (id, line) => lines.linework.setLine(id, line),

    showTrails: async on => {
      lines.trailsOn = on;
    },

    trailView: async (eye, frame, detail) => {
      await draftEnded;
      const newWalker = await walkersFrom(eye, frame, { ...STANDARD, detail });
      return lines.viewFrom(eye, newWalker, detail);
    },

    heights: positions =>
      landscape.settle(() => {
        const cursor = new TerrainCursor(terrain);
        return positions.map(position => cursor.heightAt(position));
      }),

    arc: (from, to) =>
      landscape.settle(() => {
        const cursor = new TerrainCursor(terrain);
        return clearingArcM(from, to, position => cursor.heightAt(position));
      }),

    outlook: (eye, wedge, detail) => {
      const mine = ++latestSurvey;
      const pause = async (): Promise<boolean> => {
        await breathe();
        return mine === latestSurvey;
      };
      return survey(landscape, eye, { wedge, detail, pause });
    },

    light: async (centre, sun) => {
      const mapper = new LightMapper(terrain, centre, sun);
      for (let level = LIGHT_LEVELS - 1; level >= 0; level--) {
        await landscape.settle(() => mapper.read(level, 8));
        await breathe();
        landscape.peek(() => mapper.read(level, 1));
        await breathe();
        mapper.cast(level);
      }
      return mapper.map;
    },

    pick: (eye, { bearingDeg, elevationDeg }, detail) =>
      landscape.settle(() => {
        const ladder = ladderFor(terrain, eye.lat, { ...STANDARD, detail });
        const profile = new Profile(new RayWalker(terrain, eye, ladder, false));
        const slope = Math.tan(elevationDeg * RAD_PER_DEG);
        profile.trace(bearingDeg, slope);
        const point = profile.firstReaching(slope, 1);
        if (point === profile.count) {
          return null;
        }
        const spot = destination(
          eye,
          bearingDeg,
          profile.rangeAt(slope, point),
        );
        return { ...spot, eleM: new TerrainCursor(terrain).heightAt(spot) };
      }),
  };
}
