export interface SourceLink {
  source: string;
  url: string;
}

/** The page of a place's record in the map data; null where its source has none. */
export function sourceLink(sourceRef: string): SourceLink | null {
  if (/^(node|way|relation)\/\d+$/.test(sourceRef)) {
    const url = `https://www.openstreetmap.org/${sourceRef}`;
    return { source: 'OpenStreetMap', url };
  }
  const id = /^geonames\/(\d+)$/.exec(sourceRef)?.[1];
  return id
    ? { source: 'GeoNames', url: `https://www.geonames.org/${id}` }
    : null;
}
