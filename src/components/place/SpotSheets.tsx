import { useEffect, useState, type ReactElement } from 'react';
import { usePanorama } from '../../context/PanoramaContext';
import type { GeoPoint } from '../../lib/geodesy/earth';
import type { Place } from '../../lib/place';
import { useViewOnTop } from '../../navigation/routes';
import { PlacePane } from './PlacePane';
import { PointMenu } from './PointMenu';

type Chosen = { place: Place } | { point: GeoPoint };

/** Opens the Place Pane for a tapped label, and the point menu for a long press. */
export function SpotSheets(): ReactElement | null {
  const panorama = usePanorama();
  const onTop = useViewOnTop();
  const [chosen, setChosen] = useState<Chosen | null>(null);
  const close = (): void => setChosen(null);

  useEffect(() => {
    if (!onTop) {
      return undefined;
    }
    const stops = [
      panorama.on('placeTapped', place => setChosen({ place })),
      panorama.on('groundPressed', point => setChosen({ point })),
      () => setChosen(null),
    ];
    return () => stops.forEach(stop => stop());
  }, [panorama, onTop]);

  if (!chosen) {
    return null;
  }
  return 'place' in chosen ? (
    <PlacePane key={chosen.place.id} place={chosen.place} onClosed={close} />
  ) : (
    <PointMenu point={chosen.point} onClosed={close} />
  );
}
