import type { Feature, PageParts } from './feature';

/** In the order in which they draw. */
export const FEATURES: (new (parts: PageParts) => Feature)[] = [];
