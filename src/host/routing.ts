import { distanceM, type LatLon } from '../lib/geodesy/earth';
import { Watched, type StopListening } from '../lib/signals';
import type { RouteOutcome } from '../lib/trails/route';
import type { PageLink } from './pageLink';

/** Further than this from the target, the user is planning and not setting out. */
const USER_IS_NEAR_M = 30_000;

export interface RouteQuery {
  start: 'user' | 'viewpoint';
  from: LatLon;
  to: LatLon;
  /** Null while the page is searching. */
  outcome: RouteOutcome | null;
}

/** The one route that is asked for or shown. A new page takes up an unanswered search. */
export class Routing {
  readonly query = new Watched<RouteQuery | null>(null);

  private request = 0;

  constructor(private readonly link: PageLink) {}

  connect(): StopListening {
    const stops = [
      this.link.on('ready', () => this.ask()),
      this.link.on('routeFound', ({ request, outcome }) => {
        const query = this.query.get();
        if (query && request === this.request) {
          this.query.set({ ...query, outcome });
        }
      }),
    ];
    return () => stops.forEach(stop => stop());
  }

  find(to: LatLon, user: LatLon | null, viewpoint: LatLon): void {
    const isNear = user !== null && distanceM(user, to) <= USER_IS_NEAR_M;
    this.query.set({
      start: isNear ? 'user' : 'viewpoint',
      from: isNear ? user : viewpoint,
      to,
      outcome: null,
    });
    this.ask();
  }

  clear(): void {
    this.query.set(null);
  }

  private ask(): void {
    const query = this.query.get();
    if (query && !query.outcome) {
      const { from, to } = query;
      this.link.send({ type: 'findRoute', request: ++this.request, from, to });
    }
  }
}
