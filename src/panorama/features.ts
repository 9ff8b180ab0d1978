import type { Feature, PageParts } from './feature';
import { NameIndexer } from './names/nameIndexer';

/** In the order in which they draw. */
export const FEATURES: (new (parts: PageParts) => Feature)[] = [NameIndexer];
