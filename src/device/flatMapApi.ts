import type {
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import type { ReactElement } from 'react';
import type { LatLon } from '../lib/geodesy/earth';
import type { MapCamera } from '../lib/map/frame';
import type { Corners } from '../lib/map/shapes';

/** Shapes that change, with the layers that draw them over the base style. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: LayerSpecification[];
}

/** An image laid on the map. Its `id` changes if its content does. */
export interface MapPicture {
  id: string;
  url: string;
  corners: Corners;
  opacity: number;
  /** The layer of the base style that it goes just under. */
  under: string;
}

/** A view that moves with the map. It starts `insetPt` left of its position. */
export interface MapTag {
  id: string;
  position: LatLon;
  insetPt: number;
  content: ReactElement;
}

export interface FlatMapProps {
  baseStyle: StyleSpecification;
  overlays: MapOverlay[];
  pictures: MapPicture[];
  tags: MapTag[];
  /** The map starts here, and goes to each new object given. */
  goal: MapCamera;
  travelMs: number;
  onRest(camera: MapCamera): void;
  onTap(position: LatLon): void;
  onFailure(): void;
}
