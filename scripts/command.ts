import { Option } from 'commander';
import { asTyped } from '../packs/sources';

export const sourcesOption = new Option(
  '--sources <dir>',
  'a folder with elevation/, features/ and names/ (default: $MOUNTAIN_SOURCES, ../shared/data/sources, or the embedded sample)',
).argParser(asTyped);

/** Runs a command's body, and reports a failure as a message rather than a stack. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
