import { deflateSync } from 'node:zlib';

type Tags = Record<string, string>;

export const point = (
  lon: number,
  lat: number,
  properties: object,
  id?: string,
) => ({
  type: 'Feature',
  id,
  properties,
  geometry: { type: 'Point', coordinates: [lon, lat] },
});

export const geoJson = (...features: object[]) =>
  JSON.stringify({ type: 'FeatureCollection', features });

export function geoNamesRow(
  id: number,
  name: string,
  lon: number,
  lat: number,
  code: string,
  { alt = '', ele = '', people = 0, country = 'CH', modelled = -9999 } = {},
) {
  const admin = Array(5).fill('');
  return `${[id, name, name, alt, lat, lon, 'T', code, country, ...admin, people, ele, modelled, 'Europe/Zurich', '2020-01-01'].join('\t')}\n`;
}

export const varint = (n: number): number[] =>
  n < 128 ? [n] : [128 + (n % 128), ...varint(Math.floor(n / 128))];
const zigzag = (n: number) => (n < 0 ? -2 * n - 1 : 2 * n);
const deltas = (ids: number[]) =>
  ids.map((id, i) => zigzag(id - (ids[i - 1] ?? 0)));
const numberField = (tag: number, n: number) => [
  ...varint(tag * 8),
  ...varint(n),
];
const bytesField = (tag: number, bytes: ArrayLike<number>) => [
  ...varint(tag * 8 + 2),
  ...varint(bytes.length),
  ...Array.from(bytes),
];
const listField = (tag: number, list: number[]) =>
  bytesField(tag, list.flatMap(varint));

/** One data block of the OSM PBF format. Relations' members are outer ways. */
export function osmPbf(
  nodes: [id: number, lon: number, lat: number, tags?: Tags][],
  ways: [id: number, nodes: number[], tags?: Tags][],
  relations: [id: number, ways: number[], tags: Tags][],
) {
  const strings = ['', 'outer'];
  const intern = (text: string) => strings.push(text) - 1;
  const tagged = (tags: Tags = {}) => [
    ...listField(2, Object.keys(tags).map(intern)),
    ...listField(3, Object.values(tags).map(intern)),
  ];
  const angle = (tag: number, deg: number) =>
    numberField(tag, zigzag(Math.round(deg * 1e7)));
  const groups = [
    nodes.flatMap(([id, lon, lat, tags]) =>
      bytesField(1, [
        ...numberField(1, zigzag(id)),
        ...tagged(tags),
        ...angle(8, lat),
        ...angle(9, lon),
      ]),
    ),
    ways.flatMap(([id, refs, tags]) =>
      bytesField(3, [
        ...numberField(1, id),
        ...tagged(tags),
        ...listField(8, deltas(refs)),
      ]),
    ),
    relations.flatMap(([id, refs, tags]) => {
      const ones = refs.map(() => 1);
      return bytesField(4, [
        ...numberField(1, id),
        ...tagged(tags),
        ...listField(8, ones),
        ...listField(9, deltas(refs)),
        ...listField(10, ones),
      ]);
    }),
  ];
  const table = bytesField(
    1,
    strings.flatMap(text => bytesField(1, Buffer.from(text))),
  );
  const blob = bytesField(
    3,
    deflateSync(
      Buffer.from([...table, ...groups.flatMap(group => bytesField(2, group))]),
    ),
  );
  const header = [
    ...bytesField(1, Buffer.from('OSMData')),
    ...numberField(3, blob.length),
  ];
  return Buffer.from([0, 0, 0, header.length, ...header, ...blob]);
}
