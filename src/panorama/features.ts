import type { Feature, PageParts } from './feature';
import { ImageryLayer } from './imagery/imageryLayer';
import { NameIndexer } from './names/nameIndexer';
import { Heavens } from './sky/heavens';

/** In the order in which they draw. */
export const FEATURES: (new (parts: PageParts) => Feature)[] = [
  NameIndexer,
  Heavens,
  ImageryLayer,
];
