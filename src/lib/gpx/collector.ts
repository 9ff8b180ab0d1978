import type { Element } from '@xmldom/xmldom';
import { Climb } from '../ascent';
import { ellipsoidDistanceM } from '../geodesy/ellipsoid';
import type { TrackPoint } from '../records';
import { keepWithin } from './refusal';
import { heightIn, positionIn, timeIn } from './values';
import type { XmlListener } from './walkSlice';

/** A track or a route. Texts are as written, and empty where missing. */
export interface GpxLine {
  name: string;
  /** None is empty. */
  segments: TrackPoint[][];
  distanceM: number;
  ascentM: number;
}

export interface GpxWaypoint extends TrackPoint {
  name: string;
  colour: string;
}

/** What an element is to us. Whatever is `other` has no meaning, nor have its children. */
type Part =
  | keyof typeof CHILDREN
  | 'title'
  | 'lineName'
  | 'waypointName'
  | 'colour'
  | 'ele'
  | 'time'
  | 'other';

const CHILDREN = {
  gpx: {
    name: 'title',
    metadata: 'metadata',
    wpt: 'waypoint',
    rte: 'route',
    trk: 'track',
  },
  metadata: { name: 'title' },
  // Some programs leave out the segment.
  track: { name: 'lineName', trkseg: 'segment', trkpt: 'point' },
  segment: { trkpt: 'point' },
  route: { name: 'lineName', rtept: 'point' },
  point: { ele: 'ele', time: 'time' },
  waypoint: {
    ele: 'ele',
    time: 'time',
    name: 'waypointName',
    extensions: 'extensions',
  },
  extensions: { color: 'colour', colour: 'colour' },
} as const;

const PARTS_WITHIN = new Map(
  Object.entries(CHILDREN).map(([parent, children]) => [
    parent,
    new Map<string, Part>(Object.entries(children)),
  ]),
);

function emptyLine(): GpxLine {
  return { name: '', segments: [], distanceM: 0, ascentM: 0 };
}

function pointAt(element: Element): TrackPoint {
  const { lat, lon } = positionIn(
    element.getAttribute('lat') ?? '',
    element.getAttribute('lon') ?? '',
  );
  return { lat, lon, eleM: null, timeMs: null };
}

/** Gathers and measures a GPX file's content as it goes by. */
export class Collector implements XmlListener {
  title = '';
  readonly tracks: GpxLine[] = [];
  readonly routes: GpxLine[] = [];
  readonly waypoints: GpxWaypoint[] = [];

  private readonly parts: Part[] = [];
  private content = '';
  private line = emptyLine();
  private segment: TrackPoint[] = [];
  private climb = new Climb();
  private point: TrackPoint = { lat: 0, lon: 0, eleM: null, timeMs: null };
  private points = 0;
  private segments = 0;

  open(element: Element): void {
    const { parts, waypoints } = this;
    const part =
      parts.length === 0
        ? 'gpx'
        : (PARTS_WITHIN.get(parts[parts.length - 1])?.get(
            element.localName!.toLowerCase(),
          ) ?? 'other');
    parts.push(part);
    if (part !== 'other') {
      this.content = '';
    }
    if (part === 'point') {
      this.point = pointAt(element);
    } else if (part === 'waypoint') {
      const waypoint = { ...pointAt(element), name: '', colour: '' };
      keepWithin('waypoints', waypoints.push(waypoint));
      this.point = waypoint;
    } else if (part === 'segment') {
      this.endSegment();
    }
  }

  text(text: string): void {
    const part = this.parts[this.parts.length - 1];
    if (part !== 'other' && !PARTS_WITHIN.has(part)) {
      this.content += text;
      keepWithin('textCharacters', this.content.length);
    }
  }

  close(): void {
    const { content, point, waypoints } = this;
    switch (this.parts.pop()) {
      case 'ele':
        point.eleM = heightIn(content);
        break;
      case 'time':
        point.timeMs = timeIn(content);
        break;
      case 'point':
        return this.endPoint();
      case 'segment':
        return this.endSegment();
      case 'track':
        return this.endLine(this.tracks);
      case 'route':
        return this.endLine(this.routes);
      case 'title':
        this.title = content;
        break;
      case 'lineName':
        this.line.name = content;
        break;
      case 'waypointName':
        waypoints[waypoints.length - 1].name = content;
        break;
      case 'colour':
        waypoints[waypoints.length - 1].colour = content.trim();
        break;
    }
  }

  private endPoint(): void {
    const { point, segment } = this;
    keepWithin('points', ++this.points);
    if (segment.length > 0) {
      this.line.distanceM += ellipsoidDistanceM(
        segment[segment.length - 1],
        point,
      );
    }
    this.climb.pass(point.eleM);
    segment.push(point);
  }

  private endSegment(): void {
    if (this.segment.length > 0) {
      keepWithin('segments', ++this.segments);
      this.line.segments.push(this.segment);
      this.line.ascentM += this.climb.ascentM;
      this.segment = [];
      this.climb = new Climb();
    }
  }

  private endLine(lines: GpxLine[]): void {
    this.endSegment();
    if (this.line.segments.length > 0) {
      keepWithin('tracks', lines.push(this.line));
    }
    this.line = emptyLine();
  }
}
