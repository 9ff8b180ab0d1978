import type { Move } from '../context/panoramaApi';
import type { LatLon } from '../lib/geodesy/earth';
import {
  focalMmOf,
  halfHeightOf,
  USUAL_FOCAL_MM,
  type PhotoCopy,
} from '../lib/photo/lens';
import {
  fovToHold,
  loosened,
  nudged,
  pinnedAt,
  type Adjustment,
  type PhotoPose,
} from '../lib/photo/pose';
import type { PhotoTags } from '../lib/photo/readTags';
import {
  cameraViewpoint,
  headingOf,
  momentOf,
  positionOf,
} from '../lib/photo/shot';
import { Watched, type StopListening } from '../lib/signals';
import { SLICE_CHARS } from './chunkFeed';
import type { PanoramaHost } from './panoramaHost';

export interface Photo extends PhotoCopy {
  tags: PhotoTags;
}

export interface Placed {
  kind: 'placed';
  pose: PhotoPose;
  /** Before any nudge. */
  lensHalfHeight: number;
  /** What the photo does not tell, and the user has yet to match. */
  unknown: 'direction' | 'lens' | null;
}

/** `unlocated` waits for the user to choose a place. */
export type Placement = Placed | { kind: 'unlocated' };

interface PlacerPorts {
  /** Width over height. */
  screenAspect(): number;
  leaveSensorMode(): void;
  /** The page could not decode the photo, which is now closed. */
  unreadable(): void;
}

/** Photo Placement's side of the host: it holds the photo, and takes the view to where it was taken. */
export class PhotoPlacer {
  readonly placement = new Watched<Placement | null>(null);

  private photo: Photo | null = null;
  private borrowedTime: { before: number | null; epochMs: number } | null =
    null;
  private moving = false;

  constructor(
    private readonly host: PanoramaHost,
    private readonly ports: PlacerPorts,
  ) {}

  connect(): StopListening {
    const { host } = this;
    const stops = [
      host.on('moved', move => this.onMoved(move)),
      host.link.on('ready', () => this.sendPhoto()),
      host.link.on('photoUnreadable', () => {
        this.close();
        this.ports.unreadable();
      }),
    ];
    return () => stops.forEach(stop => stop());
  }

  open(photo: Photo): void {
    this.close();
    this.photo = photo;
    const position = positionOf(photo.tags);
    if (position) {
      this.place(photo, position);
    } else {
      this.placement.set({ kind: 'unlocated' });
    }
  }

  close(): void {
    if (this.placed) {
      this.host.link.send({ type: 'photoPose', pose: null });
    }
    this.photo = null;
    this.placement.set(null);
    this.giveTimeBack();
  }

  nudge(adjustment: Adjustment, step: 1 | -1): void {
    const { placed } = this;
    if (placed) {
      this.show({ ...placed, pose: nudged(placed.pose, adjustment, step) });
    }
  }

  /** Setting the photo loose turns the view to it. */
  togglePin(): void {
    const { placed, host } = this;
    if (placed?.pose.pinned) {
      const { headingDeg, pitchDeg } = placed.pose;
      this.ports.leaveSensorMode();
      host.viewer.show(null, 'jump', { headingDeg, pitchDeg });
      const pose = loosened(placed.pose, host.look.fovDeg);
      this.show({ ...placed, pose, unknown: null });
    } else if (placed) {
      const pose = pinnedAt(placed.pose, host.look);
      this.show({ ...placed, pose, unknown: null });
    }
  }

  private get placed(): Placed | null {
    const placement = this.placement.get();
    return placement?.kind === 'placed' ? placement : null;
  }

  /** A photo with no position goes to each spot that the user chooses. Any other move leaves a photo behind. */
  private onMoved({ viewpoint, cause }: Move): void {
    const { photo } = this;
    if (!photo || this.moving) {
      return;
    }
    const chosen = cause === 'choice' && !this.host.viewer.handedOver;
    if (chosen && !positionOf(photo.tags)) {
      this.place(photo, viewpoint);
    } else if (this.placed) {
      this.close();
    }
  }

  private place({ tags, aspect }: Photo, position: LatLon): void {
    const { host, ports } = this;
    const wasPlaced = this.placed !== null;
    const knownDeg = headingOf(tags, position);
    const focalMm = focalMmOf(tags);
    const aim = { headingDeg: knownDeg ?? host.look.headingDeg, pitchDeg: 0 };
    const halfHeight = halfHeightOf(focalMm ?? USUAL_FOCAL_MM, aspect);
    const pinned = { ...aim, pinned: true, halfHeight };
    const fovDeg = fovToHold(pinned, aspect, ports.screenAspect());

    ports.leaveSensorMode();
    this.borrowTime(momentOf(tags, position));
    this.moving = true;
    host.move({
      viewpoint: cameraViewpoint(tags, position, knownDeg),
      look: { ...aim, fovDeg },
      travel: 'fly',
      cause: 'choice',
    });
    this.moving = false;
    this.show({
      kind: 'placed',
      lensHalfHeight: halfHeight,
      ...(knownDeg === null
        ? { pose: loosened(pinned, fovDeg), unknown: 'direction' }
        : { pose: pinned, unknown: focalMm === null ? 'lens' : null }),
    });
    if (!wasPlaced) {
      this.sendPhoto();
    }
  }

  private show(placed: Placed): void {
    this.placement.set(placed);
    this.host.link.send({ type: 'photoPose', pose: placed.pose });
  }

  private sendPhoto(): void {
    const { photo, placed, host } = this;
    if (!photo || !placed) {
      return;
    }
    this.show(placed);
    for (let from = 0; from < photo.base64.length; from += SLICE_CHARS) {
      host.link.send({
        type: 'photoSlice',
        base64: photo.base64.slice(from, from + SLICE_CHARS),
        last: from + SLICE_CHARS >= photo.base64.length,
      });
    }
  }

  private borrowTime(epochMs: number | null): void {
    this.giveTimeBack();
    const { time } = this.host;
    if (epochMs !== null) {
      this.borrowedTime = { before: time.value.get() ?? null, epochMs };
      time.set(epochMs);
    }
  }

  /** A time that the user has set since is theirs to keep. */
  private giveTimeBack(): void {
    const { time } = this.host;
    if (this.borrowedTime && this.borrowedTime.epochMs === time.value.get()) {
      time.set(this.borrowedTime.before);
    }
    this.borrowedTime = null;
  }
}
