import type { Move, PanoramaApi, PanoramaEvents } from '../context/panoramaApi';
import type { Attitude, Look } from '../lib/camera/look';
import type { LatLon } from '../lib/geodesy/earth';
import { Emitter, type StopListening } from '../lib/signals';
import type { Viewpoint } from '../lib/viewpoint';
import type { Display } from '../panorama/messages';
import { ChunkFeed } from './chunkFeed';
import { Compass } from './compass';
import { InputQueue } from './inputQueue';
import { MarkerPins } from './markerPins';
import { PageLink } from './pageLink';
import { Progress } from './progress';
import { Retained } from './retained';
import { Viewer } from './viewer';

/**
 * The app's side of the renderer page. It owns all that the page shows, so a
 * page can be replaced at any moment. Each feature is a part of its own.
 */
export class PanoramaHost implements PanoramaApi {
  opening: PanoramaApi['opening'] = 'none';

  private readonly events = new Emitter<PanoramaEvents>();
  readonly link = new PageLink();
  readonly progress = new Progress(this.link);
  readonly input = new InputQueue(this.link);

  // A new page is told these in this order.
  readonly display = new Retained<Display>(
    display => ({ type: 'display', display }),
    this.link,
    this.progress,
  );
  /** Null is now. */
  readonly time = new Retained<number | null>(
    epochMs => ({ type: 'time', epochMs }),
    this.link,
    this.progress,
  );
  readonly skyGrid = new Retained<boolean>(
    shown => ({ type: 'skyGrid', shown }),
    this.link,
  );
  readonly chunks = new ChunkFeed(this.link, this.progress, this.input);
  readonly viewer = new Viewer(this.link, this.progress, this.events);
  private readonly user = new Retained<LatLon | null>(
    position => ({ type: 'user', position }),
    this.link,
  );
  readonly pins = new MarkerPins(this.link, this.viewer);
  readonly compass = new Compass(this.link, this.input);

  constructor() {
    const { link, events } = this;
    link.on('userTapped', () => events.emit('userTapped', undefined));
    link.on('placeTapped', ({ place }) => events.emit('placeTapped', place));
    link.on('groundPressed', ({ point }) =>
      events.emit('groundPressed', point),
    );
  }

  get viewpoint(): Viewpoint | null {
    return this.viewer.viewpoint.get();
  }

  get look(): Look {
    return this.viewer.look.get();
  }

  move(move: Move): void {
    this.viewer.move(move);
  }

  point(attitude: Attitude | null): void {
    this.compass.point(attitude);
  }

  markUser(position: LatLon | null): void {
    this.user.set(position);
  }

  on<Name extends keyof PanoramaEvents>(
    name: Name,
    listener: (event: PanoramaEvents[Name]) => void,
  ): StopListening {
    return this.events.on(name, listener);
  }
}
