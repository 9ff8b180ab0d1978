import { execFile } from 'node:child_process';
import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { fromRoot } from '../paths';
import { unfitForPhones } from './phoneFitness';

export const PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

const HERMESC_BY_MACHINE: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/** Undefined where React Native ships no compiler, as on Arm Linux. */
export const HERMESC: string | undefined =
  HERMESC_BY_MACHINE[`${process.platform}-${process.arch}`];

async function run(program: string, args: string[]): Promise<void> {
  await promisify(execFile)(program, args, {
    cwd: fromRoot(),
    maxBuffer: Infinity,
  });
}

/** Bundles as a release build does, and throws if the result could not run on a phone. */
export async function buildReleaseBundle(
  platform: PhonePlatform,
): Promise<string> {
  const folder = fromRoot('build/bundle', platform);
  const [script, mapFile, bytecode] = [
    'main.js',
    'main.js.map',
    'main.hbc',
  ].map(name => path.join(folder, name));
  await mkdir(folder, { recursive: true });
  await run(process.execPath, [
    ...[
      'node_modules/react-native/cli.js',
      'bundle',
      '--entry-file',
      'index.js',
    ],
    ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', script, '--assets-dest', folder],
    ...['--sourcemap-output', mapFile],
  ]);

  const problems = unfitForPhones(
    await readFile(script, 'utf8'),
    JSON.parse(await readFile(mapFile, 'utf8')),
  );
  if (problems.length > 0) {
    throw new Error(
      problems.map(problem => `${platform}: ${problem}`).join('\n'),
    );
  }

  if (HERMESC) {
    const compiler = fromRoot('node_modules/hermes-compiler/hermesc', HERMESC);
    await run(compiler, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);
  }
  const result = HERMESC ? bytecode : script;
  const megabytes = ((await stat(result)).size / 1e6).toFixed(1);
  const note = HERMESC
    ? ''
    : ' (not compiled: there is no hermesc for this machine)';
  return `${path.relative(fromRoot(), result)}: ${megabytes} MB${note}`;
}
