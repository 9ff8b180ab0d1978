import { program } from 'commander';
import { writeWorldIndex } from '../packs/nameIndex';
import { buildWorldIndex } from '../packs/nameIndex/worldIndex';
import { worldDump } from '../packs/openData/geoNames';
import { openDataSettings } from '../packs/openData/settings';
import { progressPrinter } from '../packs/progress';
import { asTyped } from '../packs/sources';
import { runCommand } from './command';
import { PHONE_NAME_INDEX } from './paths';

const { dump, out } = program
  .name('npm run names --')
  .description("Builds the release's worldwide name index from GeoNames.")
  .option('--dump <file>', 'allCountries.zip (default: download it)', asTyped)
  .option('--out <file>', 'the index', asTyped, PHONE_NAME_INDEX)
  .parse()
  .opts<{ dump?: string; out: string }>();

runCommand(async () => {
  const report = progressPrinter();
  const { bytes, places } = await buildWorldIndex(
    dump ?? (await worldDump({ settings: openDataSettings(), report })),
    report,
  );
  writeWorldIndex(out, bytes);
  const summits = places.filter(({ kind }) => kind === 'peak').length;
  console.log(
    `${summits} summits and ${places.length - summits} towns and villages, ${(bytes.length / 1e6).toFixed(1)} MB, in ${out}`,
  );
});
