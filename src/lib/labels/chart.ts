import type { Camera, ScreenRect } from '../camera/look';
import { focalLengthPt, unproject } from '../camera/projection';
import { RAD_PER_DEG, wrap180 } from '../geodesy/earth';
import { CLEARANCE_PT } from './room';

/**
 * The whole circle unrolled at one zoom step: bearing across, elevation up. The
 * lens only ever spreads things further apart than they are here, so labels that
 * fit on the chart fit at every heading.
 */
export interface Chart {
  ptPerDeg: number;
  /** Half the screen's width, as an angle. */
  halfWidthDeg: number;
  /** Labels in the sky stand on rows this far apart, counted up from the horizon. */
  rowPt: number;
  /** The highest row that is on the screen. */
  topRow: number;
  /** So far zoomed in that every summit gets a label, however crowded. */
  telescope: boolean;
}

const ROW_PT = 30;
const ZOOM_IN_STEP = 1.15;
const ZOOM_OUT_STEP = 1.06;
const TELESCOPE_FOV_DEG = 5;
/** A new row opens only with this share of a row to spare, so a shaky hand can't toggle it. */
const ROW_HYSTERESIS = 0.5;
/** A control this wide is a roof over the whole sky rather than something to dodge. */
const ROOF_WIDTH_SHARE = 0.6;

function roofPt(camera: Camera, keepClear: ScreenRect[]): number {
  const bottoms = keepClear
    .filter(rect => rect.width > camera.widthPt * ROOF_WIDTH_SHARE)
    .map(rect => rect.y + rect.height)
    .filter(bottom => bottom < camera.heightPt / 3);
  return Math.max(0, ...bottoms) + CLEARANCE_PT;
}

function steppedScale(ptPerDeg: number, earlier: Chart | null): number {
  if (!earlier || ptPerDeg >= earlier.ptPerDeg * ZOOM_IN_STEP) {
    return ptPerDeg;
  }
  return ptPerDeg < earlier.ptPerDeg
    ? ptPerDeg / ZOOM_OUT_STEP
    : earlier.ptPerDeg;
}

/** The chart for a camera: `earlier` itself for as long as that still serves. */
export function chartFor(
  camera: Camera,
  keepClear: ScreenRect[],
  textScale: number,
  earlier: Chart | null,
): Chart {
  const ptPerDeg = steppedScale(focalLengthPt(camera) * RAD_PER_DEG, earlier);
  const rowPt = ROW_PT * textScale;
  const headroomPt = camera.heightPt / 2 - roofPt(camera, keepClear) - rowPt;
  const rows = (camera.pitchDeg * ptPerDeg + headroomPt) / rowPt;
  const telescope = camera.fovDeg <= TELESCOPE_FOV_DEG;
  if (
    earlier?.ptPerDeg === ptPerDeg &&
    earlier.telescope === telescope &&
    rows >= earlier.topRow &&
    rows < earlier.topRow + 1 + ROW_HYSTERESIS
  ) {
    return earlier;
  }
  return {
    ptPerDeg,
    halfWidthDeg:
      Math.atan((camera.widthPt / 2 / ptPerDeg) * RAD_PER_DEG) / RAD_PER_DEG,
    rowPt,
    topRow: Math.floor(rows),
    telescope,
  };
}

/** How far to either side of the heading the screen reaches. */
export function bearingsInViewDeg(camera: Camera): number {
  const offsetsDeg = [0, camera.widthPt].flatMap(x =>
    [0, camera.heightPt].map(y =>
      Math.abs(
        wrap180(unproject(camera, { x, y }).bearingDeg - camera.headingDeg),
      ),
    ),
  );
  const reachDeg = Math.max(...offsetsDeg);
  // A corner behind the viewer means that the zenith or the nadir may be on screen.
  return reachDeg < 90 ? reachDeg : 180;
}
