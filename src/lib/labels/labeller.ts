import type { Camera, ScreenRect } from '../camera/look';
import { distanceM, type GeoPoint } from '../geodesy/earth';
import type { Outlook } from '../sightlines/sight';
import { arrange, type ShownLabel } from './arrange';
import { Captions, type MeasureText, type Wording } from './caption';
import { chartFor, type Chart } from './chart';
import { Plan } from './plan';
import { Poser } from './pose';
import { Stage } from './stage';
import type { Subject } from './subject';
import {
  compassPoints,
  leastPlateRank,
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
  private user: GeoPoint | null = null;
  private glowTopDeg = -90;
  private chart: Chart | null = null;
  private screenSize = '';
  private plan: Plan | null = null;
  private replan: 'no' | 'calmly' | 'afresh' = 'afresh';
  private shown: ShownLabel[] | null = null;

  constructor(private readonly measure: MeasureText) {
    this.captions = new Captions(this.settings, measure);
  }

  setSettings(settings: LabelSettings): void {
    if (wordsOf(settings) !== wordsOf(this.settings)) {
      this.captions = new Captions(settings, this.measure);
      this.chart = null;
    }
    // A control that merely changes its size is dodged without a new plan.
    if (settings.keepClear.length !== this.settings.keepClear.length) {
      this.replan = 'afresh';
    }
    this.settings = settings;
  }

  setOutlook(outlook: Outlook): void {
    const from = this.outlook?.eye ?? outlook.eye;
    const strideM = Math.hypot(
      distanceM(from, outlook.eye),
      from.eleM - outlook.eye.eleM,
    );
    if (strideM > MAX_STRIDE_M) {
      this.plan = null;
    }
    if (strideM > 0 && strideM <= MAX_STRIDE_M) {
      this.replanCalmly();
    } else {
      this.replan = 'afresh';
    }
    this.outlook = outlook;
    this.places = placesIn(outlook);
  }

  setUser(user: GeoPoint | null): void {
    if (user || this.user) {
      this.replanCalmly();
    }
    this.user = user;
  }

  /** Labels keep above a twilight glow that reaches this elevation; -90 for none. */
  setGlow(topDeg: number): void {
    if (topDeg !== this.glowTopDeg) {
      this.glowTopDeg = topDeg;
      this.replan = 'afresh';
    }
  }

  /** The labels to show from this camera and eye, best first. */
  labelsFor(camera: Camera, eye: GeoPoint): ShownLabel[] {
    const stage = new Stage(camera, eye, this.settings.keepClear);
    const chart = this.chartFor(camera);
    if (this.outlook && this.replan !== 'no') {
      this.plan = new Plan({
        subjects: this.subjects(this.outlook, chart),
        poser: new Poser(
          chart,
          this.outlook.skylineDeg,
          this.glowTopDeg,
          leastPlateRank(this.places, chart),
        ),
        chart,
        captions: this.captions,
        earlier: this.plan?.labels ?? [],
        calm: this.replan === 'calmly',
      });
      this.shown = this.replan === 'calmly' ? this.shown : null;
      this.replan = 'no';
    }
    this.plan?.cover(stage);
    this.shown = arrange(this.plan?.labels ?? [], stage, this.shown);
    return this.shown;
  }

  private replanCalmly(): void {
    this.replan = this.replan === 'no' ? 'calmly' : this.replan;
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
      this.replan = 'afresh';
    } else if (chart !== earlier) {
      this.replanCalmly();
    }
    this.screenSize = screenSize;
    this.chart = chart;
    return chart;
  }

  private subjects({ eye }: Outlook, chart: Chart): Subject[] {
    const { userCaption } = this.settings;
    return [
      ...(this.user ? [userAt(eye, this.user, userCaption)] : []),
      ...worthNaming(this.places, chart),
      ...compassPoints(this.settings.compassPoints),
    ];
  }
}
