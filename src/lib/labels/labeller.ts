import { separationM } from '../camera/eyePath';
import type { Camera, ScreenRect } from '../camera/look';
import type { GeoPoint } from '../geodesy/earth';
import type { Outlook } from '../sightlines/sight';
import { Aim } from './aim';
import { arrange, type ShownLabel } from './arrange';
import { Captions, type MeasureText, type Wording } from './caption';
import { chartFor, type Chart } from './chart';
import type { Occasion } from './claim';
import { Plan } from './plan';
import { MAX_LEADER_PT, Poser } from './pose';
import { Rest } from './rest';
import { Stage } from './stage';
import type { PlacedPin, Subject } from './subject';
import {
  compassPoints,
  leastPlateRank,
  markersAt,
  placesIn,
  userAt,
  worthNaming,
} from './subjects';

export interface LabelSettings extends Wording {
  compassPoints: string[];
  userCaption: string;
  keepClear: ScreenRect[];
}

const DEFAULT_SETTINGS: LabelSettings = {
  units: 'metric',
  language: 'en',
  fontScale: 1,
  compassPoints: [],
  userCaption: '',
  keepClear: [],
};

/** An eye that moves further than this between two outlooks has jumped. */
const MAX_STRIDE_M = 1_000;

function wordsOf(settings: LabelSettings): string {
  const { units, language, fontScale, userCaption } = settings;
  return [
    units,
    language,
    fontScale,
    userCaption,
    settings.compassPoints,
  ].join();
}

/** Decides which labels each frame shows, and plans anew only when it must. */
export class Labeller {
  private settings = DEFAULT_SETTINGS;
  private captions: Captions;
  private outlook: Outlook | null = null;
  private places: Subject[] = [];
  private highestDeg = 0;
  private user: GeoPoint | null = null;
  private pins: PlacedPin[] = [];
  private glowTopDeg = -90;
  private readonly aim = new Aim();
  private chart: Chart | null = null;
  private screenSize = '';
  private plan: Plan | null = null;
  private occasion: Occasion | null = 'afresh';
  private readonly rest = new Rest();
  private shown: ShownLabel[] | null = null;

  constructor(private readonly measure: MeasureText) {
    this.captions = new Captions(this.settings, measure);
  }

  /** True while the labels may yet change with nothing moving. */
  get waiting(): boolean {
    return this.aim.waiting || this.rest.anyResting;
  }

  setSettings(settings: LabelSettings): void {
    if (wordsOf(settings) !== wordsOf(this.settings)) {
      this.captions = new Captions(settings, this.measure);
      this.chart = null;
    }
    // A control that merely changes its size is dodged without a new plan.
    if (settings.keepClear.length !== this.settings.keepClear.length) {
      this.replan('afresh');
    }
    this.settings = settings;
  }

  /** Does, while the terrain still loads, what would otherwise delay the first labels. */
  warmUp(): void {
    this.captions.warmUp();
  }

  setOutlook(outlook: Outlook): void {
    const before = this.outlook;
    const strideM =
      before?.sights.length && outlook.sights.length
        ? separationM(before.eye, outlook.eye)
        : Infinity;
    if (strideM > MAX_STRIDE_M) {
      this.plan = null;
    }
    this.replan(strideM > 0 && strideM <= MAX_STRIDE_M ? 'travel' : 'afresh');
    this.highestDeg = outlook.skylineDeg.reduce((a, b) => Math.max(a, b), -90);
    this.outlook = outlook;
    this.places = placesIn(outlook);
  }

  setUser(user: GeoPoint | null): void {
    if (user || this.user) {
      this.replan('travel');
    }
    this.user = user;
  }

  /** Best first. */
  setPins(pins: PlacedPin[]): void {
    if (pins.length > 0 || this.pins.length > 0) {
      this.replan('travel');
    }
    this.pins = pins;
  }

  /** Labels keep above a twilight glow that reaches this elevation; -90 for none. */
  setGlow(topDeg: number): void {
    if (topDeg !== this.glowTopDeg) {
      this.glowTopDeg = topDeg;
      this.replan('afresh');
    }
  }

  /** The labels to show from this camera and eye, best first. */
  labelsFor(camera: Camera, eye: GeoPoint, nowMs: number = 0): ShownLabel[] {
    const stage = new Stage(camera, eye, this.settings.keepClear);
    const chart = this.chartFor(camera);
    const isNamed = (id: string): boolean =>
      this.shown?.some(({ subject }) => subject.id === id) ?? false;
    if (
      this.aim.follow(chart.telescope ? this.places : [], stage, isNamed, nowMs)
    ) {
      this.rest.end();
      this.replan('adjust');
    }
    if (this.rest.advance(nowMs)) {
      this.replan('travel');
    }
    const { occasion, outlook } = this;
    if (occasion === 'afresh') {
      this.rest.end();
      this.shown = null;
    }
    if (outlook && occasion) {
      this.plan = this.planFor(outlook, chart, occasion);
      this.occasion = null;
    }
    this.plan?.cover(stage);
    const shown = arrange(this.plan?.labels ?? [], stage, this.shown);
    if (occasion === 'travel') {
      this.rest.noteLeavers(this.shown ?? [], shown, nowMs);
    }
    this.shown = shown;
    return shown;
  }

  private replan(occasion: Occasion): void {
    if (
      this.occasion !== 'afresh' &&
      (occasion !== 'travel' || !this.occasion)
    ) {
      this.occasion = occasion;
    }
  }

  private planFor(
    { eye, skylineDeg }: Outlook,
    chart: Chart,
    occasion: Occasion,
  ): Plan {
    const { settings, places, user } = this;
    return new Plan({
      subjects: [
        ...(user ? [userAt(eye, user, settings.userCaption)] : []),
        ...markersAt(eye, this.pins),
        ...worthNaming(places, chart).filter(
          ({ id }) => !this.rest.isResting(id),
        ),
        ...compassPoints(settings.compassPoints),
      ],
      chart,
      poser: new Poser(
        chart,
        skylineDeg,
        this.glowTopDeg,
        leastPlateRank(places, chart),
      ),
      captions: this.captions,
      earlier: this.plan?.labels ?? [],
      aimedId: chart.telescope ? this.aim.id : null,
      occasion,
    });
  }

  private chartFor(camera: Camera): Chart {
    const screenSize = `${camera.widthPt}x${camera.heightPt}`;
    const earlier = screenSize === this.screenSize ? this.chart : null;
    const chart = chartFor(
      camera,
      this.settings.keepClear,
      this.captions.textScale,
      earlier,
    );
    if (
      chart.ptPerDeg !== earlier?.ptPerDeg ||
      chart.telescope !== earlier.telescope
    ) {
      this.replan('afresh');
    } else if (
      chart !== earlier &&
      // Rows beyond the reach of any leader make no difference.
      Math.min(chart.topRow, earlier.topRow) * chart.rowPt <
        this.highestDeg * chart.ptPerDeg + MAX_LEADER_PT
    ) {
      this.replan('adjust');
    }
    this.screenSize = screenSize;
    this.chart = chart;
    return chart;
  }
}
