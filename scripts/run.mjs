// Runs a TypeScript file, first installing the dependencies if they are missing or
// out of date. Plain JavaScript, because on a fresh clone there is nothing to compile it.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { constants } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = join(dirname(fileURLToPath(import.meta.url)), '..');

function readJson(path) {
  const file = join(root, path);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : null;
}

// `npm pack` leaves the lock file out, so an unpacked tarball has none.
const lock = readJson('package-lock.json');

function isInstalled() {
  // npm writes this record last, so an interrupted install has none.
  const record = readJson('node_modules/.package-lock.json');
  if (!record) return false;
  return Object.entries(lock?.packages ?? {}).every(
    ([path, { version, optional }]) =>
      path === '' ||
      optional ||
      record.packages[path]?.version === version ||
      readJson(`${path}/package.json`)?.version === version,
  );
}

function install() {
  console.error('Installing dependencies…');
  const { status } = spawnSync(
    'npm',
    [lock ? 'ci' : 'install', '--include=dev', '--no-audit', '--no-fund'],
    {
      cwd: root,
      // Standard output belongs to the script, which may print JSON.
      stdio: ['ignore', process.stderr, process.stderr],
      // `npm run -s` would otherwise silence the install's errors too.
      env: { ...process.env, npm_config_loglevel: 'error' },
      shell: process.platform === 'win32',
    },
  );
  if (status !== 0) {
    console.error('The dependencies could not be installed.');
    process.exit(1);
  }
}

if (!isInstalled()) install();

const script = spawn(
  process.execPath,
  ['--import', 'tsx', ...process.argv.slice(2)],
  { cwd: root, stdio: 'inherit' },
);
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => script.kill(signal));
}
script.on('exit', (code, signal) =>
  process.exit(code ?? 128 + constants.signals[signal]),
);
