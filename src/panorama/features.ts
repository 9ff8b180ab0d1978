import type { Feature, PageParts } from './feature';
import { ImageryLayer } from './imagery/imageryLayer';
import { NameIndexer } from './names/nameIndexer';
import { PhotoPane } from './photo/photoPane';
import { PinBoard } from './pins/pinBoard';
import { Heavens } from './sky/heavens';
import { Photographer } from './snapshot/photographer';
import { Pilot } from './tours/pilot';
import { TrailLayer } from './trails/trailLayer';

/** In the order in which they draw. */
export const FEATURES: (new (parts: PageParts) => Feature)[] = [
  TrailLayer,
  NameIndexer,
  Heavens,
  ImageryLayer,
  Pilot,
  PinBoard,
  PhotoPane,
  Photographer,
];
