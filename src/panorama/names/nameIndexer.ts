import { toByteArray } from 'base64-js';
import { rowBatchesOf } from '../../lib/names/areaRows';
import { decodePlaces } from '../../lib/pack/placesCodec';
import type { Feature, PageParts } from '../feature';
import type { ToPage } from '../messages';

/** Lends the page's JIT to the search, which asks only while its screen hides the view. */
export class NameIndexer implements Feature {
  constructor(private readonly parts: Pick<PageParts, 'toApp'>) {}

  hear(message: ToPage): void {
    if (message.type !== 'indexNames') {
      return;
    }
    let problem: string | null = null;
    try {
      rowBatchesOf(
        message.key,
        decodePlaces(toByteArray(message.base64)),
      ).forEach(batch => this.parts.toApp({ type: 'nameRows', batch }));
    } catch (error) {
      problem = String(error);
    }
    this.parts.toApp({ type: 'namesIndexed', problem });
  }
}
