import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Orbit from 'lucide-react-native/icons/orbit';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { usePanorama } from '../../context/PanoramaContext';
import { useRouting } from '../../context/RoutingContext';
import { useTourGuide, useTours } from '../../context/ToursContext';
import type { GeoPoint, LatLon } from '../../lib/geodesy/earth';
import type { Viewpoint } from '../../lib/viewpoint';
import { useAppNavigation } from '../../navigation/routes';

export interface Spot {
  position: GeoPoint;
  /** Where "View from here" stands. */
  viewpoint: Viewpoint;
  /** Offered as a marker's name. */
  name?: string;
  orbits: boolean;
}

export interface SpotAction {
  id: string;
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

/** What can be done with a point or a place. Each action first closes the sheet that offers it. */
export function useSpotActions(
  { position, viewpoint, name, orbits }: Spot,
  closeSheet: () => void,
): SpotAction[] {
  const { t } = useTranslation('tours');
  const navigation = useAppNavigation();
  const panorama = usePanorama();
  const routing = useRouting();
  const tours = useTours();
  const guide = useTourGuide();
  const target: LatLon = { lat: position.lat, lon: position.lon };

  const action = (
    id: 'addMarker' | 'routeHere' | 'orbit' | 'viewFromHere',
    icon: LucideIcon,
    act: () => void,
  ): SpotAction => ({
    id,
    icon,
    label: t(`action.${id}`),
    onPress: () => {
      closeSheet();
      // iOS cannot present a form while the sheet's own modal is still up.
      requestAnimationFrame(act);
    },
  });

  return [
    action('addMarker', MapPinPlus, () =>
      navigation.navigate('MarkerForm', { position, name }),
    ),
    action('routeHere', Route, () => {
      // The route's card would wait unseen behind a tour.
      guide.stop();
      routing.routeTo(target);
    }),
    ...(orbits ? [action('orbit', Orbit, () => tours.orbit(position))] : []),
    action('viewFromHere', Eye, () =>
      panorama.move({
        viewpoint,
        travel: 'fly',
        cause: 'choice',
        look: { pitchDeg: 0 },
      }),
    ),
  ];
}
