import {
  appendFileSync,
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { readRange, sha256 } from '../files';
import { withLock } from '../output/lock';
import { during, type Report } from '../progress';
import {
  persistently,
  rangeOf,
  Refusal,
  versionOf,
  type Exchange,
} from './http';
import type { OpenDataSettings } from './settings';

/** How each kind of file begins. A hotel's login page, sent with status 200, does not. */
const SIGNATURES = {
  'an OSM PBF file': /OSM(Header|Data)/,
  'a zip archive': /^PK/,
  'a GeoTIFF': /^(II|MM)/,
  'a JSON document': /^\s*\{/,
  'a list of tiles': /^Copernicus_/,
};

export interface Wanted {
  url: string;
  /** Relative to the cache. */
  file: string;
  kind: keyof typeof SIGNATURES;
}

export interface Fetching {
  settings: OpenDataSettings;
  report: Report;
}

/** A service's folder in the cache. Another address may have other data, so each has its own. */
export function cacheFolder(service: string, url: string): string {
  return `${service}-${sha256(url).slice(0, 8)}`;
}

function sizeOf(file: string): number {
  return statSync(file, { throwIfNoEntry: false })?.size ?? 0;
}

/** Adds to a partial file, or starts it anew if the server's file has changed since. */
async function carryOn(
  partial: string,
  exchange: Exchange,
  onBytes: (held: number, total: number) => void,
): Promise<void> {
  const versionFile = `${partial}.version`;
  const version = existsSync(versionFile)
    ? readFileSync(versionFile, 'utf8')
    : '';
  let held = version ? sizeOf(partial) : 0;
  const response = await exchange.get(
    held > 0 ? { Range: `bytes=${held}-`, 'If-Range': version } : {},
  );
  let total = Number(response.headers.get('Content-Length'));
  if (response.status === 200) {
    held = 0;
    writeFileSync(partial, '');
    writeFileSync(versionFile, versionOf(response));
  } else if (
    response.status === 206 &&
    rangeOf(response).first === held &&
    [version, ''].includes(versionOf(response))
  ) {
    total = rangeOf(response).total;
  } else {
    rmSync(versionFile, { force: true });
    throw new Error('the server sent other bytes than those asked for');
  }
  for await (const bytes of exchange.body(response)) {
    appendFileSync(partial, bytes);
    onBytes((held += bytes.length), total);
  }
  if (held < total) throw new Error('the file was cut short');
}

/** Resolves to a file in the cache. It is there whole or not at all: parts wait in `.partial/`. */
export async function download(
  { url, file: name, kind }: Wanted,
  { settings, report }: Fetching,
): Promise<string> {
  const file = path.join(settings.cacheDir, name);
  const partial = path.join(settings.cacheDir, '.partial', sha256(name + url));
  const step = `Downloading ${path.basename(name)}`;

  async function fetchWhole(): Promise<void> {
    let mostHeld = sizeOf(partial);
    await persistently(url, settings, async exchange => {
      await carryOn(partial, exchange, (held, total) => {
        if (held > mostHeld) exchange.advanced();
        mostHeld = Math.max(mostHeld, held);
        const sized = `${step} (${Math.ceil(total / 1e6)} MB)`;
        report(
          total >= held ? { step: sized, done: held, total } : during(step),
        );
      });
      rmSync(`${partial}.version`);
      if (
        !SIGNATURES[kind].test(readRange(partial, 0, 32).toString('latin1'))
      ) {
        rmSync(partial);
        throw new Refusal(`what the server sent is not ${kind}`);
      }
    });
    mkdirSync(path.dirname(file), { recursive: true });
    renameSync(partial, file);
  }

  if (!existsSync(file)) {
    await withLock(
      `${partial}.lock`,
      () => report(during(step)),
      async () => existsSync(file) || fetchWhole(),
    );
  }
  return file;
}
