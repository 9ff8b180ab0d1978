import { formatBytes, formatNumber } from '../../lib/format';
import type { GpxRecords } from '../../lib/gpx/recordsOf';
import { GPX_LIMITS } from '../../lib/gpx/refusal';
import { MAX_FILE_BYTES } from '../../lib/userFile';
import { i18n } from '../../locales';
import type { ImportProblem } from '../../offline/gpxImport';

export function problemText(problem: ImportProblem, language: string): string {
  switch (problem.kind) {
    case 'overLimit':
      return i18n.t(`paths:overLimit.${problem.limit}`, {
        limit: formatNumber(GPX_LIMITS[problem.limit], language),
      });
    case 'tooLarge':
      return i18n.t('paths:problem.tooLarge', {
        size: formatBytes(MAX_FILE_BYTES, language),
      });
    case 'malformed':
      return i18n.t('paths:problem.malformed', { line: problem.line });
    case 'badPosition':
      return i18n.t('paths:problem.badPosition', {
        position: problem.position,
      });
    default:
      return i18n.t(`paths:problem.${problem.kind}`);
  }
}

export function importedText({ tracks, markers }: GpxRecords): string {
  if ([...tracks, ...markers].some(({ name }) => name.includes('\ufffd'))) {
    return i18n.t('paths:imported.garbled');
  }
  if (tracks.length === 0) {
    return markers.length === 0
      ? i18n.t('paths:imported.nothingNew')
      : i18n.t('paths:imported.markers', { count: markers.length });
  }
  return markers.length === 0
    ? i18n.t('paths:imported.tracks', { count: tracks.length })
    : i18n.t('paths:imported.both', {
        tracks: tracks.length,
        markers: markers.length,
      });
}
