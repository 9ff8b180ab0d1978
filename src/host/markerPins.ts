import type { LatLon } from '../lib/geodesy/earth';
import type { Pin } from '../lib/paths/markers';
import { Watched } from '../lib/signals';
import type { FromPage } from '../panorama/messages';
import type { PageLink } from './pageLink';
import { Retained } from './retained';
import type { Viewer } from './viewer';

type PinsOnScreen = Extract<FromPage, { type: 'pinsOnScreen' }>['pins'];

/** The app's side of the markers in the 3D View. */
export class MarkerPins {
  readonly onScreen = new Watched<PinsOnScreen>([]);
  readonly all: Retained<Pin[]>;
  private sought: LatLon | null = null;
  private serial = 0;

  constructor(
    private readonly link: PageLink,
    viewer: Viewer,
  ) {
    this.all = new Retained(
      markers => ({
        type: 'pins',
        pins: markers.map(({ id, name, colour, lat, lon }) => ({
          id,
          name,
          colour,
          lat,
          lon,
        })),
      }),
      link,
    );
    link.on('pinsOnScreen', ({ pins }) => this.onScreen.set(pins));
    link.on('lost', () => this.onScreen.set([]));
    link.on('ready', () => this.ask());
    link.on('vantage', ({ vantage, serial }) => {
      if (serial === this.serial) {
        this.sought = null;
        viewer.move({ ...vantage, travel: 'fly', cause: 'choice' });
      }
    });
  }

  /** Flies to where the spot is seen from nearby. Only the page knows the ground there. */
  visit({ lat, lon }: LatLon): void {
    this.sought = { lat, lon };
    this.ask();
  }

  private ask(): void {
    if (this.sought) {
      const serial = ++this.serial;
      this.link.send({ type: 'findVantage', spot: this.sought, serial });
    }
  }
}
