import { cp } from 'node:fs/promises';
import { program } from 'commander';
import { resolveSources } from '../packs/sources';
import { runCommand, sourcesOption } from './command';
import { ensureGeneratedCode } from './generatedCode';
import { ensureMapData } from './mapData';
import { PHONE_NAME_INDEX } from './paths';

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
  const { nameIndexFile } = await ensureMapData(
    resolveSources(options.sources).dir,
  );
  await cp(nameIndexFile, PHONE_NAME_INDEX, { preserveTimestamps: true });
});
