import { BUILT_IN_SOURCES } from '../../lib/imagery/sources';
import type { SourceDraft } from '../../lib/imagery/template';
import type { TileSource } from '../../lib/records';
import { Watched } from '../../lib/signals';
import type { TileSourceRecords } from '../repository';

const BUILT_IN_ROWS = BUILT_IN_SOURCES.map(
  ({ id, name, urlTemplate }): TileSource => ({
    id,
    name,
    urlTemplate,
    builtIn: true,
    selected: false,
  }),
);

/** The imagery sources, and which of them is selected. */
export class TileSources {
  /** Without usable records, the built-in ones still serve until the app is closed. */
  readonly all = new Watched(BUILT_IN_ROWS);

  constructor(private readonly records: TileSourceRecords) {}

  get selected(): TileSource | null {
    return this.all.get().find(source => source.selected) ?? null;
  }

  async load(): Promise<void> {
    const stored = await this.records.list();
    const outdated = BUILT_IN_ROWS.filter(
      ({ id, urlTemplate }) =>
        stored.find(row => row.id === id)?.urlTemplate !== urlTemplate,
    );
    for (const source of outdated) {
      await this.records.save(source);
    }
    this.all.set(outdated.length > 0 ? await this.records.list() : stored);
  }

  /** Applies at once; the promise tells whether it was saved. Null is the plain terrain. */
  select(id: string | null): Promise<void> {
    this.all.set(
      this.all.get().map(source => ({ ...source, selected: source.id === id })),
    );
    return this.records.select(id);
  }

  /** Gives the new source's id. */
  async add(draft: SourceDraft): Promise<string> {
    const id = `custom-${Date.now()}`;
    const source = { ...draft, id, builtIn: false, selected: false };
    await this.records.save(source);
    this.all.set([...this.all.get(), source]);
    return id;
  }

  async remove(id: string): Promise<void> {
    await this.records.remove(id);
    this.all.set(this.all.get().filter(source => source.id !== id));
  }
}
