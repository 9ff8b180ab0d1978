import { rm, symlink } from 'node:fs/promises';
import { program } from 'commander';
import { copyNameIndex, isWorldIndex } from '../packs/nameIndex';
import { resolveSources } from '../packs/sources';
import { runCommand, sourcesOption } from './command';
import { ensureGeneratedCode } from './generatedCode';
import { ensureMapData } from './mapData';
import { PHONE_NAME_INDEX, PHONE_PACKS } from './paths';

const options = program
  .name('npm run generate --')
  .description(
    'Builds what the phone app ships and git does not hold, where it is stale.',
  )
  .addOption(sourcesOption)
  .option('--code-only', 'leave out the name index, and so the packs')
  .parse()
  .opts<{ sources?: string; codeOnly?: boolean }>();

runCommand(async () => {
  await ensureGeneratedCode();
  if (options.codeOnly) return;
  const { nameIndexFile, packDir } = await ensureMapData(
    resolveSources(options.sources).dir,
  );
  // The release's index takes long to make, and serves development too.
  if (!isWorldIndex(PHONE_NAME_INDEX)) {
    copyNameIndex(nameIndexFile, PHONE_NAME_INDEX);
  }
  await rm(PHONE_PACKS, { force: true });
  await symlink(packDir, PHONE_PACKS, 'junction');
});
