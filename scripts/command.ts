import path from 'node:path';
import { Option } from 'commander';

export const sourcesOption = new Option(
  '--sources <dir>',
  'a folder with elevation/, features/ and names/ (default: $MOUNTAIN_SOURCES, ../shared/data/sources, or the embedded sample)',
)
  // npm runs scripts in the project's root, not where the path was typed.
  .argParser(dir => path.resolve(process.env.INIT_CWD ?? '.', dir));

/** Runs a command's body, and reports a failure as a message rather than a stack. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
