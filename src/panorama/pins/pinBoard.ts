import { separationM } from '../../lib/camera/eyePath';
import {
  directionTo,
  distanceM,
  type GeoPoint,
  type LatLon,
} from '../../lib/geodesy/earth';
import type { PlacedPin } from '../../lib/labels/subject';
import type { Pin } from '../../lib/paths/markers';
import { vantageOn } from '../../lib/paths/vantage';
import { STANDARD } from '../../lib/terrain/rayWalker';
import type { Feature, PageFrame, PageParts } from '../feature';
import type { ToPage } from '../messages';

const REACH_M = 100_000;
/** The nearest so many are considered, which bounds the work and spares the summits' names. */
const MAX_PINS = 60;
/** This close, a pin shows through the ground: the user is looking for it. */
const ALWAYS_SHOWN_M = 1_500;
/** A pin counts as this tall, since the ground at its foot is often seen edge on. */
const PIN_HEIGHT_SHARE = 0.004;
/** Ground that hides only the last of the way does not hide the pin. */
const CLEAR_SHARE = 0.95;
const SAME_EYE_M = 100;
const TRAVELLING_PAUSE_MS = 400;
const REPORT_PAUSE_MS = 200;

/** Gives the labels the markers in sight, and tells the app where they are drawn. */
export class PinBoard implements Feature {
  busy = false;
  private pins: Pin[] = [];
  private placed: { pins: Pin[]; eye: GeoPoint; revision: number } | null =
    null;
  /** The marker there comes first, however many stand nearer. */
  private visited: LatLon | null = null;
  private reportDue = false;
  private reported = '[]';

  constructor(private readonly parts: PageParts) {}

  hear(message: ToPage): void {
    const { labels, worker, toApp, redraw } = this.parts;
    if (message.type === 'pins') {
      this.pins = message.pins;
      redraw();
    } else if (message.type === 'tap') {
      const pin = labels.pinAt(message.at);
      if (pin) {
        toApp({ type: 'pinTapped', id: pin.id });
      }
    } else if (message.type === 'findVantage') {
      this.visited = message.spot;
      vantageOn(message.spot, spots => worker.call('heights', spots)).then(
        vantage => toApp({ type: 'vantage', vantage, serial: message.serial }),
      );
    }
  }

  drawn({ eye, stage: { revision } }: PageFrame): void {
    const { pins, placed } = this;
    if (pins.length === 0 && !placed?.pins.length && this.reported === '[]') {
      return;
    }
    const holds =
      placed?.pins === pins &&
      placed.revision === revision &&
      separationM(placed.eye, eye) < SAME_EYE_M;
    if (!holds && !this.busy) {
      this.placed = { pins, eye, revision };
      this.place(pins, eye);
    }
    if (!this.reportDue) {
      this.reportDue = true;
      setTimeout(() => this.report(), REPORT_PAUSE_MS);
    }
  }

  private async place(pins: Pin[], eye: GeoPoint): Promise<void> {
    const { labels, traveller, redraw } = this.parts;
    this.busy = true;
    const isVisited = ({ lat, lon }: Pin): number =>
      Number(lat === this.visited?.lat && lon === this.visited.lon);
    const nearest = pins
      .map(pin => ({ pin, awayM: distanceM(eye, pin) }))
      .filter(({ awayM }) => awayM < REACH_M)
      .sort((a, b) => isVisited(b.pin) - isVisited(a.pin) || a.awayM - b.awayM)
      .slice(0, MAX_PINS);
    const seen = await Promise.all(
      nearest.map(({ pin, awayM }) => this.ifInSight(pin, eye, awayM)),
    );
    labels.setPins(seen.flat());
    if (traveller.moving) {
      await new Promise(resume => setTimeout(resume, TRAVELLING_PAUSE_MS));
    }
    this.busy = false;
    redraw();
  }

  private async ifInSight(
    pin: Pin,
    eye: GeoPoint,
    awayM: number,
  ): Promise<PlacedPin[]> {
    const { worker } = this.parts;
    const anchor = await worker.call('ground', pin);
    const top = { ...anchor, eleM: anchor.eleM + awayM * PIN_HEIGHT_SHARE };
    const ground =
      awayM > ALWAYS_SHOWN_M &&
      (await worker.call('pick', eye, directionTo(eye, top), STANDARD.detail));
    return ground && distanceM(eye, ground) < awayM * CLEAR_SHARE
      ? []
      : [{ pin, anchor }];
  }

  private report(): void {
    this.reportDue = false;
    const pins = this.parts.labels.pinsOnScreen();
    const text = JSON.stringify(pins);
    if (text !== this.reported) {
      this.reported = text;
      this.parts.toApp({ type: 'pinsOnScreen', pins });
    }
  }
}
