import type { Attitude } from '../camera/look';
import type { LatLon } from '../geodesy/earth';
import { Watched } from '../signals';
import { Declination } from './declination';
import {
  isUsable,
  trueAttitude,
  type OrientationSensor,
  type Reading,
  type SensorTrouble,
} from './reading';

export interface SensorModeState {
  active: boolean;
  /** False once the sensor has failed, until it gives a reading. */
  available: boolean;
}

export interface SensorModePorts {
  sensor: OrientationSensor;
  /** Null hands the view back to the finger. */
  point(attitude: Attitude | null): void;
  viewpoint(): LatLon | null;
  keepAwake(on: boolean): void;
  hint(trouble: SensorTrouble): void;
}

/** Counted in ticks, so that one stall of the app's own thread is not blamed on the sensor. */
const SILENCE_TICK_MS = 1000;
const SILENT_TICKS = 3;

/** Runs the sensor, and keeps the screen awake, exactly while the mode is on and the view is seen. */
export class SensorMode {
  readonly state = new Watched<SensorModeState>({
    active: false,
    available: true,
  });

  private visible = false;
  private userPosition: LatLon | null = null;
  private stopWatching: (() => void) | null = null;
  private readonly declination = new Declination();

  constructor(private readonly ports: SensorModePorts) {}

  /** An unavailable sensor is tried again: it works, or the hint says why not. */
  readonly setActive = (active: boolean): void => this.change({ active });

  /** The compass is wherever the phone is, whichever place the view shows. */
  readonly setUserPosition = (position: LatLon | null): void => {
    this.userPosition = position ?? this.userPosition;
  };

  setVisible(visible: boolean): void {
    this.visible = visible;
    this.startOrStop();
  }

  async checkSensor(): Promise<void> {
    if (!(await this.ports.sensor.exists())) {
      this.change({ available: false });
    }
  }

  private change(changes: Partial<SensorModeState>): void {
    this.state.set({ ...this.state.get(), ...changes });
    this.startOrStop();
  }

  private startOrStop(): void {
    if (this.state.get().active && this.visible) {
      this.stopWatching ??= this.watch();
    } else {
      this.stopWatching?.();
      this.stopWatching = null;
    }
  }

  private watch(): () => void {
    const { sensor, keepAwake, point } = this.ports;
    let silentTicks = 0;
    const ticker = setInterval(() => {
      silentTicks += 1;
      if (silentTicks >= SILENT_TICKS) {
        this.giveUp('silent');
      }
    }, SILENCE_TICK_MS);
    const stopSensor = sensor.watch(
      reading => {
        if (isUsable(reading)) {
          silentTicks = 0;
          this.follow(reading);
        }
      },
      trouble => this.giveUp(trouble),
    );
    keepAwake(true);
    return () => {
      clearInterval(ticker);
      stopSensor();
      keepAwake(false);
      point(null);
    };
  }

  private follow(reading: Reading): void {
    const position = this.userPosition ?? this.ports.viewpoint();
    const declinationDeg = position ? this.declination.eastDegAt(position) : 0;
    this.ports.point(trueAttitude(reading, declinationDeg));
    if (!this.state.get().available) {
      this.change({ available: true });
    }
  }

  private giveUp(trouble: SensorTrouble): void {
    this.change({ active: false, available: false });
    this.ports.hint(trouble);
  }
}
