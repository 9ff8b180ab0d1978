import * as v from 'valibot';
import type { AreaId } from '../pack/area';
import {
  MANIFEST_VERSION,
  manifestSchema,
  type Manifest,
} from '../pack/manifest';
import { DownloadFailure } from './failure';

const MAX_MANIFEST_CHARACTERS = 5_000_000;

const versionedSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_MANIFEST_CHARACTERS),
  v.parseJson(),
  v.looseObject({ version: v.number() }),
);

/** Throws a `DownloadFailure` unless the text is that area's manifest. */
export function readManifest(text: string, areaId: AreaId): Manifest {
  const versioned = v.safeParse(versionedSchema, text, { abortEarly: true });
  if (!versioned.success) {
    throw new DownloadFailure('notAPack');
  }
  if (versioned.output.version > MANIFEST_VERSION) {
    throw new DownloadFailure('packTooNew');
  }
  const manifest = v.safeParse(manifestSchema, versioned.output, {
    abortEarly: true,
  });
  if (!manifest.success || manifest.output.areaId !== areaId) {
    throw new DownloadFailure('damagedOnHost');
  }
  return manifest.output;
}
