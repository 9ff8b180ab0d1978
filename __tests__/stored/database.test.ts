import { readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs, { type Database } from 'sql.js';
import { overSqlJs } from '../../src/device/sqlJs';
import { GpxImport } from '../../src/offline/gpxImport';
import { PathLibrary } from '../../src/offline/pathLibrary';
import { sqliteRepository } from '../../src/offline/sqlite';
import { fileOf, gpx, trk } from '../paths/gpxFiles';
import {
  AREA,
  ARTICLE,
  CHUNKS,
  IMAGERY,
  MARKERS,
  TILE_SOURCE,
  TRACK,
} from './records';

const RELEASED = readFileSync(path.join(__dirname, 'records-1.sqlite'));

async function opened(image?: Uint8Array) {
  const database = new (await initSqlJs()).Database(
    image && Uint8Array.from(image),
  );
  const repository = sqliteRepository(async () => overSqlJs(database));
  await repository.markers.list();
  return { database, repository };
}

function schemaOf(database: Database) {
  const [version, tables] = database.exec(
    'PRAGMA user_version; SELECT sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY name',
  );
  return [
    version.values,
    tables.values.map(([sql]) => `${sql}`.replace(/\s+/g, ' ')),
  ];
}

async function expectWhole({
  areas,
  chunks,
  markers,
  placeInfo,
  tileSources,
  tracks,
}) {
  expect(await markers.list()).toEqual(MARKERS);
  expect(await tracks.list()).toHaveLength(1);
  expect(await tracks.get(TRACK.id)).toEqual(TRACK);
  expect(await tileSources.list()).toEqual([TILE_SOURCE]);
  expect(await placeInfo.get(ARTICLE.placeId, 'en')).toEqual(ARTICLE);
  expect(await areas.list()).toMatchObject([
    { ...AREA, bytesTotal: 1230, bytesDone: 1030 },
  ]);
  expect(await chunks.catalogue()).toEqual({
    [CHUNKS[0].key]: CHUNKS[0].contentId,
  });
  expect(await chunks.catalogue(TILE_SOURCE.id)).toEqual({
    [IMAGERY.key]: IMAGERY.contentId,
  });
}

describe('a database from the first release', () => {
  it('opens with every record', async () => {
    await expectWhole((await opened(RELEASED)).repository);
  });

  it('ends up with the schema of a fresh install, so no change lacks its migration', async () => {
    const [old, fresh] = [await opened(RELEASED), await opened()];
    expect(schemaOf(old.database)).toEqual(schemaOf(fresh.database));
  });

  it.each(['fails', 'is killed'])(
    'stays whole if an import %s at any statement',
    async fate => {
      const day = name =>
        trk(name, [
          [46, 7],
          [46.01, 7],
        ]);
      const trip = gpx(
        `<wpt lat="1" lon="2"/><wpt lat="3" lon="4"/>${day('One')}${day('Two')}`,
      );
      for (let fatal = 0; ; fatal++) {
        const { database, repository } = await opened(RELEASED);
        const run = database.run.bind(database);
        let statements = 0;
        // A killed app runs nothing more, not even its rollback.
        database.run = (sql, params) => {
          const at = statements++;
          if (fate === 'fails' ? at === fatal : at >= fatal) {
            throw new Error('Stopped');
          }
          return run(sql, params);
        };
        const importer = new GpxImport(new PathLibrary(repository), () => ({
          track: 'Track',
          marker: 'Marker',
        }));
        if (await importer.take(fileOf(trip))) {
          expect(fatal).toBeGreaterThan(10);
          expect(await repository.tracks.list()).toHaveLength(3);
          expect(await repository.markers.list()).toHaveLength(4);
          return;
        }
        expect(importer.state.get()).toMatchObject({
          problem: { kind: 'notSaved' },
        });
        if (fate === 'is killed' && fatal > 0) {
          // What SQLite does at the next start with a transaction that was left open.
          run('ROLLBACK');
        }
        await expectWhole(repository);
      }
    },
  );
});
