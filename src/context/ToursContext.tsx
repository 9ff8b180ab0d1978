import {
  createContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { isForeground, onForegroundChange } from '../device/appState';
import { keepAwake } from '../device/keepAwake';
import { useProvided } from '../hooks/useProvided';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useWatched } from '../hooks/useWatched';
import { TourGuide, type Tour } from '../host/tourGuide';
import type { GeoPoint } from '../lib/geodesy/earth';
import { useViewOnTop } from '../navigation/routes';
import { usePanoramaHost } from './PanoramaContext';
import { useSensorMode } from './SensorModeContext';

interface Tours {
  /** Opens the Tour Player at the start. With reduced motion it always waits for Play. */
  play(tour: Tour, options?: { autoplay?: boolean }): void;
  orbit(target: GeoPoint): void;
}

const GENTLE_ORBIT_SPEED = 0.4;

const GuideContext = createContext<TourGuide | null>(null);
const ToursContext = createContext<Tours | null>(null);

export function ToursProvider({ children }: PropsWithChildren): ReactElement {
  const host = usePanoramaHost();
  const [guide] = useState(() => new TourGuide(host));
  const { active: pointing, setActive: setPointing } = useSensorMode();
  const reducedMotion = useReducedMotion();
  const foreground = useSyncExternalStore(onForegroundChange, isForeground);
  const visible = useViewOnTop() && foreground;
  const ride = useWatched(guide.ride);
  const touring = ride?.kind === 'tour' && ride.playing;

  useEffect(() => guide.connect(), [guide]);
  useEffect(() => guide.setVisible(visible), [guide, visible]);
  useEffect(() => (pointing ? guide.stop() : undefined), [guide, pointing]);
  // Sensor mode has the same switch while it is on.
  useEffect(() => {
    if (!pointing) {
      keepAwake(touring);
    }
  }, [pointing, touring]);

  const tours = useMemo<Tours>(
    () => ({
      play(tour, { autoplay = true } = {}) {
        setPointing(false);
        guide.play(tour, autoplay && !reducedMotion);
      },
      orbit(target) {
        setPointing(false);
        guide.orbit(target, reducedMotion ? GENTLE_ORBIT_SPEED : 1);
      },
    }),
    [guide, reducedMotion, setPointing],
  );

  return (
    <GuideContext value={guide}>
      <ToursContext value={tours}>{children}</ToursContext>
    </GuideContext>
  );
}

export function useTours(): Tours {
  return useProvided(ToursContext, 'ToursProvider');
}

/** For the Tour Player's controls. */
export function useTourGuide(): TourGuide {
  return useProvided(GuideContext, 'ToursProvider');
}
