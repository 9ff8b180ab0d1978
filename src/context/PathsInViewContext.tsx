import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useProvided } from '../hooks/useProvided';
import { DrapedTracks } from '../host/drapedTracks';
import type { LatLon } from '../lib/geodesy/earth';
import type { TrackSummary } from '../lib/records';
import { i18n } from '../locales';
import { navigationRef } from '../navigation/routes';
import { useDrapedLines } from './DrapedLinesContext';
import { usePanoramaHost } from './PanoramaContext';
import { usePathLibrary } from './PathsContext';
import { useSensorMode } from './SensorModeContext';
import { useToast } from './ToastContext';
import { useTourGuide, useTours } from './ToursContext';

/** Neither changes the screen in front. */
interface PathsInView {
  /** Draped, with the Tour Player ready at its start. Never fails: the user is told. */
  showTrack(track: TrackSummary): Promise<void>;
  showMarker(position: LatLon): void;
}

const PathsInViewContext = createContext<PathsInView | null>(null);

/** Keeps the user's tracks and markers in the 3D View. */
export function PathsInViewProvider({
  children,
}: PropsWithChildren): ReactElement {
  const library = usePathLibrary();
  const { pins, link } = usePanoramaHost();
  const lines = useDrapedLines();
  const tours = useTours();
  const guide = useTourGuide();
  const toast = useToast();
  const { setActive: setPointing } = useSensorMode();
  const [tracks] = useState(
    () => new DrapedTracks(lines, id => library.track(id)),
  );
  const [toured, setToured] = useState<TrackSummary | null>(null);

  useEffect(() => {
    pins.all.set(library.markers.get());
    return library.markers.watch(markers => pins.all.set(markers));
  }, [library, pins]);

  useEffect(() => {
    function follow(listed: TrackSummary[]): void {
      tracks
        .follow(listed.map(({ id }) => id))
        .catch(() => toast.show(i18n.t('paths:trackUnreadable')));
    }
    follow(library.tracks.get());
    return library.tracks.watch(follow);
  }, [library, tracks, toast]);

  // A deleted track's tour ends with it.
  useEffect(
    () =>
      library.tracks.watch(listed => {
        const flown = toured && guide.ride.get()?.name === toured.name;
        if (flown && !listed.some(({ id }) => id === toured.id)) {
          guide.stop();
        }
      }),
    [library, guide, toured],
  );

  useEffect(
    () =>
      link.on('pinTapped', ({ id }) =>
        navigationRef.navigate('MarkerForm', { markerId: id }),
      ),
    [link],
  );

  const value = useMemo<PathsInView>(
    () => ({
      async showTrack(track) {
        try {
          const segments = await tracks.draw(track.id);
          tours.play({ name: track.name, segments }, { autoplay: false });
          setToured(track);
        } catch {
          toast.show(i18n.t('paths:trackUnreadable'));
        }
      },
      showMarker(position) {
        setPointing(false);
        pins.visit(position);
      },
    }),
    [tracks, tours, pins, toast, setPointing],
  );

  return <PathsInViewContext value={value}>{children}</PathsInViewContext>;
}

export function usePathsInView(): PathsInView {
  return useProvided(PathsInViewContext, 'PathsInViewProvider');
}
