import { readFileSync } from 'node:fs';
import { download } from '../../packs/openData/download';
import { openDataSettings } from '../../packs/openData/settings';
import { listFiles } from '../../packs/sources';
import { openDataHost, type Fault } from './standIns';

const CONTENT = `PK${'0123456789'.repeat(100)}`;

async function setUp() {
  const host = await openDataHost({ 'a.zip': CONTENT });
  const get = async (name = 'a.zip') =>
    readFileSync(
      await download(
        { url: `${host.origin}/${name}`, file: name, kind: 'a zip archive' },
        { settings: host.settings, report: () => {} },
      ),
      'utf8',
    );
  return { host, get, cached: () => listFiles(host.settings.cacheDir) };
}

const cutAfter =
  (bytes: number): Fault =>
  (_, response, body) => {
    if (body.length <= bytes) return false;
    response.write(body.subarray(0, bytes));
    setTimeout(() => response.destroy(), 30);
    return true;
  };

const answer =
  (status: number, text = ''): Fault =>
  (_, response) => {
    response.writeHead(status, { 'Content-Length': text.length }).end(text);
    return true;
  };

/** Leaves a part of the file behind. */
async function interrupted() {
  const { host, get, cached } = await setUp();
  host.fault = (...args) =>
    (host.requests.length === 1 ? cutAfter(400) : answer(503))(...args);
  await expect(get()).rejects.toThrow('answered 503. Run the command again');
  expect(cached()).toEqual([]);
  host.fault = null;
  return { host, get };
}

it('carries on through more cuts than it has tries, and then asks no more', async () => {
  const { host, get } = await setUp();
  host.fault = cutAfter(100);
  expect(await Promise.all([get(), get()])).toEqual([CONTENT, CONTENT]);
  expect(host.requests.at(-1)!.range).toBe('bytes=1000-');
  host.requests.length = 0;
  expect(await get()).toBe(CONTENT);
  expect(host.requests).toEqual([]);
});

it('resumes in a later run', async () => {
  const { host, get } = await interrupted();
  expect(await get()).toBe(CONTENT);
  expect(host.requests.at(-1)!.range).toBe('bytes=400-');
});

it('never joins two versions of a file', async () => {
  const { host, get } = await interrupted();
  host.files['a.zip'] = `PK${'new'.repeat(300)}`;
  expect(await get()).toBe(host.files['a.zip']);
});

it('starts again where the server refuses the range', async () => {
  const { host, get } = await interrupted();
  host.fault = (...args) =>
    !!host.requests.at(-1)!.range && answer(416)(...args);
  expect(await get()).toBe(CONTENT);
});

it('gives up on a silent server', async () => {
  const { host, get } = await setUp();
  host.settings.stallMs = 40;
  host.fault = () => true;
  await expect(get()).rejects.toThrow('stopped answering');
});

it('refuses a login page and a missing file at once, and caches neither', async () => {
  const { host, get, cached } = await setUp();
  await expect(get('b.zip')).rejects.toThrow(
    `${host.origin}/b.zip: the server answered 404`,
  );
  host.fault = answer(200, '<html>Sign in</html>');
  await expect(get()).rejects.toThrow('not a zip archive');
  expect(host.requests).toHaveLength(2);
  expect(cached()).toEqual([]);
  host.fault = null;
  expect(await get()).toBe(CONTENT);
});

it('takes its addresses from the environment', () => {
  expect(
    openDataSettings({ MOUNTAIN_GEONAMES_URL: 'https://example.org/dump/' })
      .geoNamesUrl,
  ).toBe('https://example.org/dump');
  expect(() =>
    openDataSettings({ MOUNTAIN_GEOFABRIK_URL: 'example.org' }),
  ).toThrow('MOUNTAIN_GEOFABRIK_URL must be an http');
});
