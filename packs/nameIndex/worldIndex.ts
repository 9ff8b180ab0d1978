import { tileAt } from '../../src/lib/geodesy/mercator';
import { areaIdOf } from '../../src/lib/pack/area';
import type { Place } from '../../src/lib/place';
import { BLOCK_ZOOM, bucketOf } from '../blocks/block';
import { Shelf } from '../blocks/shelf';
import { blocksWithPlaces, putPlace } from '../blocks/sorting';
import { reconcile, type SourcePlace } from '../features';
import { readGeoNames } from '../features/geoNames';
import { naming, withScratchDir } from '../files';
import { during, type Report } from '../progress';
import { rankPeaks } from '../summits/importance';
import { buildNameIndex } from './buildIndex';
import { readChiefTowns } from './chiefTowns';
import { notable, Shortlist } from './shortlist';

export interface WorldIndexLimits {
  summits: number;
  settlements: number;
  bytes: number;
}

const LIMITS: WorldIndexLimits = {
  summits: 100_000,
  settlements: 150_000,
  bytes: 45e6,
};

/** With summits in fewer, a dump is not the world's. */
const MIN_COUNTRIES = 100;

/** Many summits have no surveyed height. The model's is too low to show, but serves to rank them. */
type Summit = SourcePlace & { modelledM: number | null };

/** Ranked as labels are, block by block, since isolation needs each summit's neighbours. */
function rankSummits(shelf: Shelf, shortlist: Shortlist): void {
  for (const block of blocksWithPlaces(shelf)) {
    const read = shelf.read<Summit>(bucketOf('places', block));
    const summits = reconcile([read]) as Summit[];
    const ranked = summits.map(summit => ({
      ...summit,
      elevationM: summit.elevationM ?? summit.modelledM,
      summit,
    }));
    const own = ranked.filter(
      peak => areaIdOf(tileAt(peak, BLOCK_ZOOM)) === areaIdOf(block),
    );
    rankPeaks(own, ranked);
    for (const { summit, importance } of own) {
      shortlist.add({ ...summit, importance });
    }
  }
}

/** The release's index, from a GeoNames dump of the world, which is streamed. */
export async function buildWorldIndex(
  dumpFile: string,
  report: Report,
  limits: WorldIndexLimits = LIMITS,
): Promise<{ bytes: Uint8Array; places: Place[] }> {
  const summits = new Shortlist(limits.summits);
  const settlements = new Shortlist<SourcePlace>(limits.settlements);
  const countries = new Set<string>();
  await withScratchDir(async dir => {
    const shelf = await Shelf.ensure(
      `${dir}/summits`,
      {
        step: 'Reading GeoNames',
        stamp: '',
        async fill(put) {
          await naming(dumpFile, () =>
            readGeoNames(dumpFile, ({ place, modelledM }) => {
              if (place.kind === 'peak') {
                countries.add(place.countryCode);
                putPlace(put, Object.assign(place, { modelledM }));
              } else if (place.kind !== 'lake') {
                settlements.add(place);
              }
            }),
          );
          return [];
        },
      },
      report,
    );
    if (countries.size < MIN_COUNTRIES) {
      throw new Error(
        `${dumpFile} is not a dump of the world: it has summits in only ${countries.size} countries`,
      );
    }
    report(during('Ranking summits'));
    rankSummits(shelf, summits);
  });

  report(during('Writing the index'));
  const chiefTowns = await readChiefTowns();
  let chosen = [summits.best(), reconcile([settlements.best()])];
  for (;;) {
    const places = chosen.flat();
    const bytes = await buildNameIndex(places, chiefTowns);
    if (bytes.length <= limits.bytes) return { bytes, places };
    if (places.length === 0) throw new Error('No index fits the size limit');
    // The places that go have the fewest names, so more must go than the excess suggests.
    const share = Math.min(0.98, (limits.bytes / bytes.length) ** 2);
    chosen = chosen.map(list => notable(list, Math.floor(share * list.length)));
  }
}
