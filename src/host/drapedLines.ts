import type { DrapedLine } from '../lib/lines/drapedLine';
import { Watched, type StopListening } from '../lib/signals';
import type { Grade } from '../lib/trails/grade';
import type { PageLink } from './pageLink';

/** What lies on the terrain: the trails, and any lines that the app adds. */
export class DrapedLines {
  /** Empty where no trail is drawn. */
  readonly gradesNear = new Watched<Grade[]>([]);

  private readonly lines = new Map<string, DrapedLine>();
  private trailsOn = true;

  constructor(private readonly link: PageLink) {}

  connect(): StopListening {
    const stops = [
      this.link.on('ready', () => this.replay()),
      this.link.on('lost', () => this.gradesNear.set([])),
      this.link.on('gradesNear', ({ grades }) => this.gradesNear.set(grades)),
    ];
    this.replay();
    return () => stops.forEach(stop => stop());
  }

  /** Lays a line on the terrain in place of the one with this id. Null takes it away. */
  readonly set = (id: string, line: DrapedLine | null): void => {
    if (line) {
      this.lines.set(id, line);
    } else if (!this.lines.delete(id)) {
      return;
    }
    this.link.send({ type: 'drapedLine', id, line });
  };

  showTrails(on: boolean): void {
    this.trailsOn = on;
    this.link.send({ type: 'trailsOn', on });
  }

  private replay(): void {
    this.showTrails(this.trailsOn);
    this.lines.forEach((line, id) => this.set(id, line));
  }
}
