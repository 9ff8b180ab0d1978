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
/** A user who has covered this share of the slack since the last step is still under way. */
const UNDER_WAY_SHARE = 0.2;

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
  const slackM = Math.max(MIN_SLACK_M, SLACK_PER_ACCURACY * fix.accuracyM);
  const catchesUp =
    anchor.settleAtMs !== null && fix.atMs >= anchor.settleAtMs && !isPoor(fix);
  if (offsetM > (catchesUp ? slackM * UNDER_WAY_SHARE : slackM)) {
    return { ...next, settleAtMs: fix.atMs + SETTLE_AFTER_MS };
  }
  return catchesUp || heightChanged(anchor.viewpoint, altitudeM)
    ? next
    : anchor;
}

/** Whether the anchor trails the fix by enough to miss a summit under it. */
export function trails(anchor: Anchor, fix: Fix): boolean {
  return distanceM(anchor.viewpoint, fix) > Math.max(MIN_SNAP_M, fix.accuracyM);
}
