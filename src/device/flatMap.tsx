import {
  Camera,
  GeoJSONSource,
  ImageSource,
  Layer,
  Map as NativeMap,
  Marker,
  type CameraRef,
} from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { wrap180 } from '../lib/geodesy/earth';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM, type MapCamera } from '../lib/map/frame';
import type { FlatMapProps } from './flatMapApi';

function stopAt({ centre, zoom }: MapCamera): {
  center: [number, number];
  zoom: number;
} {
  return { center: [centre.lon, centre.lat], zoom };
}

export function FlatMap({
  baseStyle,
  overlays,
  pictures,
  tags,
  goal,
  travelMs,
  onRest,
  onTap,
  onFailure,
}: FlatMapProps): ReactElement {
  const camera = useRef<CameraRef>(null);
  const [start] = useState(goal);
  const [isLoaded, setLoaded] = useState(false);
  const reached = useRef(start);

  // The camera throws if it is moved before the map exists.
  useEffect(() => {
    if (isLoaded && reached.current !== goal) {
      reached.current = goal;
      camera.current?.easeTo({ ...stopAt(goal), duration: travelMs });
    }
  }, [isLoaded, goal, travelMs]);

  return (
    <NativeMap
      testID="native-map"
      mapStyle={baseStyle}
      // A SurfaceView ignores screen transitions, and shows through what is laid over it.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setLoaded(true)}
      onDidFailLoadingMap={onFailure}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
        onRest({ centre: { lon: wrap180(center[0]), lat: center[1] }, zoom })
      }
      onPress={({ nativeEvent: { lngLat } }) =>
        onTap({ lon: wrap180(lngLat[0]), lat: lngLat[1] })
      }
    >
      <Camera
        ref={camera}
        testID="native-map-camera"
        initialViewState={stopAt(start)}
        minZoom={MIN_MAP_ZOOM}
        maxZoom={MAX_MAP_ZOOM}
      />
      {overlays.map(({ id, data, layers }) => (
        <GeoJSONSource key={id} id={id} testID={`map-${id}`} data={data}>
          {layers.map(layer => (
            <Layer key={layer.id} {...layer} />
          ))}
        </GeoJSONSource>
      ))}
      {pictures.map(({ id, url, corners, opacity, under }) => (
        <ImageSource key={id} id={id} url={url} coordinates={corners}>
          <Layer
            id={id}
            type="raster"
            beforeId={under}
            paint={{ 'raster-opacity': opacity, 'raster-fade-duration': 0 }}
          />
        </ImageSource>
      ))}
      {tags.map(({ id, position, insetPt, content }) => (
        <Marker
          key={id}
          id={id}
          lngLat={[position.lon, position.lat]}
          anchor="left"
          offset={[-insetPt, 0]}
          // A marker takes the taps that land on it.
          onPress={event => {
            event.stopPropagation();
            onTap(position);
          }}
        >
          {content}
        </Marker>
      ))}
    </NativeMap>
  );
}
