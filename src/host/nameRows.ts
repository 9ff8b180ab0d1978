import type { RowBatch } from '../lib/names/areaRows';
import type { ChunkKey } from '../lib/pack/chunkKey';
import type { PageLink } from './pageLink';

/** Has the page turn a names chunk into rows, one chunk at a time. A new page is asked again. */
export function nameRowsFromPage(
  link: PageLink,
  key: ChunkKey,
  base64: string,
): Promise<RowBatch[]> {
  return new Promise((resolve, reject) => {
    let batches: RowBatch[] = [];
    const stops = [
      link.on('ready', ask),
      link.state.watch(giveUpIfStopped),
      link.on('nameRows', ({ batch }) => batches.push(batch)),
      link.on('namesIndexed', ({ problem }) => end(problem)),
    ];
    function ask(): void {
      batches = [];
      link.send({ type: 'indexNames', key, base64 });
    }
    function giveUpIfStopped(): void {
      if (link.state.get().kind === 'stopped') {
        end('The renderer page has stopped');
      }
    }
    function end(problem: string | null): void {
      stops.forEach(stop => stop());
      return problem === null ? resolve(batches) : reject(new Error(problem));
    }
    giveUpIfStopped();
    ask();
  });
}
