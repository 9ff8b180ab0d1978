import MapIcon from 'lucide-react-native/icons/map';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useUserPosition } from '../../context/LocatingContext';
import { useViewpoint } from '../../context/PanoramaContext';
import { FlatMap } from '../../device/flatMap';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { LatLon } from '../../lib/geodesy/earth';
import {
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
  type MapCamera,
  type MapFrame,
} from '../../lib/map/frame';
import { clamp } from '../../lib/maths';
import { themed, useTheme } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { CreditPlate } from '../common/CreditPlate';
import { EmptyList } from '../common/EmptyList';
import { ZoomPair } from '../common/ZoomPair';
import { baseStyle } from './mapStyle';
import { SpokenMap } from './SpokenMap';
import { useMapPictures } from './useMapPictures';
import { useNameTags } from './useNameTags';
import { useOverlays } from './useOverlays';
import { useWorldMap } from './useWorldMap';

interface AreaMapProps {
  /** The map starts here, and goes to each new object given. */
  focus: MapCamera;
  /** Marked, with its area's cell. */
  chosen: LatLon | null;
  onTap(position: LatLon): void;
}

const TRAVEL_MS = 300;

/** The 2D map: the bundled world, stored imagery, and the areas on the device. */
export function AreaMap({ focus, chosen, onTap }: AreaMapProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('map');
  const theme = useTheme();
  const user = useUserPosition();
  const viewpoint = useViewpoint();
  const [hasFailed, setFailed] = useState(false);
  const fail = useCallback(() => setFailed(true), []);
  const world = useWorldMap(fail);
  const [size, setSize] = useState<Omit<MapFrame, keyof MapCamera>>();
  const [goal, setGoal] = useState(focus);
  const [camera, setCamera] = useState(focus);
  const travelMs = useReducedMotion() ? 0 : TRAVEL_MS;

  useEffect(() => setGoal(focus), [focus]);
  useEffect(() => setCamera(goal), [goal]);

  const frame = useMemo(
    () => (size ? { ...camera, ...size } : null),
    [camera, size],
  );
  const style = useMemo(
    () => world && baseStyle(theme, world.outlinesUrl),
    [theme, world],
  );
  const { pictures, credit } = useMapPictures(frame, world);
  const marks = useMemo(
    () => ({ viewpoint, user, chosen }),
    [viewpoint, user, chosen],
  );
  const overlays = useOverlays(marks, credit !== null);
  const tags = useNameTags(frame, marks);

  function zoomBy(steps: number): void {
    const zoom = clamp(camera.zoom + steps, MIN_MAP_ZOOM, MAX_MAP_ZOOM);
    setGoal({ centre: camera.centre, zoom });
  }

  if (hasFailed) {
    return (
      <ScrollView style={styles.map}>
        <EmptyList
          testID="map-failed"
          icon={MapIcon}
          title={t('failed.title')}
          hint={t('failed.hint')}
        />
      </ScrollView>
    );
  }
  return (
    <View
      testID="area-map"
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ widthPt: layout.width, heightPt: layout.height })
      }
    >
      {style && (
        <FlatMap
          baseStyle={style}
          overlays={overlays}
          pictures={pictures}
          tags={tags}
          goal={goal}
          travelMs={travelMs}
          onRest={setCamera}
          onTap={onTap}
          onFailure={fail}
        />
      )}
      <SpokenMap />
      {credit !== null && (
        <View style={styles.credit}>
          <CreditPlate testID="map-credit" credit={credit} />
        </View>
      )}
      <View style={styles.zoom}>
        <ZoomPair testID="map-zoom" onZoom={zoomBy} />
      </View>
    </View>
  );
}

const useStyles = themed(palette => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: palette.surface },
  credit: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    bottom: space.s,
    pointerEvents: 'none',
  },
  zoom: { position: 'absolute', top: space.gutter, right: space.gutter },
}));
