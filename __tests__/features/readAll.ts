import {
  featureFilesIn,
  readSourceFile,
  reconcile,
  type CoverPolygon,
  type SourcePlace,
} from '../../packs/features';
import type { NodeLimits } from '../../packs/features/nodeUsers';
import { readOsmPbf } from '../../packs/features/osmPbf';
import type { TaggedFeature, Tags } from '../../packs/features/types';
import { naming } from '../../packs/files';

/** A whole sources folder at once, which the builder takes block by block. */
export async function readFeatures(sourcesDir: string) {
  const files: SourcePlace[][] = [];
  const covers: CoverPolygon[] = [];
  const credits: string[] = [];
  for (const file of featureFilesIn(sourcesDir)) {
    const places: SourcePlace[] = [];
    const sink = {
      place: (place: SourcePlace) => places.push(place),
      cover: (cover: CoverPolygon) => covers.push(cover),
    };
    credits.push(...(await naming(file, () => readSourceFile(file, sink))));
    files.push(places);
  }
  return { places: reconcile(files), covers, credits };
}

export async function osmFeatures(
  file: string,
  isWanted: (tags: Tags) => boolean,
  limits?: NodeLimits,
) {
  const features: TaggedFeature[] = [];
  await readOsmPbf(file, isWanted, feature => features.push(feature), limits);
  return features;
}
