import {
  Map as WebMap,
  Marker,
  setWorkerUrl,
  type StyleSpecification,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { createPortal } from 'react-dom';
import { wrap180, type LatLon } from '../lib/geodesy/earth';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '../lib/map/frame';
import type { FlatMapProps, MapTag } from './flatMapApi';

setWorkerUrl(workerUrl);

const FILL = { position: 'absolute', inset: 0 } as const;

type Content = Pick<FlatMapProps, 'baseStyle' | 'overlays' | 'pictures'>;

/** The library works out what changed between two whole styles. */
function wholeStyle({
  baseStyle,
  overlays,
  pictures,
}: Content): StyleSpecification {
  const style = structuredClone(baseStyle) as StyleSpecification;
  for (const { id, url, corners, opacity, under } of pictures) {
    style.sources[id] = { type: 'image', url, coordinates: corners };
    style.layers.splice(
      style.layers.findIndex(layer => layer.id === under),
      0,
      {
        id,
        source: id,
        type: 'raster',
        paint: { 'raster-opacity': opacity, 'raster-fade-duration': 0 },
      },
    );
  }
  for (const { id, data, layers } of overlays) {
    style.sources[id] = { type: 'geojson', data };
    style.layers.push(...(layers as StyleSpecification['layers']));
  }
  return style;
}

function latLonOf({ lat, lng }: { lat: number; lng: number }): LatLon {
  return { lat, lon: wrap180(lng) };
}

interface TagProps {
  map: WebMap;
  tag: MapTag;
}

function Tag({ map, tag }: TagProps): ReactElement {
  const { position, insetPt, content } = tag;
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    element.style.pointerEvents = 'none';
    element.role = 'none';
    const marker = new Marker({
      element,
      anchor: 'left',
      offset: [-insetPt, 0],
    })
      .setLngLat([position.lon, position.lat])
      .addTo(map);
    element.removeAttribute('aria-label');
    return () => {
      marker.remove();
    };
  }, [map, element, position.lon, position.lat, insetPt]);
  return createPortal(content, element);
}

export function GlMap(props: FlatMapProps): ReactElement {
  const { baseStyle, overlays, pictures, tags, goal } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<WebMap | null>(null);
  const [isDrawn, setDrawn] = useState(false);
  const style = useMemo(
    () => wholeStyle({ baseStyle, overlays, pictures }),
    [baseStyle, overlays, pictures],
  );
  const latest = useEffectEvent(() => ({ ...props, style }));

  useEffect(() => {
    const first = latest();
    let created: WebMap;
    try {
      created = new WebMap({
        container: container.current!,
        style: first.style,
        center: first.goal.centre,
        zoom: first.goal.zoom,
        minZoom: MIN_MAP_ZOOM,
        maxZoom: MAX_MAP_ZOOM,
        maxPitch: 0,
        dragRotate: false,
        attributionControl: false,
      });
    } catch {
      return first.onFailure();
    }
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    created.once('style.load', () => setMap(created));
    created.on('render', () => setDrawn(false));
    created.on('idle', () => setDrawn(true));
    created.on('click', ({ lngLat }) => latest().onTap(latLonOf(lngLat)));
    created.on('moveend', () =>
      latest().onRest({
        centre: latLonOf(created.getCenter()),
        zoom: created.getZoom(),
      }),
    );
    return () => created.remove();
  }, []);

  useEffect(() => {
    map?.setStyle(style);
  }, [map, style]);

  useEffect(() => {
    const { centre: center, zoom } = goal;
    map?.easeTo({ center, zoom, duration: latest().travelMs });
  }, [map, goal]);

  return (
    <div
      ref={container}
      data-testid="map-canvas"
      aria-busy={!isDrawn}
      style={FILL}
    >
      {map && tags.map(tag => <Tag key={tag.id} map={map} tag={tag} />)}
    </div>
  );
}
