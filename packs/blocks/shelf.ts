import { createHash, type Hash } from 'node:crypto';
import { appendFileSync, existsSync, rmSync, writeFileSync } from 'node:fs';
import { readOwnJson, readRange, replaceFile } from '../files';
import { withLock } from '../output/lock';
import { during, type Report } from '../progress';

/** Of JSON waiting to be written. */
const BUFFERED_CHARS = 16e6;

export type Put = (keys: string[], item: unknown) => void;

interface ShelfIndex {
  stamp: string;
  credits: string[];
  /** Each span is an offset and a length in the data file. */
  buckets: Record<string, { digest: string; spans: number[][] }>;
}

interface OpenBucket {
  hash: Hash;
  spans: number[][];
  waiting: string[];
}

export interface ShelfRecipe {
  /** For the progress line. */
  step: string;
  /** Changes whenever `fill` would put other items. */
  stamp: string;
  /** Resolves to the items' credits. */
  fill(put: Put): Promise<string[]>;
}

async function writeShelf(
  dataFile: string,
  { stamp, fill }: ShelfRecipe,
): Promise<ShelfIndex> {
  const open = new Map<string, OpenBucket>();
  let waitingChars = 0;
  let end = 0;
  function flush(): void {
    const parts: Buffer[] = [];
    for (const { hash, spans, waiting } of open.values()) {
      if (waiting.length === 0) continue;
      const bytes = Buffer.from(`${waiting.splice(0).join()},`);
      hash.update(bytes);
      spans.push([end, bytes.length - 1]);
      parts.push(bytes);
      end += bytes.length;
    }
    appendFileSync(dataFile, Buffer.concat(parts));
    waitingChars = 0;
  }

  writeFileSync(dataFile, '');
  const credits = await fill((keys, item) => {
    const json = JSON.stringify(item);
    for (const key of keys) {
      if (!open.has(key)) {
        open.set(key, { hash: createHash('sha1'), spans: [], waiting: [] });
      }
      open.get(key)!.waiting.push(json);
    }
    waitingChars += keys.length * json.length;
    if (waitingChars > BUFFERED_CHARS) flush();
  });
  flush();
  const buckets = [...open].map(([key, { hash, spans }]) => [
    key,
    { digest: hash.digest('hex'), spans },
  ]);
  return { stamp, credits, buckets: Object.fromEntries(buckets) };
}

/** A source file's items, sorted into buckets on disk, so that one bucket can be read alone. */
export class Shelf {
  private constructor(
    private readonly dataFile: string,
    private readonly index: ShelfIndex,
  ) {}

  /** Fills the shelf at this path unless it is current. */
  static ensure(
    stem: string,
    recipe: ShelfRecipe,
    report: Report,
  ): Promise<Shelf> {
    const [dataFile, indexFile] = [`${stem}.data`, `${stem}.json`];
    const announce = (): void => report(during(recipe.step));
    return withLock(`${stem}.lock`, announce, async () => {
      let index = readOwnJson<ShelfIndex>(indexFile);
      if (index?.stamp !== recipe.stamp || !existsSync(dataFile)) {
        announce();
        rmSync(indexFile, { force: true });
        index = await writeShelf(dataFile, recipe);
        replaceFile(indexFile, JSON.stringify(index));
      }
      return new Shelf(dataFile, index);
    });
  }

  get credits(): string[] {
    return this.index.credits;
  }

  get keys(): string[] {
    return Object.keys(this.index.buckets);
  }

  /** Changes with the bucket's content; null for an empty one. */
  digest(key: string): string | null {
    return this.index.buckets[key]?.digest ?? null;
  }

  /** In the order in which they were put. */
  read<Item>(key: string): Item[] {
    return (this.index.buckets[key]?.spans ?? []).flatMap(([offset, length]) =>
      JSON.parse(`[${readRange(this.dataFile, offset, length)}]`),
    );
  }
}
