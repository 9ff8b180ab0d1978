import { Argument, program } from 'commander';
import {
  buildReleaseBundle,
  PLATFORMS,
  type PhonePlatform,
} from './phone/releaseBundle';
import { runCommand } from './command';
import { ensureGeneratedCode } from './generatedCode';

const [platforms]: PhonePlatform[][] = program
  .name('npm run bundle --')
  .description(
    'Builds, checks and compiles the release bundles. Needs no phone SDK.',
  )
  .addArgument(
    new Argument('[platforms...]').choices(PLATFORMS).default(PLATFORMS),
  )
  .parse().processedArgs;

runCommand(async () => {
  await ensureGeneratedCode();
  for (const platform of platforms) {
    console.log(await buildReleaseBundle(platform));
  }
});
