import { distanceM } from '../geodesy/earth';
import { MIN_SNAP_M, standingAt, type Viewpoint } from '../viewpoint';
import { isPoor, type Fix } from './fix';

/** Where the user is shown. It holds still while fixes merely scatter round it. */
export interface Anchor {
  viewpoint: Viewpoint;
  accuracyM: number;
  /** Set when the user moves; if they then stop, the anchor catches up at this time. */
  settleAtMs: number | null;
}

const MIN_SLACK_M = 15;
const SLACK_PER_ACCURACY = 2;
const ALTITUDE_SLACK_M = 20;
const SETTLE_AFTER_MS = 15_000;

/** `altitudeM` is null on the ground. */
export function anchorAt(fix: Fix, altitudeM: number | null): Anchor {
  const snapM = isPoor(fix) ? 0 : Math.max(MIN_SNAP_M, fix.accuracyM);
  return {
    viewpoint:
      altitudeM === null
        ? standingAt(fix, snapM)
        : {
            ...standingAt(fix, 0),
            height: { kind: 'altitude', eleM: altitudeM },
          },
    accuracyM: fix.accuracyM,
    settleAtMs: null,
  };
}

function heightChanged(
  { height }: Viewpoint,
  altitudeM: number | null,
): boolean {
  return height.kind === 'altitude' && altitudeM !== null
    ? Math.abs(height.eleM - altitudeM) > ALTITUDE_SLACK_M
    : height.kind === 'altitude' || altitudeM !== null;
}

/** Returns the same anchor unless the fix gives a reason to move it. */
export function dragAnchor(
  anchor: Anchor,
  fix: Fix,
  altitudeM: number | null,
): Anchor {
  const next = anchorAt(fix, altitudeM);
  const offsetM = distanceM(anchor.viewpoint, fix);
  const isBetter =
    (isPoor(anchor) && !isPoor(fix)) ||
    (fix.accuracyM <= anchor.accuracyM / 2 &&
      (offsetM > fix.accuracyM ||
        next.viewpoint.snapM !== anchor.viewpoint.snapM));
  if (isBetter) {
    return next;
  }
  if (offsetM > Math.max(MIN_SLACK_M, SLACK_PER_ACCURACY * fix.accuracyM)) {
    return { ...next, settleAtMs: fix.atMs + SETTLE_AFTER_MS };
  }
  const settles =
    anchor.settleAtMs !== null && fix.atMs >= anchor.settleAtMs && !isPoor(fix);
  return settles || heightChanged(anchor.viewpoint, altitudeM) ? next : anchor;
}
