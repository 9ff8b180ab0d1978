import { describeWithShared, sharedPath } from '../support/shared';
import { osmFeatures, readFeatures } from './readAll';

describeWithShared('real sources', () => {
  let content: Awaited<ReturnType<typeof readFeatures>>;
  const named = (name: string) =>
    content.places.filter(place => place.name === name);

  beforeAll(async () => {
    content = await readFeatures(sharedPath('data/sources'));
  });

  test('the Matterhorn of three sources is one place', () => {
    expect(named('Matterhorn').filter(place => place.lon > 0)).toMatchObject([
      {
        id: 'node/26863664',
        elevationM: 4478,
        countryCode: 'CH',
        rough: false,
        altNames: expect.arrayContaining(['Monte Cervino']),
      },
    ]);
  });

  test('no named OpenStreetMap summit is lost or moved, and ids are unique', async () => {
    const byId = new Map(content.places.map(place => [place.id, place]));
    expect(byId.size).toBe(content.places.length);
    const summits = await osmFeatures(
      sharedPath('data/sources/features/summits-europe-washington.osm.pbf'),
      tags => 'name' in tags,
    );
    expect(summits.length).toBeGreaterThan(35_000);
    expect(summits.filter(({ ref }) => byId.get(ref)?.rough !== false)).toEqual(
      [],
    );
  });

  test('only atlas positions are rough', () => {
    expect(named('Mt. Everest')).toMatchObject([{ rough: true }]);
    expect(named('Lago di Garda')).toMatchObject([{ rough: true }]);
    expect(named('Denali')).toMatchObject([
      { rough: false, countryCode: 'US' },
    ]);
  });

  test('glaciers, and the lakes of an extract, are covers', () => {
    expect(content.covers.filter(({ kind }) => kind === 'ice')).toHaveLength(
      1999,
    );
    const andorran = content.places.filter(
      ({ kind, countryCode }) => kind === 'lake' && countryCode === 'AD',
    );
    expect(andorran.length).toBeGreaterThan(50);
  });
});
